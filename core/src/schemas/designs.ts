import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, requiredText, stamped } from './fields';

export const designItemSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  imageUrl: z.string(),
  imageWidth: z.number(),
  imageHeight: z.number(),
  specDocId: id.nullable(),
  releaseId: id.nullable(),
  createdBy: id,
});
export type DesignItem = z.infer<typeof designItemSchema>;

const OFF_IMAGE = 'Place the pin on the image';
const fraction = z.number(OFF_IMAGE).min(0, OFF_IMAGE).max(1, OFF_IMAGE);

export const designCommentSchema = z.object({
  ...stamped,
  projectId: id,
  designItemId: id,
  authorId: id,
  x: fraction,
  y: fraction,
  body: requiredText(limits.comment, 'Write a comment'),
  resolved: z.boolean(),
});
export type DesignComment = z.infer<typeof designCommentSchema>;

/** It has no project until a design item uses it. */
export const storedImageSchema = z.object({
  ...stamped,
  projectId: id.nullable(),
  contentType: z.string(),
  width: z.number(),
  height: z.number(),
  bytes: z.custom<Uint8Array>(),
});
