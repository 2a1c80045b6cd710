import { budgetOutlook } from '@cockpit/core/rules/budget';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { Column, Sheet, Text } from '@/components/ui';
import { formatMoney, formatPercent } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatTenths, type Verdict } from './verdict';

type Step = [name: string, sum: string];

function pointSteps(
  { sprint, burndown: { total, remaining, progressPct } }: SprintView,
  { pace }: Verdict,
): Step[] {
  const committed = sprint.committedPoints;
  const sums = { committed, total, remaining, done: total - remaining, scope: Math.abs(total - committed) };
  return [
    [
      t('burndown.workings.total'),
      t('burndown.workings.totalSum', { ...sums, sign: total < committed ? '−' : '+' }),
    ],
    [t('burndown.workings.remaining'), t('burndown.workings.remainingSum', sums)],
    [
      t('burndown.workings.progress'),
      progressPct === null
        ? t('burndown.workings.noProgress')
        : t('burndown.workings.progressSum', { ...sums, percent: formatPercent(progressPct) }),
    ],
    [
      t('burndown.workings.ideal'),
      t('burndown.workings.idealSum', { committed, days: pace.workingDaysInSprint }),
    ],
  ];
}

function paceSteps(
  { burndown: { total, remaining } }: SprintView,
  { pace, standing, headline }: Verdict,
): Step[] {
  if (standing !== pace.verdict) return [];
  const { forecast, neededPace, workingDaysLeft, workingDaysFinished: finished } = pace;
  const ideals = { yesterday: formatTenths(pace.idealYesterday), today: formatTenths(pace.idealToday) };
  const needed: Step[] =
    neededPace === null
      ? []
      : [
          [
            t('burndown.workings.needed'),
            t('burndown.workings.neededSum', {
              remaining,
              days: workingDaysLeft,
              pace: formatTenths(neededPace),
            }),
          ],
        ];
  return [
    [
      t('burndown.workings.verdict'),
      t('burndown.workings.verdictSum', { ...ideals, remaining, verdict: headline.toLowerCase() }),
    ],
    ...needed,
    [
      t('burndown.workings.forecast'),
      forecast
        ? t('burndown.workings.forecastSum', {
            done: total - remaining,
            finished,
            remaining,
            pace: formatTenths(forecast.pointsPerDay),
            days: forecast.workingDaysNeeded,
          })
        : t('burndown.workings.noForecast'),
    ],
  ];
}

function budgetSteps({ sprint: { currency, state }, budget, burndown }: SprintView): Step[] {
  if (!budget) return [];
  const spent = formatMoney(budget.spent, currency);
  const steps: Step[] = [
    [
      t('burndown.workings.budget'),
      t('burndown.workings.budgetSum', {
        spent,
        total: formatMoney(budget.total, currency),
        percent: formatPercent(budget.pct),
      }),
    ],
  ];
  const { projected } = budgetOutlook(budget, burndown, currency);
  if (!projected || state === 'closed') return steps;
  const { total, remaining } = burndown;
  const sum = t('burndown.workings.projectedSum', {
    spent,
    total,
    done: total - remaining,
    projected: formatMoney(projected, currency),
  });
  return [...steps, [t('burndown.workings.projected'), sum]];
}

export function WorkingsSheet({
  view,
  verdict,
  onClose,
}: {
  view: SprintView;
  verdict: Verdict;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title={t('burndown.workings.title')} subtitle={view.sprint.name} onClose={onClose}>
      {[...pointSteps(view, verdict), ...paceSteps(view, verdict), ...budgetSteps(view)].map(
        ([name, sum]) => (
          <Column key={name} gap="none">
            <Text variant="label" color="violet" level={3}>
              {name}
            </Text>
            <Text>{sum}</Text>
          </Column>
        ),
      )}
      <Text variant="meta">{t('burndown.workings.zone', { zone: view.sprint.timeZone })}</Text>
    </Sheet>
  );
}
