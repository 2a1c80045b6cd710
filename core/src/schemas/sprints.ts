import * as z from 'zod';
import { limits } from '../rules/limits';
import {
  amount,
  currency,
  day,
  id,
  instant,
  requiredText,
  stamped,
  timeZone,
  weekdays,
  wholeNumber,
} from './fields';

export const sprintSchema = z.object({
  ...stamped,
  projectId: id,
  name: requiredText(limits.name, 'Enter a name'),
  startDate: day,
  endDate: day,
  committedPoints: wholeNumber(0, limits.sprintPoints),
  budgetTotal: amount,
  currency,
  state: z.enum(['planned', 'active', 'closed']),
  timeZone,
  workingDays: weekdays,
  daysOff: z.array(day).max(limits.sprintDays + 1, 'A sprint can’t have that many days off'),
  startedAt: instant.nullable(),
  closedAt: instant.nullable(),
});
export type Sprint = z.infer<typeof sprintSchema>;

export const sprintPlanSchema = sprintSchema.pick({
  name: true,
  startDate: true,
  endDate: true,
  committedPoints: true,
  budgetTotal: true,
  currency: true,
  daysOff: true,
});
export type SprintPlan = z.infer<typeof sprintPlanSchema>;

export const newSprintRequest = sprintPlanSchema.extend({
  id: id.optional(),
  projectId: id,
  daysOff: sprintSchema.shape.daysOff.default([]),
});

export const sprintChangesSchema = sprintPlanSchema.partial();
export type SprintChanges = z.infer<typeof sprintChangesSchema>;

export const sprintSummarySchema = sprintSchema.extend({
  /** How a closed sprint ended. */
  outcome: z
    .object({ total: z.number(), remaining: z.number(), progressPct: z.number().nullable() })
    .nullable(),
});
export type SprintSummary = z.infer<typeof sprintSummarySchema>;

export const sprintStateFilter = z.enum(
  ['planned', 'active', 'closed', 'open'],
  'Choose planned, active, closed or open',
);
