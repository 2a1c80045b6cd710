import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space, tints, type Tone } from '@/theme';
import { Gradient } from './Gradient';
import { Tap } from './Tap';

export interface CardProps extends ViewProps {
  /** `warm` runs from violet to pink. A status tone tints the whole card. */
  tone?: Tone | 'warm';
  /** Makes the whole card one control, so it must hold no other. */
  onPress?(): void;
  label?: string;
}

export function Card({ tone = 'violet', onPress, label, style, ...rest }: CardProps): ReactElement {
  const card =
    tone === 'violet' || tone === 'warm' ? (
      <Gradient {...rest} name={tone === 'warm' ? 'cardWarm' : 'card'} style={[styles.card, style]} />
    ) : (
      <View
        {...rest}
        style={[styles.card, { backgroundColor: tints[tone].fill, borderColor: tints[tone].border }, style]}
      />
    );
  return onPress ? (
    <Tap onPress={onPress} label={label} style={styles.target}>
      {card}
    </Tap>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  target: { borderRadius: radius.card },
});
