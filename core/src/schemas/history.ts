import * as z from 'zod';
import { day, id, itemType, stamped } from './fields';
import { pageRequest } from './pages';

const historyKind = z.enum([
  'task_created',
  'task_started',
  'task_stopped',
  'task_done',
  'task_reopened',
  'task_estimated',
  'task_assigned',
  'task_renamed',
  'task_moved',
  'task_blocked',
  'task_unblocked',
  'task_deleted',
  'spend_added',
  'spend_changed',
  'spend_deleted',
  'scope_approved',
  'scope_rejected',
  'sprint_started',
  'sprint_closed',
  'release_state',
  'release_moved',
  'event_scheduled',
  'event_moved',
  'event_cancelled',
]);
export type HistoryKind = z.infer<typeof historyKind>;

/** One change to one item. A task's history, a day's detail and the digest are all read from these. */
export const historyEntrySchema = z.object({
  ...stamped,
  projectId: id,
  sprintId: id.nullable(),
  actorId: id,
  kind: historyKind,
  refType: itemType,
  refId: id,
  title: z.string(),
  /** The changed field's old and new value, as the API writes it. An amount is followed by its currency. */
  before: z.string().nullable(),
  after: z.string().nullable(),
  /** The task's points, or the request's change in scope. */
  points: z.number().nullable(),
  day,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyRequest = pageRequest
  .extend({
    refId: id.optional(),
    sprintId: id.optional(),
    day: day.optional(),
    kinds: z
      .string()
      .max(1_000)
      .transform((list) => list.split(','))
      .pipe(z.array(z.enum(historyKind.options, 'Name kinds such as task_done,task_reopened')))
      .optional(),
  })
  .refine(({ refId, sprintId }) => refId || sprintId, { error: 'Name an item or a sprint', path: ['refId'] });

/** How far a member has read the digest. Its id is the member's. */
export const digestMarkSchema = z.object({ ...stamped, throughSeq: z.number() });
export type DigestMark = z.infer<typeof digestMarkSchema>;

export const dismissDigestRequest = z.object({ throughSeq: z.int('Send the digest’s throughSeq').min(0) });

export const digestSchema = z.object({
  /** Newest first. */
  items: z.array(historyEntrySchema),
  /** Whether older news was left out to keep it short. */
  hasMore: z.boolean(),
  /** What to send to dismiss all of this and nothing newer. */
  throughSeq: z.number(),
});
export type Digest = z.infer<typeof digestSchema>;
