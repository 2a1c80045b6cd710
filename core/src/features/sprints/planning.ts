import type { TeamScope } from '../../api/context';
import { limits } from '../../rules/limits';
import { VELOCITY_SPRINTS, velocityOf } from '../../rules/planning';
import type { Planning } from '../../schemas/planning';
import type { Sprint, SprintSummary } from '../../schemas/sprints';
import { NEWEST_FIRST } from '../../store/paging';

export const LATEST_START_FIRST = [
  ['startDate', 'desc'],
  ['seq', 'desc'],
] as const;

export async function withOutcomes({ store }: TeamScope, sprints: Sprint[]): Promise<SprintSummary[]> {
  const snapshots = await store.sprintSnapshots.pick(['id', 'burndown'], {
    where: { id: { in: sprints.map(({ id }) => id) } },
  });
  const outcomes = new Map(snapshots.map(({ id, burndown: { days, ...outcome } }) => [id, outcome]));
  return sprints.map((sprint) => ({ ...sprint, outcome: outcomes.get(sprint.id) ?? null }));
}

export async function readPlanning(scope: TeamScope, projectId: string): Promise<Planning> {
  const { store } = scope;
  const started = await store.sprints.list({
    where: { projectId, state: { not: 'planned' } },
    orderBy: [
      ['startedAt', 'desc'],
      ['seq', 'desc'],
    ],
    limit: limits.pageSize.usual,
  });
  const closed = started.filter(({ state }) => state === 'closed');
  const recent = await withOutcomes(scope, closed.slice(0, VELOCITY_SPRINTS));
  const limit = limits.pageSize.usual;

  return {
    velocity: recent.flatMap(({ outcome, ...sprint }) => (outcome ? [velocityOf(sprint, outcome)] : [])),
    latestSprint: await store.sprints.first({ where: { projectId }, orderBy: LATEST_START_FIRST }),
    uncountedRequests: await store.changeRequests.list({
      where: {
        projectId,
        state: 'approved',
        sprintId: null,
        decidedAt: { gte: started[0]?.startedAt ?? '' },
      },
      limit,
    }),
    leftovers: await store.tasks.list({
      where: { sprintId: { in: closed.map(({ id }) => id) }, status: { not: 'done' } },
      orderBy: NEWEST_FIRST,
      limit,
    }),
  };
}
