import type { MemberContext } from '../../api/context';
import { conflict } from '../../api/errors';
import { dayInZone, latest } from '../../rules/dates';
import { limits } from '../../rules/limits';
import { taskTransition } from '../../rules/tasks';
import type { Sprint } from '../../schemas/sprints';
import type { NewTask, Task } from '../../schemas/tasks';
import { recordHistory } from '../history/record';
import { taskHappening } from './happenings';

export async function checkRoomFor(
  { store }: MemberContext,
  sprint: Sprint,
  taskCount: number,
): Promise<void> {
  if (sprint.state === 'closed') throw conflict('sprint_closed', `${sprint.name} is closed`, 'sprintId');
  if ((await store.tasks.count({ sprintId: sprint.id })) + taskCount > limits.sprintTasks) {
    throw conflict('too_many', `A sprint holds up to ${limits.sprintTasks} tasks`, 'sprintId');
  }
}

/** Numbers and stores new tasks. The caller has checked their assignees and releases. */
export async function addTasks(
  context: MemberContext,
  sprint: Sprint,
  drafts: Omit<NewTask, 'sprintId'>[],
): Promise<Task[]> {
  const { store } = context;
  await checkRoomFor(context, sprint, drafts.length);
  const project = await store.projects.require(sprint.projectId);
  await store.projects.update(project, { lastTaskNumber: project.lastTaskNumber + drafts.length });

  const at = latest(context.editedAt, sprint.createdAt);
  const moment = { at, day: dayInZone(at, sprint.timeZone) };
  const tasks = drafts.map(({ id, ...draft }, index): Task => ({
    ...context.stamp(id),
    ...draft,
    createdAt: at,
    projectId: project.id,
    sprintId: sprint.id,
    number: project.lastTaskNumber + index + 1,
    doneAt: null,
    doneOn: null,
    blockedReason: null,
    ...taskTransition({ status: 'todo' }, { status: draft.status }, moment),
  }));
  await store.tasks.insertAll(tasks);
  await recordHistory(
    { ...context, editedAt: at },
    sprint.timeZone,
    tasks.flatMap((task) => [
      taskHappening(task, 'task_created'),
      ...(task.status === 'done' ? [taskHappening(task, 'task_done')] : []),
    ]),
  );
  return tasks;
}
