import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/i18n';
import { showSnack, useSnackbar } from '@/store/snackbar';
import { colors, radius, sizes, space } from '@/theme';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

const SHOWN_MS = { plain: 3_000, withAction: 8_000 };
const ABOVE_TAB_BAR = 76;

/** One is at the app's root and one in each sheet. The one mounted last shows the message. */
export function Snackbar({ sheetId }: { sheetId?: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const snack = useDeferredValue(
    useSnackbar(({ snack: current, sheets }) => (sheets.at(-1) === sheetId ? current : null)),
  );
  // The root keeps the time, or every sheet that opens or closes would start it again.
  const timed = useSnackbar(({ snack: current }) => (sheetId ? null : current));

  useEffect(() => {
    if (!sheetId) return;
    useSnackbar.setState(({ sheets }) => ({ sheets: [...sheets, sheetId] }));
    return () =>
      useSnackbar.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheetId) }));
  }, [sheetId]);

  useEffect(() => {
    if (!timed) return;
    AccessibilityInfo.announceForAccessibility(timed.message);
    const timer = setTimeout(
      () => showSnack(null),
      SHOWN_MS[timed.action || timed.isProblem ? 'withAction' : 'plain'],
    );
    return () => clearTimeout(timer);
  }, [timed]);

  const place = sheetId ? { top: insets.top + space.md } : { bottom: insets.bottom + ABOVE_TAB_BAR };
  return (
    <View role="status" style={[styles.host, place]}>
      {snack && (
        <Row gap="xs" style={[styles.bar, snack.isProblem && styles.problem]}>
          <Text color="white" numberOfLines={4} style={styles.message}>
            {snack.message}
          </Text>
          {snack.action && (
            <Button
              look="quiet"
              title={snack.action.label}
              onPress={() => {
                showSnack(null);
                snack.action?.onPress();
              }}
            />
          )}
          <IconButton
            icon="close"
            color="muted"
            label={t('common.dismiss')}
            onPress={() => showSnack(null)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.sheet,
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  problem: { borderColor: colors.danger },
  message: { flex: 1 },
});
