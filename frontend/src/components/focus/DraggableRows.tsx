import {
  createContext,
  memo,
  use,
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { feel } from '@/services/haptics';
import { colors, radius } from '@/theme';
import { Grip, ROW_GAP, type RowsProps } from './rowParts';

const MAKE_WAY = { duration: 140 };

interface Drag {
  from: number;
  to: number;
}

/** Where a row lands after moving by `offset`: past each neighbour whose middle it has crossed. */
function landingIndex(spans: number[], from: number, offset: number): number {
  'worklet';
  const step = Math.sign(offset);
  let index = from;
  let distance = Math.abs(offset);
  for (let span = spans[index + step]; span && distance > span / 2; span = spans[index + step]) {
    distance -= span;
    index += step;
  }
  return index;
}

interface DraggableRowProps extends Pick<RowsProps, 'onMove'> {
  index: number;
  /** Each row's height with its gap. Rows differ, since text wraps. */
  spans: number[];
  drag: SharedValue<Drag | null>;
  id: string;
  onMeasure(id: string, height: number): void;
}

type HandleProps = Pick<DraggableRowProps, 'index' | 'spans' | 'drag' | 'onMove'> & {
  offset: SharedValue<number>;
};

function Handle({ index, spans, drag, offset, onMove }: HandleProps): ReactElement {
  const sum = (part: number[]): number => part.reduce((total, span) => total + span, 0);
  const highest = -sum(spans.slice(0, index)) - ROW_GAP;
  const lowest = sum(spans.slice(index + 1)) + ROW_GAP;

  const pan = Gesture.Pan()
    .minDistance(2)
    .onStart(() => {
      offset.set(0);
      drag.set({ from: index, to: index });
      scheduleOnRN(feel, 'lift');
    })
    .onUpdate(({ translationY }) => {
      const current = drag.get();
      if (current?.from !== index) return;
      offset.set(Math.min(Math.max(translationY, highest), lowest));
      const to = landingIndex(spans, index, translationY);
      if (to === current.to) return;
      drag.set({ from: index, to });
      scheduleOnRN(feel, 'step');
    })
    .onEnd((_event, isFinished) => {
      const current = drag.get();
      if (current?.from !== index) return;
      if (isFinished && current.to !== index) scheduleOnRN(onMove, index, current.to);
      else drag.set(null);
    });

  return (
    <GestureDetector gesture={pan} touchAction="none">
      <Grip testID="drag-handle" />
    </GestureDetector>
  );
}

// A row's content comes by context, so that a tick doesn't render every animated frame around it again.
const Contents = createContext<Omit<RowsProps, 'onMove'> | null>(null);

function RowContent({ index, handle }: { index: number; handle: ReactNode }): ReactNode {
  const contents = use(Contents);
  const item = contents?.items[index];
  return item && contents.renderRow(item, index, handle);
}

const DraggableRow = memo(function DraggableRow({
  id,
  index,
  spans,
  drag,
  onMove,
  onMeasure,
}: DraggableRowProps): ReactElement {
  const offset = useSharedValue(0);
  const handle = useMemo(
    () => <Handle index={index} spans={spans} drag={drag} offset={offset} onMove={onMove} />,
    [index, spans, drag, offset, onMove],
  );

  const motion = useAnimatedStyle(() => {
    const current = drag.get();
    const isLifted = current?.from === index;
    let translateY = isLifted ? offset.get() : 0;
    if (current && !isLifted) {
      const { from, to } = current;
      const way = index > from && index <= to ? -1 : index < from && index >= to ? 1 : 0;
      translateY = withTiming(way * (spans[from] ?? 0), MAKE_WAY);
    }
    return {
      zIndex: isLifted ? 1 : 0,
      backgroundColor: isLifted ? colors.raised : colors.clear,
      transform: [{ translateY }, { scale: isLifted ? 1.02 : 1 }],
    };
  });

  return (
    <Animated.View
      style={[styles.row, motion]}
      onLayout={({ nativeEvent }) => onMeasure(id, nativeEvent.layout.height)}
    >
      <RowContent index={index} handle={handle} />
    </Animated.View>
  );
});

/** Only the handles take the gesture, so the screen still scrolls from the rest of a row. */
export function DraggableRows<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
}: RowsProps<Item>): ReactElement {
  const drag = useSharedValue<Drag | null>(null);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const order = items.map(({ id }) => id).join();
  const spans = useMemo(() => order.split(',').map((id) => (heights[id] ?? 0) + ROW_GAP), [order, heights]);

  // A dropped row stays where it was let go until the list has its new order.
  useLayoutEffect(() => drag.set(null), [drag, order]);

  const measure = useCallback(
    (id: string, height: number) => setHeights((known) => ({ ...known, [id]: height })),
    [],
  );

  return (
    <Contents value={{ items, renderRow }}>
      <View style={styles.rows}>
        {items.map(({ id }, index) => (
          <DraggableRow
            key={id}
            id={id}
            index={index}
            spans={spans}
            drag={drag}
            onMove={onMove}
            onMeasure={measure}
          />
        ))}
      </View>
    </Contents>
  );
}

const styles = StyleSheet.create({ rows: { gap: ROW_GAP }, row: { borderRadius: radius.card } });
