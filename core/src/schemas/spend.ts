import * as z from 'zod';
import { limits } from '../rules/limits';
import { amount, day, id, optionalText, stamped } from './fields';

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
