import * as z from 'zod';
import { buildSchema } from './builds';
import { changeRequestSchema } from './changeRequests';
import { id, instant } from './fields';

const waiting = z.object({ id, projectId: id, title: z.string(), waitingSince: instant });

/** A build or change request that waits for the caller. `id` is that item's, and its row rides along so that it can be settled offline. */
export const reviewItemSchema = z.discriminatedUnion('type', [
  waiting.extend({ type: z.literal('build'), build: buildSchema }),
  waiting.extend({ type: z.literal('change_request'), changeRequest: changeRequestSchema }),
]);
export type ReviewItem = z.infer<typeof reviewItemSchema>;
