import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, instant, itemType, requiredText, stamped } from './fields';

export const threadMessageSchema = z.object({
  ...stamped,
  projectId: id,
  authorId: id,
  body: requiredText(limits.message, 'Write a message'),
  linkType: itemType.nullable(),
  linkId: id.nullable(),
  linkTitle: z.string().nullable(),
  sentAt: instant,
});
export type ThreadMessage = z.infer<typeof threadMessageSchema>;
