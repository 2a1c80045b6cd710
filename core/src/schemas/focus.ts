import * as z from 'zod';
import { limits } from '../rules/limits';
import { day, id, requiredText, stamped } from './fields';
import { taskSchema, taskStatus } from './tasks';

export const focusItemSchema = z.object({
  ...stamped,
  userId: id,
  date: day,
  refType: z.enum(['task', 'bug', 'free'], 'Choose task, bug or free'),
  refId: id.nullable(),
  text: requiredText(limits.title, 'Write what you’ll focus on'),
  order: z.number().min(0).max(Number.MAX_SAFE_INTEGER),
  done: z.boolean('Use true or false'),
});
export type FocusItem = z.infer<typeof focusItemSchema>;

export const focusListSchema = z.object({
  focus: z.array(focusItemSchema),
  waiting: z.array(focusItemSchema),
});
export type FocusList = z.infer<typeof focusListSchema>;

export const focusTextSchema = focusItemSchema.pick({ text: true });

export const newFocusItemRequest = focusItemSchema
  .pick({ date: true, refType: true, text: true })
  .extend({ id: id.optional(), refId: id.nullable().default(null) })
  .refine(({ refType, refId }) => (refType === 'free') === (refId === null), {
    path: ['refId'],
    error: 'A task or a bug needs its id, and free text takes none',
  });
export type NewFocusItem = z.infer<typeof newFocusItemRequest>;

export const focusChangesSchema = focusItemSchema
  .pick({ text: true, done: true })
  .extend({
    /** Leaves the linked task as it is. */
    itemOnly: z.boolean('Use true or false'),
    /** What unticking makes of the task, so that Undo puts it back as it was. */
    reopenAs: taskSchema.pick({ blockedReason: true }).extend({ status: taskStatus.exclude(['done']) }),
  })
  .partial();
export type FocusChanges = z.infer<typeof focusChangesSchema>;

function upToADayOf<Entry extends z.ZodType>(entry: Entry): z.ZodArray<Entry> {
  return z.array(entry, 'Send a list').max(limits.focusItems, `Send ${limits.focusItems} items or fewer`);
}

export const focusDayRequest = z.object({ date: day });
export const focusSelectionRequest = focusDayRequest.extend({ ids: upToADayOf(id) });

export const focusRestoreRequest = focusDayRequest.extend({
  /** The removed items, as they were. */
  items: upToADayOf(focusItemSchema.omit({ seq: true, createdAt: true, userId: true })),
  /** The waiting items that took their room, each with the place that it had. */
  backToWaiting: upToADayOf(focusItemSchema.pick({ id: true, date: true, order: true })).default([]),
});
export type FocusRestore = z.infer<typeof focusRestoreRequest>;
