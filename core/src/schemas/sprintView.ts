import * as z from 'zod';
import { changeRequestSchema } from './changeRequests';
import { sprintEventSchema } from './events';
import { day, id, stamped } from './fields';
import { spendEntrySchema } from './spend';
import { sprintSchema } from './sprints';
import { taskSchema } from './tasks';

const burndownSchema = z.object({
  total: z.number(),
  remaining: z.number(),
  progressPct: z.number().nullable(),
  days: z.array(
    z.object({ date: day, ideal: z.number(), remaining: z.number().nullable(), total: z.number() }),
  ),
});
export type Burndown = z.infer<typeof burndownSchema>;

const budgetSchema = z.object({
  spent: z.string(),
  total: z.string(),
  pct: z.number(),
  level: z.enum(['normal', 'warning', 'alert']),
});
export type Budget = z.infer<typeof budgetSchema>;

const snapshotTasks = z.array(
  taskSchema.pick({ id: true, number: true, title: true, points: true, assigneeId: true, doneOn: true }),
);

/** A sprint as it closed. Its id is the sprint's, and it never changes. */
export const sprintSnapshotSchema = z.object({
  ...stamped,
  projectId: id,
  sprintId: id,
  burndown: burndownSchema,
  done: snapshotTasks,
  unfinished: snapshotTasks,
  carriedToSprintId: id.nullable(),
});
export type SprintSnapshot = z.infer<typeof sprintSnapshotSchema>;

export const sprintViewSchema = z.object({
  sprint: sprintSchema,
  tasks: z.array(taskSchema),
  spend: z.array(spendEntrySchema),
  events: z.array(sprintEventSchema),
  changeRequests: z.array(changeRequestSchema),
  snapshot: sprintSnapshotSchema.nullable(),
  /** The date in the sprint's zone that the figures were worked out for. */
  today: day,
  burndown: burndownSchema,
  budget: budgetSchema.nullable(),
});
export type SprintView = z.infer<typeof sprintViewSchema>;
