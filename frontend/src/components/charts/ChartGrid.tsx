import { addDays, type Day } from '@cockpit/core/rules/dates';
import { workingDayTest } from '@cockpit/core/rules/workingDays';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { shallow } from 'zustand/vanilla/shallow';
import { formatDay, formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, typography } from '@/theme';
import { layOutPlot, type PlotSize } from './scales';

const DATE_LABEL_WIDTH = 54;
const font = { fontFamily: typography.meta.fontFamily, fontSize: 11, fill: colors.muted };

interface ChartGridProps extends PlotSize {
  sprint: Sprint;
  today: Day;
  axisLabel: string;
}

function Grid({ sprint, today, axisLabel, ...size }: ChartGridProps): ReactElement {
  const { width, height, dayCount, ticks } = size;
  const { x, y, left, right, top, bottom } = layOutPlot(size);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(sprint.startDate, index));
  const isWorkingDay = workingDayTest(sprint);
  const todayIndex = sprint.state === 'active' ? dates.indexOf(today) : -1;
  const labelEvery = Math.ceil(DATE_LABEL_WIDTH / (x(1) - x(0)));
  const centred = (index: number): number => Math.min(x(index + 0.5), width - 20);
  const band = (index: number): string => `M${x(index)} ${top}H${x(index + 1)}V${bottom}H${x(index)}Z`;

  return (
    <Svg width={width} height={height}>
      <Path
        d={dates.map((date, index) => (isWorkingDay(date) ? '' : band(index))).join('')}
        fill={colors.track}
      />
      <Path d={ticks.map((tick) => `M${left} ${y(tick)}H${right}`).join('')} stroke={colors.hairline} />
      <SvgText {...font} x={0} y={11}>
        {axisLabel}
      </SvgText>
      {todayIndex >= 0 && (
        <>
          <Path d={band(todayIndex)} fill={colors.ownBubble} />
          <SvgText
            {...font}
            fill={colors.violet}
            x={Math.max(centred(todayIndex), 58)}
            y={top - 6}
            textAnchor="middle"
          >
            {t('burndown.chart.today')}
          </SvgText>
        </>
      )}
      {ticks.map((tick) => (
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
    </Svg>
  );
}

/** The axes, with days off shaded and today marked. It is a drawing of its own, which a tick leaves alone. */
export const ChartGrid = memo(Grid, (before, after) =>
  shallow({ ...before, ticks: before.ticks.join() }, { ...after, ticks: after.ticks.join() }),
);
