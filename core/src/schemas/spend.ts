import * as z from 'zod';
import { limits } from '../rules/limits';
import { amount, currency, day, id, optionalText, stamped } from './fields';

export const spendEntrySchema = z.object({
  ...stamped,
  projectId: id,
  sprintId: id,
  amount: amount.regex(/[1-9]/, 'Enter an amount above zero'),
  note: optionalText(limits.note),
  date: day,
  createdBy: id,
});
export type SpendEntry = z.infer<typeof spendEntrySchema>;

export const spendChangesSchema = spendEntrySchema.pick({ amount: true, note: true, date: true }).partial();
export type SpendChanges = z.infer<typeof spendChangesSchema>;

/** Without a date, it is the day in the sprint's zone on which the entry was made. */
export const newSpendRequest = spendEntrySchema.pick({ sprintId: true, amount: true }).extend({
  id: id.optional(),
  note: spendEntrySchema.shape.note.default(''),
  date: day.optional(),
  /** What the amount was typed in, in case the sprint's currency has changed since. */
  currency: currency.optional(),
});
