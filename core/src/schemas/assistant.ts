import * as z from 'zod';
import { intents } from '../rules/questions';
import { limits } from '../rules/limits';
import { id, itemType, requiredText } from './fields';

export const questionRequest = z.object({ text: requiredText(limits.note, 'Ask a question') });

export const answerSchema = z.object({
  intent: z.enum(intents).nullable(),
  text: z.string(),
  items: z.array(
    z.object({
      type: itemType,
      id,
      sprintId: id.nullable().optional(),
      title: z.string(),
      detail: z.string(),
      severity: z.string().optional(),
    }),
  ),
});
export type AssistantAnswer = z.infer<typeof answerSchema>;
export type AnswerItem = AssistantAnswer['items'][number];
