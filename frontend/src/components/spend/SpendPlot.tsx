import { cumulativeSpend } from '@cockpit/core/rules/budget';
import { latest } from '@cockpit/core/rules/dates';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { ChartArea, type ChartData } from '@/components/charts/ChartArea';
import { Card } from '@/components/ui';
import { formatDayRange, formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';

/** Spend dated before the sprint is there from the start, and spend dated after it counts on the last day. */
export function SpendPlot({ view }: { view: SprintView }): ReactElement {
  const { sprint, budget, today } = view;
  const { days } = view.burndown;
  const totals = cumulativeSpend(view.spend, sprint.currency);
  const { date: lastSpentOn = today, spent: allSpent = '0' } = totals.at(-1) ?? {};
  const spentWhere = (counts: (date: string) => boolean): number =>
    Number(totals.findLast(({ date }) => counts(date))?.spent ?? 0);
  const byDay = days.map(({ date: day }, index) =>
    day > latest(today, lastSpentOn) ? null : spentWhere((date) => date <= day || index === days.length - 1),
  );

  const series: ChartData['series'] = [
    {
      label: t('spend.chart.spent'),
      color: 'pink',
      values: [spentWhere((date) => date < sprint.startDate), ...byDay],
    },
  ];
  if (budget) {
    series.push({
      label: t('spend.budget'),
      color: 'muted',
      dashes: '4 4',
      values: Array(days.length + 1).fill(Number(budget.total)),
    });
  }
  const summary = t('spend.chart.summary', {
    dates: formatDayRange(sprint.startDate, sprint.endDate),
    amount: formatMoney(allSpent, sprint.currency),
  });
  return (
    <Card>
      <ChartArea
        data={{ view, series, axisLabel: sprint.currency }}
        surface={() => ({ role: 'img', 'aria-label': summary })}
      />
    </Card>
  );
}
