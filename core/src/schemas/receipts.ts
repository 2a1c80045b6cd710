import * as z from 'zod';
import { id, instant } from './fields';

/** The first success of a write that brought an idempotency key. */
export const receiptSchema = z.object({
  id: z.string(),
  userId: id,
  ownerTeamId: id.nullable(),
  fingerprint: z.string(),
  status: z.number(),
  body: z.string(),
  createdAt: instant,
});
