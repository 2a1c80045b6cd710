import * as z from 'zod';
import { limits } from '../rules/limits';
import { day, id, instant, requiredText, stamped, verbatimText } from './fields';

export const releaseSchema = z.object({
  ...stamped,
  projectId: id,
  version: requiredText(limits.version, 'Enter a version'),
  /** The version in the form that equal versions share. */
  versionKey: z.string(),
  state: z.enum(['planned', 'in_review', 'shipped'], 'Choose planned, in review or shipped'),
  targetDate: day,
  /** The date that it was first planned for, which shows a slip. */
  firstTargetDate: day,
  shippedAt: instant.nullable(),
  notes: verbatimText(limits.docBody).nullable(),
});
export type Release = z.infer<typeof releaseSchema>;
