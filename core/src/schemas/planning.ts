import * as z from 'zod';
import { changeRequestSchema } from './changeRequests';
import { id } from './fields';
import { sprintSchema } from './sprints';
import { taskSchema } from './tasks';

const velocitySchema = z.object({
  sprintId: id,
  name: z.string(),
  donePoints: z.number(),
  workingDayCount: z.number(),
});
export type Velocity = z.infer<typeof velocitySchema>;

export const planningSchema = z.object({
  /** The last closed sprints, newest first. */
  velocity: z.array(velocitySchema),
  /** The sprint that starts last, which a new one follows. */
  latestSprint: sprintSchema.nullable(),
  /** Approved since the last start while no sprint was active. */
  uncountedRequests: z.array(changeRequestSchema),
  /** Unfinished tasks that stayed in closed sprints, newest first. */
  leftovers: z.array(taskSchema),
});
export type Planning = z.infer<typeof planningSchema>;

const personLoadSchema = z.object({
  assigneeId: id.nullable(),
  taskCount: z.number(),
  points: z.number(),
  donePoints: z.number(),
});
export type PersonLoad = z.infer<typeof personLoadSchema>;

export const teamWorkSchema = z.object({
  /** Over the active sprints. */
  loads: z.array(personLoadSchema),
  /** Being done or blocked, in the active sprints. */
  current: z.array(taskSchema),
  /** Done in the last week, newest first. */
  finished: z.array(taskSchema),
});
export type TeamWork = z.infer<typeof teamWorkSchema>;
