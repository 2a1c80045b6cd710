import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { colors, radius, space, tints, type Tone } from '@/theme';

const NODE = 28;
const DOT = 14;

interface RailRowProps {
  /** Left of the rail. Rows of one rail either all have it or all lack it. */
  aside?: ReactNode;
  tone: Tone;
  /** An icon in a ring, a full or hollow dot, or just the line passing. */
  node?: IconName | 'full' | 'hollow';
  /** How far down the row the middle of the node is. */
  nodeAt?: number;
  isFirst?: boolean;
  isLast?: boolean;
  children?: ReactNode;
}

/** One stop on a vertical line. Rows that are `space.md` apart join up into one line. */
export function RailRow({
  aside,
  tone,
  node,
  nodeAt = NODE / 2,
  isFirst,
  isLast,
  children,
}: RailRowProps): ReactElement {
  const isDot = node === 'full' || node === 'hollow';
  const size = isDot ? DOT : NODE;
  const line = [styles.line, { backgroundColor: tints[tone].border }];
  return (
    <View style={styles.row}>
      {aside}
      <View style={styles.rail} aria-hidden>
        {!isFirst && <View style={[line, { top: 0, height: nodeAt }]} />}
        {!isLast && <View style={[line, { top: nodeAt, bottom: -space.md }]} />}
        {node && (
          <View
            style={[
              styles.node,
              { top: nodeAt - size / 2, width: size, height: size, borderColor: colors[tone] },
              node === 'full' && { backgroundColor: colors[tone], boxShadow: `0 0 10px ${colors[tone]}` },
            ]}
          >
            {!isDot && <Icon name={node} size={15} color={tone} />}
          </View>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rail: { width: NODE, alignItems: 'center' },
  line: { position: 'absolute', width: 2 },
  node: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
  },
  body: { flex: 1, minWidth: 0, marginLeft: space.sm },
});
