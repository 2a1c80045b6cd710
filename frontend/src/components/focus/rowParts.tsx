import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui';
import { sizes, space } from '@/theme';

export const ROW_GAP = space.sm;

export interface RowsProps<Item extends { id: string } = { id: string }> {
  items: Item[];
  renderRow(item: Item, index: number, handle: ReactNode): ReactElement;
  onMove(from: number, to: number): void;
}

/** For fingers and mice alone. Screen readers and keyboards move an item from its options. */
export function Grip(props: ViewProps): ReactElement {
  return (
    <View aria-hidden collapsable={false} style={styles.grip} {...props}>
      <Icon name="reorder-three" size={22} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: sizes.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
