import { tasksLeftBehind } from '@cockpit/core/rules/sprints';
import { taskKey } from '@cockpit/core/rules/tasks';
import type { Project } from '@cockpit/core/schemas/projects';
import type { SprintSnapshot, SprintView } from '@cockpit/core/schemas/sprintView';
import { formatDayRange, formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';

export type RememberedTask = SprintSnapshot['done'][number];

/** A closed sprint in plain text, to paste into a chat or a mail. */
export function writeRecap(project: Project, view: SprintView, snapshot: SprintSnapshot): string {
  const { sprint, burndown, budget, tasks } = view;
  const { total, remaining, progressPct } = burndown;
  const scope = total - sprint.committedPoints;
  const money = (amount: string): string => formatMoney(amount, sprint.currency);
  const listed = (heading: string, entries: RememberedTask[]): string[] =>
    entries.length === 0
      ? []
      : [
          '',
          heading,
          ...entries.map((task) => `- ${taskKey(project.key, task)} ${task.title} (${task.points})`),
        ];

  return [
    `${project.name}: ${sprint.name} (${formatDayRange(sprint.startDate, sprint.endDate)})`,
    t('sprints.pointsDone', { done: total - remaining, total }) +
      (progressPct === null ? '' : ` (${progressPct}%)`),
    ...(scope === 0 ? [] : [t('sprints.recap.scope', { committed: sprint.committedPoints, total })]),
    ...(budget
      ? [
          t('sprints.recap.budget', {
            spent: money(budget.spent),
            total: money(budget.total),
            pct: budget.pct,
          }),
        ]
      : []),
    ...listed(t('sprints.recap.done'), snapshot.done),
    ...listed(
      t(snapshot.carriedToSprintId ? 'sprints.recap.carried' : 'sprints.recap.unfinished'),
      snapshot.unfinished,
    ),
    ...listed(t('sprints.recap.late'), tasksLeftBehind(snapshot, tasks).reportedLate),
  ].join('\n');
}
