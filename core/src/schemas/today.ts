import * as z from 'zod';
import { sprintEventSchema } from './events';
import { focusItemSchema } from './focus';
import { reviewItemSchema } from './reviews';
import { sprintViewSchema } from './sprintView';

export const todaySchema = z.object({
  focus: z.array(focusItemSchema),
  waiting: z.array(focusItemSchema),
  nextDemo: sprintEventSchema.nullable(),
  reviewQueue: z.array(reviewItemSchema),
  sprints: z.array(sprintViewSchema),
});
export type Today = z.infer<typeof todaySchema>;
