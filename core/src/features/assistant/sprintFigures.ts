import type { MemberContext } from '../../api/context';
import { budgetOutlook } from '../../rules/budget';
import { computePace, standingOf, toTenths, type Standing } from '../../rules/pace';
import type { SprintView } from '../../schemas/sprintView';
import { readSprintView } from '../sprints/view';
import { counted, spokenDay, type Findings } from './words';

const NO_SPRINT = 'No sprint is active.';

async function activeSprints(
  context: MemberContext,
  projectIds: string[],
): Promise<(SprintView & { title: string })[]> {
  const { sprints, projects } = context.store;
  const active = await sprints.list({ where: { state: 'active', projectId: { in: projectIds } } });
  return Promise.all(
    active.map(async (sprint) => ({
      ...(await readSprintView(context, sprint)),
      title: `${(await projects.require(sprint.projectId)).name} · ${sprint.name}`,
    })),
  );
}

function statusOf(view: SprintView): string {
  const { total, remaining, progressPct } = view.burndown;
  const pace = computePace(view);
  const gap = counted(toTenths(pace.gap), 'point');
  const verdicts: Record<Standing, string> = {
    behind: `${gap} behind`,
    ahead: `${gap} ahead`,
    onTrack: 'On track',
    closed: 'Closed',
    notBegun: `Begins on ${spokenDay(view.sprint.startDate)}`,
    noTotal: 'No points committed',
    beyondPlan: `${counted(-remaining, 'point')} beyond plan`,
    complete: 'All done',
    overrun: 'Past its end date',
  };
  const progress =
    progressPct === null ? [] : [`${progressPct}% done`, `${Math.max(remaining, 0)} of ${total} points left`];
  return [
    verdicts[standingOf(view, pace)],
    ...progress,
    `${counted(pace.workingDaysLeft, 'working day')} left`,
  ].join(' · ');
}

export async function sprintStatus(context: MemberContext, projectIds: string[]): Promise<Findings> {
  const views = await activeSprints(context, projectIds);
  return {
    text: views.length > 0 ? `${counted(views.length, 'active sprint')}.` : NO_SPRINT,
    items: views.map((view) => ({
      type: 'sprint',
      id: view.sprint.id,
      title: view.title,
      detail: statusOf(view),
    })),
  };
}

export async function budgets(context: MemberContext, projectIds: string[]): Promise<Findings> {
  const views = await activeSprints(context, projectIds);
  const items = views.flatMap(({ sprint: { id, currency }, budget, burndown, title }) => {
    if (!budget) return [];
    const { left, over } = budgetOutlook(budget, burndown, currency);
    const balance = budget.level === 'alert' ? `${over} over` : `${left} left`;
    const detail = `${budget.spent} of ${budget.total} ${currency} spent (${budget.pct}%) · ${balance}`;
    return [{ type: 'spend' as const, id, sprintId: id, title, detail }];
  });
  const withNone = views.length > 0 ? 'No active sprint has a budget.' : NO_SPRINT;
  return { text: items.length > 0 ? `${counted(items.length, 'sprint budget')}.` : withNone, items };
}
