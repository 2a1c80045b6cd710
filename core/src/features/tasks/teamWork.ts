import type { TeamScope } from '../../api/context';
import { DAY_MS, shiftInstant } from '../../rules/dates';
import { limits } from '../../rules/limits';
import type { TeamWork } from '../../schemas/planning';

const LATELY_DAYS = 7;

export async function readTeamWork({ store, now }: TeamScope, projectIds: string[]): Promise<TeamWork> {
  const projectId = { in: projectIds };
  const active = await store.sprints.pick(['id'], { where: { projectId, state: 'active' } });
  const sprintId = { in: active.map(({ id }) => id) };
  const all = await store.tasks.totalsBy('assigneeId', { sprintId }, 'points');
  const done = await store.tasks.totalsBy('assigneeId', { sprintId, status: 'done' }, 'points');
  const limit = limits.pageSize.max;
  return {
    loads: [...all].map(([assigneeId, { count, sum }]) => ({
      assigneeId,
      taskCount: count,
      points: sum,
      donePoints: done.get(assigneeId)?.sum ?? 0,
    })),
    current: [
      ...(await store.tasks.list({ where: { sprintId, status: 'doing' }, limit })),
      ...(await store.tasks.list({
        where: { sprintId, status: 'todo', blockedReason: { not: null } },
        limit,
      })),
    ],
    finished: await store.tasks.list({
      where: { projectId, doneAt: { gte: shiftInstant(now, -LATELY_DAYS * DAY_MS) } },
      orderBy: [
        ['doneAt', 'desc'],
        ['seq', 'desc'],
      ],
      limit,
    }),
  };
}
