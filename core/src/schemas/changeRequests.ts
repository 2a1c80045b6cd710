import * as z from 'zod';
import { limits } from '../rules/limits';
import { day, id, instant, optionalText, requiredText, stamped, wholeNumber } from './fields';

export const changeRequestSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  description: optionalText(limits.description),
  pointsDelta: wholeNumber(-limits.sprintPoints, limits.sprintPoints),
  state: z.enum(['draft', 'proposed', 'approved', 'rejected']),
  proposerId: id,
  reviewerId: id.nullable(),
  proposedAt: instant.nullable(),
  decidedBy: id.nullable(),
  decidedAt: instant.nullable(),
  /** The day of `decidedAt` in the sprint's zone. */
  decidedOn: day.nullable(),
  /** The sprint that was active when it was approved. */
  sprintId: id.nullable(),
  releaseId: id.nullable(),
  taskId: id.nullable(),
  revision: z.number(),
});
export type ChangeRequest = z.infer<typeof changeRequestSchema>;

export const changeRequestCommentSchema = z.object({
  ...stamped,
  projectId: id,
  changeRequestId: id,
  authorId: id,
  body: requiredText(limits.comment, 'Write a comment'),
});
export type ChangeRequestComment = z.infer<typeof changeRequestCommentSchema>;
