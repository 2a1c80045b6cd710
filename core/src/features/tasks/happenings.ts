import type { HistoryKind } from '../../schemas/history';
import type { Task } from '../../schemas/tasks';
import type { Happening } from '../history/record';

export function taskHappening(task: Task, kind: HistoryKind): Happening {
  const { id: refId, projectId, sprintId, title, points } = task;
  return { kind, refType: 'task', refId, projectId, sprintId, title, points };
}

function statusKind(before: Task, after: Task): HistoryKind {
  if (after.status === 'done') return 'task_done';
  if (before.status === 'done') return 'task_reopened';
  return after.status === 'doing' ? 'task_started' : 'task_stopped';
}

/** One history entry for each field that an edit changed. */
export function taskHappenings(before: Task, after: Task): Happening[] {
  const kinds: [keyof Task, HistoryKind][] = [
    ['sprintId', 'task_moved'],
    ['title', 'task_renamed'],
    ['points', 'task_estimated'],
    ['assigneeId', 'task_assigned'],
    ['blockedReason', after.blockedReason ? 'task_blocked' : 'task_unblocked'],
    ['status', statusKind(before, after)],
  ];
  return kinds
    .filter(([field]) => before[field] !== after[field])
    .map(([field, kind]) => ({
      ...taskHappening(after, kind),
      before: before[field]?.toString() ?? null,
      after: after[field]?.toString() ?? null,
    }));
}
