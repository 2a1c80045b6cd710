import { updated, type RowChange } from '@cockpit/core/offline/rowChanges';
import { taskTransition } from '@cockpit/core/rules/tasks';
import type { Task, TaskChanges } from '@cockpit/core/schemas/tasks';
import { currentMoment } from '@/store/clock';

/** What `changes` does to a task, for the screens to show until the server has it. */
export function taskChange(task: Task, changes: TaskChanges, sprintTimeZone: string): RowChange {
  return updated('tasks', task, taskTransition(task, changes, currentMoment(sprintTimeZone)));
}
