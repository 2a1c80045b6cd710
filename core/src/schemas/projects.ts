import * as z from 'zod';
import { limits } from '../rules/limits';
import { workflowSections } from '../rules/projects';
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

export const projectChangesSchema = projectSchema.pick({ name: true, key: true }).partial();

/** `waiting` counts what needs the caller. */
const sectionCountsSchema = z.object({ total: z.number(), open: z.number(), waiting: z.number() });
export type SectionCounts = z.infer<typeof sectionCountsSchema>;

export const workflowSchema = z.record(z.enum(workflowSections), sectionCountsSchema);
export type Workflow = z.infer<typeof workflowSchema>;
