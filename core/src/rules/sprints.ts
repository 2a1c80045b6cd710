import type { Sprint } from '../schemas/sprints';
import type { SprintSnapshot } from '../schemas/sprintView';
import type { Task } from '../schemas/tasks';
import { daysBetween, type Day } from './dates';
import { limits } from './limits';

/** Why these dates can't be a sprint's, or null when they can. */
export function sprintLengthProblem({
  startDate,
  endDate,
}: Pick<Sprint, 'startDate' | 'endDate'>): string | null {
  const length = daysBetween(startDate, endDate);
  if (length < 1) return 'The end must come after the start';
  return length > limits.sprintDays ? `A sprint lasts up to ${limits.sprintDays} days` : null;
}

/** Each day once and in order, without those that the sprint's dates no longer cover. */
export function daysOffWithin({
  startDate,
  endDate,
  daysOff,
}: Pick<Sprint, 'startDate' | 'endDate' | 'daysOff'>): Day[] {
  return [...new Set(daysOff)].filter((day) => day >= startDate && day <= endDate).sort();
}

export function latestStartFirst(a: Sprint, b: Sprint): number {
  return daysBetween(a.startDate, b.startDate) || b.seq - a.seq;
}

/** Closing locks the tasks that were done by then. */
export function isLockedBy(snapshot: Pick<SprintSnapshot, 'done'> | null, task: Pick<Task, 'id'>): boolean {
  return snapshot?.done.some(({ id }) => id === task.id) ?? false;
}

/** What became of the unfinished tasks that are still in a closed sprint. */
export function tasksLeftBehind(
  snapshot: Pick<SprintSnapshot, 'done'>,
  tasks: readonly Task[],
): { open: Task[]; reportedLate: Task[] } {
  const locked = new Set(snapshot.done.map(({ id }) => id));
  return {
    open: tasks.filter(({ status }) => status !== 'done'),
    reportedLate: tasks.filter(({ id, status }) => status === 'done' && !locked.has(id)),
  };
}

export function sprintStatesOf(filter?: Sprint['state'] | 'open'): Sprint['state'][] {
  if (!filter) return ['planned', 'active', 'closed'];
  return filter === 'open' ? ['planned', 'active'] : [filter];
}
