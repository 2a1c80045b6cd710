import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, instant, requiredText, stamped, wholeNumber } from './fields';

export const sprintEventSchema = z.object({
  ...stamped,
  projectId: id,
  sprintId: id,
  kind: z.enum(['review', 'demo'], 'Choose review or demo'),
  title: requiredText(limits.title, 'Enter a title'),
  startsAt: instant,
  durationMin: wholeNumber(1, 1_440),
  endsAt: instant,
  /** Rises with each edit, as a calendar file's SEQUENCE must. */
  revision: z.number(),
  /** A cancelled event stays, so that devices can be told to take it out of their calendars. */
  cancelledAt: instant.nullable(),
});
export type SprintEvent = z.infer<typeof sprintEventSchema>;

export const agendaEventSchema = sprintEventSchema.extend({ sprintName: z.string() });
export type AgendaEvent = z.infer<typeof agendaEventSchema>;

export const eventPlanSchema = sprintEventSchema.pick({
  kind: true,
  title: true,
  startsAt: true,
  durationMin: true,
});
export type EventPlan = z.infer<typeof eventPlanSchema>;

export const newEventRequest = eventPlanSchema.extend({ id: id.optional(), sprintId: id });
