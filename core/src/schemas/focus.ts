import * as z from 'zod';
import { limits } from '../rules/limits';
import { day, id, requiredText, stamped } from './fields';

export const focusItemSchema = z.object({
  ...stamped,
  userId: id,
  date: day,
  refType: z.enum(['task', 'bug', 'free'], 'Choose task, bug or free'),
  refId: id.nullable(),
  text: requiredText(limits.title, 'Write what you’ll focus on'),
  order: z.number(),
  done: z.boolean(),
});
export type FocusItem = z.infer<typeof focusItemSchema>;
