import type { Task, TaskStatus } from '../schemas/tasks';
import { searchable } from './searchable';
import { latestDoneFirst, taskKey } from './tasks';

export const taskStatuses: readonly TaskStatus[] = ['todo', 'doing', 'done'];

/** Where one tap takes a task. A done one is reopened as doing. */
export const nextStatus: Record<TaskStatus, TaskStatus> = { todo: 'doing', doing: 'done', done: 'doing' };

export interface BoardFilter {
  projectKey: string;
  search: string;
  /** Only this person's tasks. */
  assigneeId?: string;
}

/** Every word must be in the title or the key, in any case and order. `app 12` and `#12` find APP-12 too. */
function searchTest({ projectKey, search }: BoardFilter): (task: Task) => boolean {
  const query = searchable(search).trim();
  if (!query) return () => true;
  const [, number] = new RegExp(`^(?:${projectKey}[\\s-]*|#)(\\d+)$`, 'i').exec(query) ?? [];
  const words = query.split(/\s+/);
  return (task) => {
    if (number) return task.number === Number(number) || searchable(task.title).includes(query);
    const text = searchable(task.title);
    const key = taskKey(projectKey, task)?.toLowerCase();
    return words.every((word) => text.includes(word) || word === key || word === String(task.number));
  };
}

/** Open tasks keep the order they were added in, and the latest done comes first. */
export function boardColumns(tasks: readonly Task[], filter: BoardFilter): Record<TaskStatus, Task[]> {
  const matches = searchTest(filter);
  const columns: Record<TaskStatus, Task[]> = { todo: [], doing: [], done: [] };
  for (const task of tasks) {
    if ((!filter.assigneeId || task.assigneeId === filter.assigneeId) && matches(task))
      columns[task.status].push(task);
  }
  columns.done.sort(latestDoneFirst);
  return columns;
}

/** The estimates offered as one tap. Any whole number up to the limit can be typed. */
export const usualEstimates: readonly number[] = [1, 2, 3, 5, 8, 13];
