import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type TextColor } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  /** Marks it as a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  centered?: boolean;
}

const quietColors: Partial<Record<keyof typeof typography, TextColor>> = {
  large: 'body',
  body: 'body',
  meta: 'muted',
};

export function Text({ variant = 'body', color, level, centered, style, ...rest }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level ? { role: 'heading', 'aria-level': level } : null)}
      {...rest}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color ?? quietColors[variant] ?? 'white'],
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: 'center' } });
