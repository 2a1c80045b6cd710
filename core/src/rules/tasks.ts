import type { Task, TaskChanges } from '../schemas/tasks';
import type { Moment } from './dates';

/** The fields that `changes` sets on a task. Finishing dates it, reopening clears the date, done → done keeps it. */
export function taskTransition(
  task: Pick<Task, 'status'>,
  changes: TaskChanges,
  moment: Moment,
): Partial<Task> {
  if (!changes.status || (changes.status === 'done' && task.status === 'done')) return changes;
  return changes.status === 'done'
    ? { ...changes, doneAt: moment.at, doneOn: moment.day, blockedReason: null }
    : { ...changes, doneAt: null, doneOn: null };
}

/** The short key that people say aloud, such as `APP-12`. A task that is still unsent has number 0 and no key. */
export function taskKey(projectKey: string, task: Pick<Task, 'number'>): string | null {
  return task.number > 0 ? `${projectKey}-${task.number}` : null;
}

export function sumPoints(tasks: readonly Pick<Task, 'points'>[]): number {
  return tasks.reduce((sum, task) => sum + task.points, 0);
}

export function latestDoneFirst(a: Task, b: Task): number {
  return Date.parse(b.doneAt ?? b.createdAt) - Date.parse(a.doneAt ?? a.createdAt) || b.seq - a.seq;
}
