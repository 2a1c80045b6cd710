import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, type TextColor } from '@/theme';
import { layOutPlot, linePath, type PlotSize } from './scales';

export interface Series {
  label: string;
  color: TextColor;
  /** Its value before the first day, then at the end of each day. */
  values: (number | null)[];
  dashes?: string;
  isStepped?: boolean;
}

interface LineProps extends Pick<Series, 'color' | 'dashes'> {
  path: string;
  isMain: boolean;
}

export const Line = memo(function Line({ path, color, dashes, isMain }: LineProps): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={isMain ? 3 : 1.5}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface ChartLinesProps {
  size: PlotSize;
  series: [Series, ...Series[]];
  /** The index of the chosen day, or -1. */
  selectedIndex: number;
}

export function ChartLines({ size, series, selectedIndex }: ChartLinesProps): ReactElement {
  const fillId = useId().replace(/\W/g, '');
  const [main] = series;
  const plot = layOutPlot(size);
  const { x, y, left, top, bottom } = plot;
  const lastKnown = main.values.findLastIndex((value) => value !== null);
  const marked = selectedIndex >= 0 && selectedIndex < lastKnown ? selectedIndex + 1 : lastKnown;

  return (
    <Svg width={size.width} height={size.height} style={styles.overGrid}>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[main.color]} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors[main.color]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {selectedIndex >= 0 && (
        <Rect
          x={x(selectedIndex)}
          y={top}
          width={x(1) - x(0)}
          height={bottom - top}
          fill={colors.field}
          stroke={colors.borderStrong}
          rx={3}
        />
      )}
      <Path d={`${linePath(plot, main.values)}V${y(0)}H${left}Z`} fill={`url(#${fillId})`} />
      {[...series].reverse().map((line) => (
        <Line
          key={line.label}
          path={linePath(plot, line.values, line.isStepped)}
          color={line.color}
          dashes={line.dashes}
          isMain={line === main}
        />
      ))}
      <Circle
        cx={x(marked)}
        cy={y(main.values[marked] ?? 0)}
        r={4.5}
        fill={colors.white}
        stroke={colors[main.color]}
        strokeWidth={2}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ overGrid: { position: 'absolute' } });
