import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, instant, requiredText, stamped } from './fields';
import { sprintSchema } from './sprints';

export const projectSchema = z.object({
  ...stamped,
  teamId: id,
  name: requiredText(limits.name, 'Enter a name'),
  key: z
    .string('Enter a key')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2,5}$/, 'Use 2 to 5 letters, such as APP'),
  archived: z.boolean(),
  archivedAt: instant.nullable(),
  lastTaskNumber: z.number(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectSummarySchema = projectSchema.extend({
  activeSprint: sprintSchema.nullable(),
  openBugCount: z.number(),
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export const newProjectRequest = projectSchema.pick({ name: true, key: true }).extend({ id: id.optional() });
