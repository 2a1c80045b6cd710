import { Alert } from 'react-native';
import { t } from '@/lib/i18n';
import type { Question } from '@/store/question';

export function askToConfirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
