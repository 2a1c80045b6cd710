import type { MemberContext } from '../../api/context';
import { conflict } from '../../api/errors';
import { dayInZone, latest } from '../../rules/dates';
import { isLockedBy } from '../../rules/sprints';
import { taskTransition } from '../../rules/tasks';
import type { Sprint } from '../../schemas/sprints';
import type { Task, TaskChanges } from '../../schemas/tasks';
import { recordHistory } from '../history/record';
import { checkLink } from '../projects/lookup';
import { checkMember, hasLeft } from '../teams/membership';
import { checkRoomFor } from './addTasks';
import { taskHappenings } from './happenings';

/** Closing locks what was done by then. A lock leaves the task's release open to change. */
async function checkUnlocked(
  { store }: MemberContext,
  task: Task,
  sprint: Sprint,
  changes: TaskChanges,
): Promise<void> {
  if (sprint.state !== 'closed' || Object.keys(changes).every((field) => field === 'releaseId')) return;
  if (isLockedBy(await store.sprintSnapshots.get(sprint.id), task)) {
    throw conflict('task_locked', `This task was done when ${sprint.name} closed, so it can’t change`);
  }
}

export async function changeTask(context: MemberContext, task: Task, requested: TaskChanges): Promise<Task> {
  const { store } = context;
  const changes: TaskChanges = Object.fromEntries(
    Object.entries(requested).filter(
      ([field, value]) => value !== undefined && value !== task[field as keyof Task],
    ),
  );
  let sprint = await store.sprints.require(task.sprintId);
  await checkUnlocked(context, task, sprint, changes);
  if (changes.blockedReason && (changes.status ?? task.status) === 'done') {
    throw conflict('task_done', 'This task is done, so it can’t be blocked', 'blockedReason');
  }
  await checkMember(context, changes.assigneeId, 'assigneeId');
  const reopens = task.status === 'done' && changes.status !== undefined;
  if (reopens && (await hasLeft(context, task.assigneeId))) changes.assigneeId ??= null;
  await checkLink(store.releases, changes.releaseId, task.projectId, 'releaseId');
  if (changes.sprintId) {
    await checkLink(store.sprints, changes.sprintId, task.projectId, 'sprintId');
    sprint = await store.sprints.require(changes.sprintId);
    await checkRoomFor(context, sprint, 1);
  }

  const at = latest(context.editedAt, task.createdAt);
  const changed = await store.tasks.update(task, {
    doneOn: changes.sprintId && task.doneAt ? dayInZone(task.doneAt, sprint.timeZone) : undefined,
    ...taskTransition(task, changes, { at, day: dayInZone(at, sprint.timeZone) }),
  });
  await recordHistory({ ...context, editedAt: at }, sprint.timeZone, taskHappenings(task, changed));
  if (changes.status === 'done')
    await store.focusItems.updateWhere({ refId: task.id, done: false }, { done: true });
  return changed;
}
