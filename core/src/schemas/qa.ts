import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, instant, optionalText, requiredText, stamped } from './fields';

export const bugSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  severity: z.enum(['low', 'medium', 'high', 'critical'], 'Choose a severity'),
  steps: optionalText(limits.description),
  status: z.enum(['open', 'in_progress', 'fixed', 'closed'], 'Choose a status'),
  reporterId: id,
  assigneeId: id.nullable(),
  sourceRunId: id.nullable(),
  releaseId: id.nullable(),
});
export type Bug = z.infer<typeof bugSchema>;

export const testCaseSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  steps: z
    .array(requiredText(limits.note, 'Describe this step'))
    .min(1, 'Add at least one step')
    .max(limits.testSteps, `Use ${limits.testSteps} steps or fewer`),
  createdBy: id,
});
export type TestCase = z.infer<typeof testCaseSchema>;

export const testRunSchema = z.object({
  ...stamped,
  projectId: id,
  testCaseId: id,
  runnerId: id,
  /** The case's steps when the run began, so that editing the case leaves old runs readable. */
  steps: z.array(z.string()),
  results: z.array(z.enum(['pass', 'fail', 'skip'], 'Choose pass, fail or skip')),
  finishedAt: instant.nullable(),
});
export type TestRun = z.infer<typeof testRunSchema>;
