import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, instant, requiredText, stamped } from './fields';

export const linkType = z.enum(
  ['task', 'bug', 'change_request', 'build', 'release', 'doc', 'design', 'test_case'],
  'A message can’t link that kind of item',
);
export type LinkType = z.infer<typeof linkType>;

export const threadMessageSchema = z.object({
  ...stamped,
  projectId: id,
  authorId: id,
  body: requiredText(limits.message, 'Write a message'),
  linkType: linkType.nullable(),
  linkId: id.nullable(),
  /** The item's name when the message was sent. */
  linkTitle: z.string().nullable(),
  sentAt: instant,
});
export type ThreadMessage = z.infer<typeof threadMessageSchema>;

export const newMessageRequest = threadMessageSchema
  .pick({ projectId: true, body: true })
  .extend({
    id: id.optional(),
    linkType: linkType.nullable().default(null),
    linkId: id.nullable().default(null),
  })
  .refine((message) => !message.linkType === !message.linkId, {
    path: ['linkId'],
    error: 'A link needs both its type and its id',
  });

/** A project's thread. Its id is the project's. */
export const threadSchema = z.object({ id, name: z.string(), lastMessage: threadMessageSchema.nullable() });

export const linkTargetSchema = z.object({ id, title: z.string() });
export type LinkTarget = z.infer<typeof linkTargetSchema>;
