import * as z from 'zod';
import { IMAGE_PATH } from '../rules/designs';
import { limits } from '../rules/limits';
import { byId, id, requiredText, stamped } from './fields';

const UPLOAD_FIRST = 'Upload the image first, and send the imageUrl that it gets';

export const designItemSchema = z.object({
  ...stamped,
  projectId: id,
  title: requiredText(limits.title, 'Enter a title'),
  imageUrl: z.string(UPLOAD_FIRST).regex(new RegExp(`^${IMAGE_PATH}[0-9a-f-]{36}$`), UPLOAD_FIRST),
  imageWidth: z.number(),
  imageHeight: z.number(),
  specDocId: id.nullable(),
  releaseId: id.nullable(),
  createdBy: id,
});
export type DesignItem = z.infer<typeof designItemSchema>;

export const designFieldsSchema = designItemSchema.pick({ title: true, specDocId: true, releaseId: true });
export type DesignFields = z.infer<typeof designFieldsSchema>;

export const newDesignRequest = designItemSchema
  .pick({ projectId: true, title: true, imageUrl: true })
  .extend({
    id: id.optional(),
    specDocId: id.nullable().default(null),
    releaseId: id.nullable().default(null),
  });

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
  resolved: z.boolean('Use true or false'),
});
export type DesignComment = z.infer<typeof designCommentSchema>;

export const newPinRequest = designCommentSchema
  .pick({ designItemId: true, x: true, y: true, body: true })
  .extend({ id: id.optional() });

export const designViewSchema = designItemSchema.extend({ pins: z.array(designCommentSchema) });
export type DesignView = z.infer<typeof designViewSchema>;

/** It has no project until a design item uses it. */
export const storedImageSchema = z.object({
  ...stamped,
  projectId: id.nullable(),
  contentType: z.string(),
  width: z.number(),
  height: z.number(),
  bytes: z.custom<Uint8Array>(),
});

export const pictureSchema = storedImageSchema.pick({
  contentType: true,
  width: true,
  height: true,
  bytes: true,
});
export type Picture = z.infer<typeof pictureSchema>;

export const imageRequest = byId.extend({
  size: z.enum(['full', 'small'], 'Use full or small').default('full'),
});

export const uploadedImageSchema = z.object({ imageUrl: z.string(), width: z.number(), height: z.number() });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
