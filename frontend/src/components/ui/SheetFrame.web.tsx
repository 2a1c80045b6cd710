import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { colors, radius, sizes, space } from '@/theme';
import { Gradient } from './Gradient';
import type { SheetFrameProps } from './SheetFrame';

/** A browser lays a sheet out by itself, which keeps the animation libraries out of the first load. */
export function SheetFrame({ heading, children, backdrop }: SheetFrameProps): ReactElement {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  // The modal notes where to return the focus too late for a sheet whose first field takes it.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  return (
    <View style={[styles.stage, isWide && styles.centred]}>
      {backdrop}
      <Gradient name="screen" style={[styles.panel, isWide && styles.dialog]}>
        <View style={styles.heading}>{heading}</View>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}>
          {children}
        </ScrollView>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: sizes.sheet,
    maxHeight: '92%',
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.ground,
  },
  dialog: { borderRadius: radius.header, borderWidth: 1 },
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.lg },
});
