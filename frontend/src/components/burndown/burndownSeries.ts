import type { Forecast } from '@cockpit/core/rules/pace';
import { workingDayTest } from '@cockpit/core/rules/workingDays';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ChartData } from '@/components/charts/ChartArea';
import type { Series } from '@/components/charts/ChartLines';
import { t } from '@/lib/i18n';

/** From today's point down to zero at the pace so far, with today's work counted by tomorrow. */
function forecastValues({ sprint, burndown, today }: SprintView, forecast: Forecast): Series['values'] {
  const isWorkingDay = workingDayTest(sprint);
  let [left, hasLanded] = [burndown.remaining, false];
  const values = burndown.days.map(({ date }) => {
    if (date < today || hasLanded) return null;
    if (isWorkingDay(date)) left = Math.max(left - forecast.pointsPerDay, 0);
    if (date === today) return burndown.remaining;
    hasLanded = left === 0;
    return left;
  });
  return [null, ...values];
}

const labels = {
  actual: t('burndown.chart.actual'),
  ideal: t('burndown.chart.ideal'),
  scope: t('burndown.chart.scope'),
  forecast: t('burndown.chart.forecast'),
  axis: t('burndown.chart.axis'),
};

export function burndownChartData(view: SprintView, forecast: Forecast | null): ChartData {
  const { days } = view.burndown;
  const line = (field: 'remaining' | 'ideal' | 'total'): Series['values'] => [
    view.sprint.committedPoints,
    ...days.map((day) => day[field]),
  ];
  const series: ChartData['series'] = [
    { label: labels.actual, color: 'violet', values: line('remaining') },
    { label: labels.ideal, color: 'muted', values: line('ideal'), dashes: '4 4' },
    { label: labels.scope, color: 'info', values: line('total'), isStepped: true },
  ];
  if (forecast && view.today < view.sprint.endDate) {
    series.push({
      label: labels.forecast,
      color: 'pink',
      values: forecastValues(view, forecast),
      dashes: '1 4',
    });
  }
  return { view, series, axisLabel: labels.axis };
}
