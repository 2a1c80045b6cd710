import * as z from 'zod';
import { limits } from '../rules/limits';
import { day, id, instant, optionalText, requiredText, stamped, wholeNumber } from './fields';
import { taskSchema } from './tasks';

export const changeRequestState = z.enum(
  ['draft', 'proposed', 'approved', 'rejected'],
  'Choose draft, proposed, approved or rejected',
);
export type ChangeRequestState = z.infer<typeof changeRequestState>;

export const changeRequestSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  description: optionalText(limits.description),
  pointsDelta: wholeNumber(-limits.sprintPoints, limits.sprintPoints),
  state: changeRequestState,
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
  /** Rises with each change to the title, description or points. */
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

export const newChangeRequestRequest = changeRequestSchema
  .pick({ projectId: true, title: true, pointsDelta: true })
  .extend({
    id: id.optional(),
    description: changeRequestSchema.shape.description.default(''),
    reviewerId: id.nullable().default(null),
    releaseId: id.nullable().default(null),
  });

export const changeRequestChangesSchema = changeRequestSchema
  .pick({ title: true, description: true, pointsDelta: true, reviewerId: true, releaseId: true })
  .partial();
export type ChangeRequestChanges = z.infer<typeof changeRequestChangesSchema>;

export const decisionRequest = z.object({
  id,
  decision: z.enum(['approved', 'rejected'], 'Choose approved or rejected'),
  /** The revision that the Lead read. The decision fails if the text has changed since. */
  revision: wholeNumber(0, Number.MAX_SAFE_INTEGER).optional(),
  /** Becomes the discussion's last comment. */
  note: optionalText(limits.comment).optional(),
  /** A task to add to the active sprint along with an approval. Its title and points default to the request's. */
  task: taskSchema.pick({ id: true, title: true, points: true, assigneeId: true }).partial().optional(),
});
export type DecisionRequest = z.infer<typeof decisionRequest>;

export const newChangeRequestCommentRequest = changeRequestCommentSchema
  .pick({ changeRequestId: true, body: true })
  .extend({ id: id.optional() });
