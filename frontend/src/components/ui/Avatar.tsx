import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, radius } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Decoration: write the name beside it, or in the label of its control. Null stands for nobody. */
export function Avatar({ name, size = 32 }: { name: string | null; size?: number }): ReactElement {
  const box = { width: size, height: size };
  if (name === null) {
    return (
      <View style={[styles.circle, styles.nobody, box]}>
        <Icon name="person" size={size / 2} color="muted" />
      </View>
    );
  }
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase());
  const shade = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatarColors.length;
  return (
    <View aria-hidden style={[styles.circle, box, { backgroundColor: avatarColors[shade] }]}>
      <Text variant="tag" allowFontScaling={false} style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}>
        {initials.join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  nobody: { backgroundColor: colors.field },
});
