import * as z from 'zod';
import { bugSeverities, bugStatuses } from '../rules/bugs';
import { limits } from '../rules/limits';
import { id, instant, optionalText, requiredText, stamped, wholeNumber } from './fields';

export const bugSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  severity: z.enum(bugSeverities, 'Choose a severity'),
  steps: optionalText(limits.description),
  status: z.enum(bugStatuses, 'Choose a status'),
  reporterId: id,
  assigneeId: id.nullable(),
  sourceRunId: id.nullable(),
  releaseId: id.nullable(),
});
export type Bug = z.infer<typeof bugSchema>;

export const bugFieldsSchema = bugSchema.pick({
  title: true,
  severity: true,
  steps: true,
  status: true,
  assigneeId: true,
  releaseId: true,
});
export type BugFields = z.infer<typeof bugFieldsSchema>;

export const newBugRequest = bugSchema.pick({ projectId: true, title: true, severity: true }).extend({
  id: id.optional(),
  steps: bugSchema.shape.steps.default(''),
  status: bugSchema.shape.status.default('open'),
  assigneeId: id.nullable().default(null),
  sourceRunId: id.nullable().default(null),
  releaseId: id.nullable().default(null),
});

export const testCaseSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  steps: z
    .array(requiredText(limits.note, 'Describe this step'), 'Add at least one step')
    .min(1, 'Add at least one step')
    .max(limits.testSteps, `Use ${limits.testSteps} steps or fewer`),
  createdBy: id,
});
export type TestCase = z.infer<typeof testCaseSchema>;

export const testCaseFieldsSchema = testCaseSchema.pick({ title: true, steps: true });
export type TestCaseFields = z.infer<typeof testCaseFieldsSchema>;

const stepResult = z.enum(['pass', 'fail', 'skip'], 'Choose pass, fail or skip');
export type StepResult = z.infer<typeof stepResult>;

export const testRunSchema = z.object({
  ...stamped,
  projectId: id,
  testCaseId: id,
  runnerId: id,
  /** The case's title and steps when the run began, so that editing the case leaves old runs readable. */
  ...testCaseFieldsSchema.shape,
  results: z.array(stepResult),
  finishedAt: instant.nullable(),
});
export type TestRun = z.infer<typeof testRunSchema>;

export const newTestRunRequest = z.object({
  id: id.optional(),
  testCaseId: id,
  /** The steps that the runner saw, for a run that began offline while the case was being edited. */
  steps: testCaseSchema.shape.steps.optional(),
});

/** Steps count from 1. */
export const stepResultRequest = z.object({ id, step: wholeNumber(1, limits.testSteps), result: stepResult });
