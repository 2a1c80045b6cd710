import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Row, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import type { Day } from '@cockpit/core/rules/dates';
import { colors } from '@/theme';
import { DayChart, plotFor, type ChartData } from './DayChart';

interface ChartAreaProps {
  data: ChartData;
  selectedDay?: Day | null;
  /** The chart's role, label and handlers. `dayAt` turns a touch's offset into the index of a day. */
  surface(dayAt: (offset: number) => number): ViewProps;
}

/** A chart at the width that it is given, over its legend. */
export function ChartArea({ data, selectedDay, surface }: ChartAreaProps): ReactElement {
  const [width, setWidth] = useState(0);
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
          {width > 0 && <DayChart {...data} width={width} height={height} selectedDay={selectedDay} />}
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
