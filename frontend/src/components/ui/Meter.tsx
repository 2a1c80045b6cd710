import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone } from '@/theme';

interface MeterProps {
  percent: number;
  label: string;
  tone?: Tone;
}

export function Meter({ percent, label, tone = 'violet' }: MeterProps): ReactElement {
  const shown = Math.min(Math.max(Math.round(percent) || 0, 0), 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${shown}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.field, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.round },
});
