import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Column } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a full-size target. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
  return (
    <Tap role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Column gap="none" fill>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.edge },
  on: { alignItems: 'flex-end', backgroundColor: colors.violetStrong },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.white },
});
