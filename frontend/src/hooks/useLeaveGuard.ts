import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '@/lib/confirmations';

/** Asks before the back button or gesture leaves a screen with unsaved text. */
export function useLeaveGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
