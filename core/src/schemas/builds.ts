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
  /** On a failed build: the newest build of its platform and version, when that is a later one. */
  supersededById: id.nullable(),
  /** A deleted build stays, because its number stays used. */
  deletedAt: instant.nullable(),
});
export type Build = z.infer<typeof buildSchema>;

/** The builds whose numbers must rise. */
export const buildSeriesSchema = buildSchema.pick({ projectId: true, platform: true, version: true });
export type BuildSeries = z.infer<typeof buildSeriesSchema>;

export const newBuildRequest = buildSeriesSchema.extend({
  id: id.optional(),
  buildNumber: buildSchema.shape.buildNumber,
  signed: buildSchema.shape.signed.default(false),
  artifactNote: buildSchema.shape.artifactNote.default(''),
  /** Hands the build over in the same step. */
  reviewerId: id.nullable().default(null),
});
export type NewBuild = z.infer<typeof newBuildRequest>;

export const buildResultRequest = z.object({
  id,
  result: z.enum(['passed', 'failed'], 'Choose passed or failed'),
  note: optionalText(limits.comment).nullish(),
});
export type BuildResult = z.infer<typeof buildResultRequest>;
