import { created, removed, updated, type RowChange } from '@cockpit/core/offline/rowChanges';
import { nextStatus } from '@cockpit/core/rules/board';
import { taskTransition } from '@cockpit/core/rules/tasks';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import type { Task, TaskChanges, TaskStatus } from '@cockpit/core/schemas/tasks';
import { confirmDelete } from '@/lib/confirmations';
import { queueEdit, saveEdit, unsentStamp, type EditDetails } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { currentMoment } from '@/store/clock';
import { offerUndo, showSnack } from '@/store/snackbar';

export type TaskDraft = Pick<Task, 'title' | 'points' | 'assigneeId' | 'status'>;

/** What `changes` does to a task, for the screens to show until the server has it. */
export function taskChange(task: Task, changes: TaskChanges, sprintTimeZone: string): RowChange {
  return updated('tasks', task, taskTransition(task, changes, currentMoment(sprintTimeZone)));
}

export async function addTask(sprint: Sprint, draft: TaskDraft): Promise<void> {
  const task: Task = {
    ...unsentStamp(),
    ...draft,
    projectId: sprint.projectId,
    sprintId: sprint.id,
    number: 0,
    doneAt: null,
    doneOn: null,
    blockedReason: null,
    releaseId: null,
    ...taskTransition({ status: 'todo' }, draft, currentMoment(sprint.timeZone)),
  };
  await saveEdit(
    'POST /tasks',
    { id: task.id, sprintId: sprint.id, ...draft },
    { label: t('tasks.edits.create', { title: task.title }), changes: [created('tasks', task)] },
  );
}

function detailsOf(task: Task, changes: TaskChanges, timeZone: string): EditDetails {
  const { title } = task;
  return {
    label: changes.status
      ? t('tasks.edits.move', { title, status: t(`tasks.status.${changes.status}`) })
      : t('tasks.edits.change', { title }),
    changes: [taskChange(task, changes, timeZone)],
  };
}

export async function saveTask(task: Task, changes: TaskChanges, timeZone: string): Promise<void> {
  await saveEdit('PATCH /tasks/:id', { id: task.id, ...changes }, detailsOf(task, changes, timeZone));
}

export function queueTaskChange(task: Task, changes: TaskChanges, timeZone: string): void {
  queueEdit('PATCH /tasks/:id', { id: task.id, ...changes }, detailsOf(task, changes, timeZone));
}

/** Whoever starts a task that nobody has takes it. */
export function statusChange(task: Task, status: TaskStatus): TaskChanges {
  const isTaken = task.status === 'todo' && status === 'doing' && task.assigneeId === null;
  return isTaken ? { status, assigneeId: currentWorkspace().userId } : { status };
}

/** Reopening has no Undo, because finishing again would count on today and not on the first date. */
export function advanceTask(task: Task, timeZone: string): void {
  const { status, blockedReason, title } = task;
  const changes = statusChange(task, nextStatus[status]);
  queueTaskChange(task, changes, timeZone);
  const back = {
    status,
    ...(blockedReason && { blockedReason }),
    ...(changes.assigneeId && { assigneeId: null }),
  };
  const message = t(changes.assigneeId ? 'tasks.taken' : `tasks.advanced.${status}`, { title });
  if (status === 'done') showSnack({ message });
  else offerUndo(message, () => queueTaskChange({ ...task, ...changes }, back, timeZone));
}

/** Asks first, and answers whether it went ahead. */
export async function deleteTask(task: Task, sprint: Sprint): Promise<boolean> {
  const isCounted = task.status === 'done' && sprint.state !== 'closed' && task.points > 0;
  const effect = isCounted
    ? t('tasks.delete.effectOnChart', { count: task.points })
    : t('tasks.delete.effect');
  if (!(await confirmDelete(t('tasks.delete.question', { title: task.title }), effect))) return false;
  queueEdit(
    'DELETE /tasks/:id',
    { id: task.id },
    { label: t('tasks.edits.delete', { title: task.title }), changes: [removed('tasks', task)] },
  );
  return true;
}
