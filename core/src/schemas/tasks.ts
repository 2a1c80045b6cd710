import * as z from 'zod';
import { limits } from '../rules/limits';
import { day, id, instant, requiredText, stamped, wholeNumber } from './fields';

export const taskStatus = z.enum(['todo', 'doing', 'done'], 'Choose to do, doing or done');
export type TaskStatus = z.infer<typeof taskStatus>;

export const taskSchema = z.object({
  ...stamped,
  projectId: id,
  sprintId: id,
  number: z.number(),
  title: requiredText(limits.title, 'Enter a title'),
  points: wholeNumber(0, limits.taskPoints),
  assigneeId: id.nullable(),
  status: taskStatus,
  doneAt: instant.nullable(),
  /** The day of `doneAt` in the sprint's zone. */
  doneOn: day.nullable(),
  blockedReason: requiredText(limits.note, 'Say what blocks it').nullable(),
  releaseId: id.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskChangesSchema = taskSchema
  .pick({
    sprintId: true,
    title: true,
    points: true,
    assigneeId: true,
    status: true,
    blockedReason: true,
    releaseId: true,
  })
  .partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

export const newTaskRequest = taskSchema.pick({ sprintId: true, title: true, points: true }).extend({
  id: id.optional(),
  assigneeId: id.nullable().default(null),
  status: taskStatus.default('todo'),
  releaseId: id.nullable().default(null),
});
export type NewTask = z.infer<typeof newTaskRequest>;
