import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, instant, optionalText, requiredText, stamped, wholeNumber } from './fields';

export const buildSchema = z.object({
  ...stamped,
  projectId: id,
  platform: z.enum(['ios', 'api'], 'Choose iOS or API'),
  version: requiredText(limits.version, 'Enter a version'),
  /** The version in the form that equal versions share. */
  versionKey: z.string(),
  buildNumber: wholeNumber(0, 999_999_999_999_999),
  signed: z.boolean('Say whether it is signed'),
  artifactNote: optionalText(limits.comment),
  status: z.enum(['uploaded', 'in_review', 'passed', 'failed']),
  createdBy: id,
  reviewerId: id.nullable(),
  handedAt: instant.nullable(),
  reviewNote: optionalText(limits.comment).nullable(),
  reviewedAt: instant.nullable(),
  /** A deleted build stays, because its number stays used. */
  deletedAt: instant.nullable(),
});
export type Build = z.infer<typeof buildSchema>;
