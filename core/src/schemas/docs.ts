import * as z from 'zod';
import { limits } from '../rules/limits';
import { day, id, instant, requiredText, stamped, verbatimText } from './fields';

export const docSchema = z.object({
  ...stamped,
  projectId: id,
  kind: z.enum(['spec', 'note', 'decision'], 'Choose spec, note or decision'),
  title: requiredText(limits.title, 'Enter a title'),
  body: verbatimText(limits.docBody),
  decisionStatus: z.enum(['proposed', 'accepted', 'superseded'], 'Choose a status').nullable(),
  decidedAt: day.nullable(),
  releaseId: id.nullable(),
  revision: z.number(),
  /** The doc that this is a conflicted copy of. */
  conflictOfId: id.nullable(),
  createdBy: id,
  updatedAt: instant,
  updatedBy: id,
});
export type Doc = z.infer<typeof docSchema>;
