import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarColors, radius } from '@/theme';
import { Text } from './Text';

/** Decoration: write the name beside it, or in the label of its control. */
export function Avatar({ name, size = 32 }: { name: string; size?: number }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase());
  const shade = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatarColors.length;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: avatarColors[shade] }]}
    >
      <Text variant="tag" allowFontScaling={false} style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}>
        {initials.join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
