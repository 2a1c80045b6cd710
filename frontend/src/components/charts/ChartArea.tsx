import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Row, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import type { Day } from '@cockpit/core/rules/dates';
import { colors, sizes, space } from '@/theme';
import { DayChart, plotFor, type ChartData } from './DayChart';

// The screen's gutter, and a card's border and padding, on both sides.
const CARD_MARGINS = (space.lg + 1 + space.lg) * 2;

interface ChartAreaProps {
  data: ChartData;
  selectedDay?: Day | null;
  /** The chart's role, label and handlers. `dayAt` turns a touch's offset into the index of a day. */
  surface(dayAt: (offset: number) => number): ViewProps;
}

/** A chart at the width that it is given, over its legend. */
export function ChartArea({ data, selectedDay, surface }: ChartAreaProps): ReactElement {
  // On a phone the first guess is right, which saves drawing the chart a frame late.
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, sizes.column) - CARD_MARGINS);
  const height = useIsWide() ? 260 : 190;
  const { style, ...handlers } = surface((offset) => plotFor(data, width, height).dayAt(offset));
  return (
    <Column gap="sm">
      <View
        accessible
        {...handlers}
        style={[{ height }, style]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.drawing}>
          <DayChart {...data} width={width} height={height} selectedDay={selectedDay} />
        </View>
      </View>
      <Row wrap gap="md" aria-hidden style={styles.legend}>
        {data.series.map(({ label, color, dashes }, index) => (
          <Row key={label} gap="xs">
            <Svg width={16} height={4}>
              <Path
                d="M1 2H15"
                stroke={colors[color]}
                strokeWidth={index === 0 ? 3 : 1.5}
                strokeDasharray={dashes}
                strokeLinecap="round"
              />
            </Svg>
            <Text variant="meta">{label}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  legend: { justifyContent: 'center', rowGap: 2 },
});
