import * as z from 'zod';
import { id, instant } from './fields';

/** A build or change request that waits for the caller. `id` is that item's. */
export const reviewItemSchema = z.object({
  id,
  type: z.enum(['build', 'change_request']),
  projectId: id,
  title: z.string(),
  waitingSince: instant,
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;
