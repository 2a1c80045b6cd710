import type { Day } from '@cockpit/core/rules/dates';
import { workingDayTest } from '@cockpit/core/rules/workingDays';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop, Text as SvgText } from 'react-native-svg';
import { formatDay, formatNumber } from '@/lib/format';
import { colors, typography, type TextColor } from '@/theme';
import { axisTicks, layOutPlot, linePath, type Plot } from './scales';

export interface Series {
  label: string;
  color: TextColor;
  /** Its value before the first day, then at the end of each day. */
  values: (number | null)[];
  dashes?: string;
  isStepped?: boolean;
}

export interface ChartData {
  view: SprintView;
  axisLabel: string;
  /** The first is the one that the chart is about. */
  series: [Series, ...Series[]];
}

const DIGIT_WIDTH = 7;
const DATE_LABEL_WIDTH = 54;
const font = { fontFamily: typography.meta.fontFamily, fontSize: 11, fill: colors.muted };

export function plotFor(
  { view, series }: ChartData,
  width: number,
  height: number,
): Plot & { ticks: number[] } {
  const values = series.flatMap((line) => line.values).filter((value) => value !== null);
  const ticks = axisTicks(Math.min(...values), Math.max(...values));
  const left = Math.max(...ticks.map((tick) => formatNumber(tick).length)) * DIGIT_WIDTH + 8;
  const box = { left, right: width - 6, top: 24, bottom: height - 22 };
  return { ...layOutPlot(box, view.burndown.days.length, ticks), ticks };
}

interface DayChartProps extends ChartData {
  width: number;
  height: number;
  selectedDay?: Day | null;
}

/** Lines over a sprint's days, with days off shaded and today marked. */
export function DayChart({ width, height, selectedDay, ...data }: DayChartProps): ReactElement {
  const { t } = useTranslation();
  const fillId = useId().replace(/\W/g, '');
  const { view, series, axisLabel } = data;
  const [main] = series;
  const plot = plotFor(data, width, height);
  const { x, y, left, right, top, bottom } = plot;
  const dates = view.burndown.days.map(({ date }) => date);
  const isWorkingDay = workingDayTest(view.sprint);
  const todayIndex = view.sprint.state === 'active' ? dates.indexOf(view.today) : -1;
  const selectedIndex = selectedDay ? dates.indexOf(selectedDay) : -1;
  const lastKnown = main.values.findLastIndex((value) => value !== null);
  const marked = selectedIndex >= 0 && selectedIndex < lastKnown ? selectedIndex + 1 : lastKnown;
  const labelEvery = Math.ceil(DATE_LABEL_WIDTH / (x(1) - x(0)));
  const centred = (index: number): number => Math.min(x(index + 0.5), width - 20);
  const band = (index: number): string => `M${x(index)} ${top}H${x(index + 1)}V${bottom}H${x(index)}Z`;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[main.color]} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors[main.color]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path
        d={dates.map((date, index) => (isWorkingDay(date) ? '' : band(index))).join('')}
        fill={colors.track}
      />
      <Path d={plot.ticks.map((tick) => `M${left} ${y(tick)}H${right}`).join('')} stroke={colors.hairline} />
      {todayIndex >= 0 && <Path d={band(todayIndex)} fill={colors.ownBubble} />}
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

      <SvgText {...font} x={0} y={11}>
        {axisLabel}
      </SvgText>
      {todayIndex >= 0 && (
        <SvgText
          {...font}
          fill={colors.violet}
          x={Math.max(centred(todayIndex), 58)}
          y={top - 6}
          textAnchor="middle"
        >
          {t('burndown.chart.today')}
        </SvgText>
      )}
      {plot.ticks.map((tick) => (
        <SvgText key={tick} {...font} x={left - 6} y={y(tick) + 4} textAnchor="end">
          {formatNumber(tick)}
        </SvgText>
      ))}
      {dates.map(
        (date, index) =>
          index % labelEvery === 0 && (
            <SvgText key={date} {...font} x={centred(index)} y={height - 5} textAnchor="middle">
              {formatDay(date)}
            </SvgText>
          ),
      )}

      <Path d={`${linePath(plot, main.values)}V${y(0)}H${left}Z`} fill={`url(#${fillId})`} />
      {[...series].reverse().map((line) => (
        <Path
          key={line.label}
          d={linePath(plot, line.values, line.isStepped)}
          fill="none"
          stroke={colors[line.color]}
          strokeWidth={line === main ? 3 : 1.5}
          strokeDasharray={line.dashes}
          strokeLinecap="round"
          strokeLinejoin="round"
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
