import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Column } from './Layout';

export function Bubble({ isOwn, children }: { isOwn: boolean; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.ownBubble, borderBottomRightRadius: space.xs },
  other: { alignSelf: 'flex-start', backgroundColor: colors.edge, borderBottomLeftRadius: space.xs },
});
