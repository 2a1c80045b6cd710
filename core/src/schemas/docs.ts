import * as z from 'zod';
import { decisionStatuses, docKinds } from '../rules/docs';
import { limits } from '../rules/limits';
import { day, id, instant, requiredText, stamped, verbatimText } from './fields';

export const docSchema = z.object({
  ...stamped,
  projectId: id,
  kind: z.enum(docKinds, 'Choose spec, note or decision'),
  title: requiredText(limits.title, 'Enter a title'),
  body: verbatimText(limits.docBody),
  decisionStatus: z.enum(decisionStatuses, 'Choose a status').nullable(),
  decidedAt: day.nullable(),
  releaseId: id.nullable(),
  /** Rises when the body changes, and only then. */
  revision: z.number(),
  /** Who, on which device, made every change to the body after revision `writerSince`. */
  writer: z.string(),
  writerSince: z.number(),
  /** The doc that this is a conflicted copy of. */
  conflictOfId: id.nullable(),
  createdBy: id,
  updatedAt: instant,
  updatedBy: id,
});
export type Doc = z.infer<typeof docSchema>;

export const docSummarySchema = docSchema.omit({ body: true, writer: true, writerSince: true });
export type DocSummary = z.infer<typeof docSummarySchema>;

export const docViewSchema = docSchema.extend({ conflictedCopies: z.array(docSummarySchema) });
export type DocView = z.infer<typeof docViewSchema>;

/** When the save conflicted, the body is the server's and `conflictedCopyId` names the doc that holds the other. */
export const savedDocSchema = docSchema.extend({ conflictedCopyId: id.nullable() });
export type SavedDoc = z.infer<typeof savedDocSchema>;

export const docFieldsSchema = docSchema.pick({
  kind: true,
  title: true,
  body: true,
  decisionStatus: true,
  decidedAt: true,
  releaseId: true,
});
export type DocFields = z.infer<typeof docFieldsSchema>;

export const newDocRequest = docFieldsSchema.partial({ decisionStatus: true, decidedAt: true }).extend({
  id: id.optional(),
  projectId: id,
  body: docSchema.shape.body.default(''),
  releaseId: id.nullable().default(null),
});

const NAME_REVISION = 'Name the revision that this text was based on';

export const docSaveRequest = docFieldsSchema
  .partial()
  .extend({
    id,
    baseRevision: z.int(NAME_REVISION).min(0, NAME_REVISION).optional(),
    /** Tells one person's devices apart, so that what they write on two at once is both kept. */
    deviceId: id.optional(),
  })
  .refine((save) => save.body === undefined || save.baseRevision !== undefined, {
    error: NAME_REVISION,
    path: ['baseRevision'],
  });
export type DocSave = z.infer<typeof docSaveRequest>;
