import type { MemberContext } from '../../api/context';
import { conflict } from '../../api/errors';
import { dayInZone } from '../../rules/dates';
import type { Sprint } from '../../schemas/sprints';
import type { SprintSnapshot } from '../../schemas/sprintView';
import type { Task } from '../../schemas/tasks';
import { atServerTime } from '../history/dating';
import { recordHistory, type Happening } from '../history/record';
import { checkLink } from '../projects/lookup';
import { checkRoomFor } from '../tasks/addTasks';
import { taskHappenings } from '../tasks/happenings';
import { readSprintView } from './view';

function sprintHappening({ id, projectId, name }: Sprint, kind: Happening['kind']): Happening {
  return { kind, refType: 'sprint', refId: id, sprintId: id, projectId, title: name };
}

export async function startSprint(context: MemberContext, sprint: Sprint): Promise<Sprint> {
  const { store, team, now } = context;
  if (sprint.state !== 'planned') throw conflict('not_planned', `${sprint.name} is already ${sprint.state}`);
  const active = await store.sprints.first({ where: { projectId: sprint.projectId, state: 'active' } });
  if (active) throw conflict('sprint_active', `${active.name} is still active. Close it first.`);

  const { timeZone, workingDays } = team;
  if (timeZone !== sprint.timeZone) {
    for (const task of await store.tasks.list({ where: { sprintId: sprint.id, status: 'done' } })) {
      await store.tasks.update(task, { doneOn: task.doneAt && dayInZone(task.doneAt, timeZone) });
    }
  }
  await recordHistory(atServerTime(context), timeZone, [sprintHappening(sprint, 'sprint_started')]);
  return store.sprints.update(sprint, { state: 'active', startedAt: now, timeZone, workingDays });
}

async function carryOver(context: MemberContext, from: Sprint, tasks: Task[], toId: string): Promise<void> {
  const { store } = context;
  await checkLink(store.sprints, toId, from.projectId, 'carryToSprintId');
  const target = await store.sprints.require(toId);
  if (target.state !== 'planned') {
    throw conflict('not_planned', 'Unfinished work can only go to a planned sprint', 'carryToSprintId');
  }
  await checkRoomFor(context, target, tasks.length);
  await store.tasks.updateWhere({ sprintId: from.id, status: { not: 'done' } }, { sprintId: toId });
  const moves = tasks.flatMap((task) => taskHappenings(task, { ...task, sprintId: toId }));
  await recordHistory(atServerTime(context), target.timeZone, moves);
}

function asRemembered({
  id,
  number,
  title,
  points,
  assigneeId,
  doneOn,
}: Task): SprintSnapshot['done'][number] {
  return { id, number, title, points, assigneeId, doneOn };
}

export async function closeSprint(
  context: MemberContext,
  sprint: Sprint,
  carryToSprintId: string | null,
): Promise<Sprint> {
  const { store, now } = context;
  if (sprint.state !== 'active') {
    throw conflict(
      'not_active',
      `${sprint.name} ${sprint.state === 'closed' ? 'is already closed' : 'hasn’t started'}`,
    );
  }
  const { tasks, burndown } = await readSprintView(context, sprint);
  const unfinished = tasks.filter(({ status }) => status !== 'done');
  if (carryToSprintId) await carryOver(context, sprint, unfinished, carryToSprintId);

  await store.sprintSnapshots.insert({
    ...context.stamp(sprint.id),
    createdAt: now,
    projectId: sprint.projectId,
    sprintId: sprint.id,
    burndown,
    done: tasks.filter(({ status }) => status === 'done').map(asRemembered),
    unfinished: unfinished.map(asRemembered),
    carriedToSprintId: carryToSprintId,
  });
  await recordHistory(atServerTime(context), sprint.timeZone, [sprintHappening(sprint, 'sprint_closed')]);
  return store.sprints.update(sprint, { state: 'closed', closedAt: now });
}
