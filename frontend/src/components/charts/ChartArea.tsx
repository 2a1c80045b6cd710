import type { Day } from '@cockpit/core/rules/dates';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';
import { Column, Row, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { sizes, space } from '@/theme';
import { ChartGrid } from './ChartGrid';
import { ChartLines, Line, type Series } from './ChartLines';
import { axisTicks, layOutPlot } from './scales';

// The screen's gutter, and a card's border and padding, on both sides.
const CARD_MARGINS = (space.lg + 1 + space.lg) * 2;

export interface ChartData {
  view: SprintView;
  axisLabel: string;
  /** The first is the one that the chart is about. */
  series: [Series, ...Series[]];
}

const Legend = memo(
  function Legend({ series }: Pick<ChartData, 'series'>): ReactElement {
    return (
      <Row wrap gap="md" aria-hidden style={styles.legend}>
        {series.map(({ label, color, dashes }, index) => (
          <Row key={label} gap="xs">
            <Svg width={16} height={4}>
              <Line path="M1 2H15" color={color} dashes={dashes} isMain={index === 0} />
            </Svg>
            <Text variant="meta">{label}</Text>
          </Row>
        ))}
      </Row>
    );
  },
  (before, after) => labelsOf(before) === labelsOf(after),
);

const labelsOf = ({ series }: Pick<ChartData, 'series'>): string => series.map(({ label }) => label).join();

interface ChartAreaProps {
  data: ChartData;
  selectedDay?: Day | null;
  /** The chart's role, label and handlers. `dayAt` turns a touch's offset into the index of a day. */
  surface(dayAt: (offset: number) => number): ViewProps;
}

/** Lines over a sprint's days, at the width that they are given, over their legend. */
export function ChartArea({
  data: { view, series, axisLabel },
  selectedDay,
  surface,
}: ChartAreaProps): ReactElement {
  // On a phone the first guess is right, which saves drawing the chart a frame late.
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, sizes.column) - CARD_MARGINS);
  const height = useIsWide() ? 260 : 190;
  const { days } = view.burndown;
  const values = series.flatMap((line) => line.values).filter((value) => value !== null);
  const ticks = axisTicks(Math.min(...values), Math.max(...values));
  const size = { width, height, ticks, dayCount: days.length };
  const { style, ...handlers } = surface((offset) => layOutPlot(size).dayAt(offset));
  return (
    <Column gap="sm">
      <View
        accessible
        {...handlers}
        style={[{ height }, style]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.drawing}>
          <ChartGrid {...size} sprint={view.sprint} today={view.today} axisLabel={axisLabel} />
          <ChartLines
            size={size}
            series={series}
            selectedIndex={days.findIndex(({ date }) => date === selectedDay)}
          />
        </View>
      </View>
      <Legend series={series} />
    </Column>
  );
}

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  legend: { justifyContent: 'center', rowGap: 2 },
});
