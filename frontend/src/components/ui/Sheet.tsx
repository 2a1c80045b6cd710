import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useId, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { confirmDiscard } from '@/lib/confirmations';
import { t } from '@/lib/i18n';
import { useSnackbar } from '@/store/snackbar';
import { colors } from '@/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { SheetFrame } from './SheetFrame';
import { Snackbar } from './Snackbar';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Closing then asks first. */
  hasUnsavedText?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal would otherwise stay on top of a screen that was opened from it. */
function useIsScreenInFront(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A browser clicks after the finger lifts, which would press what a sheet that closed any sooner had covered. */
function whenTapped(act: () => void): object {
  return Platform.OS === 'web'
    ? { onClick: act }
    : { onStartShouldSetResponder: () => true, onResponderRelease: act };
}

/** It is open for as long as it is rendered. Android's back button and the Escape key close it. */
export function Sheet({
  title,
  subtitle,
  hasUnsavedText = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const id = useId();
  const isCovered = useSnackbar(({ sheets }) => sheets.slice(0, -1).includes(id));
  const close = async (): Promise<void> => {
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  };
  const heading = (
    <Row>
      <Column gap="none" fill>
        <Text variant="heading" level={2} numberOfLines={4}>
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </Column>
      <IconButton icon="close" color="muted" label={t('common.close')} onPress={close} />
    </Row>
  );
  const backdrop = <View style={styles.scrim} {...whenTapped(close)} />;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsScreenInFront()}
      aria-label={title}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={close}
    >
      <SheetFrame heading={heading} backdrop={backdrop} canSwipeAway={!hasUnsavedText} onClose={onClose}>
        {children}
      </SheetFrame>
      <Snackbar sheetId={id} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
});
