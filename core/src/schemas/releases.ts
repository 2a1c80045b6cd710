import * as z from 'zod';
import { limits } from '../rules/limits';
import { buildSchema } from './builds';
import { changeRequestSchema } from './changeRequests';
import { designItemSchema } from './designs';
import { docSchema } from './docs';
import { day, id, instant, requiredText, stamped, verbatimText } from './fields';
import { bugSchema } from './qa';
import { taskSchema } from './tasks';

export const releaseState = z.enum(
  ['planned', 'in_review', 'shipped'],
  'Choose planned, in review or shipped',
);
export type ReleaseState = z.infer<typeof releaseState>;

export const releaseSchema = z.object({
  ...stamped,
  projectId: id,
  version: requiredText(limits.version, 'Enter a version'),
  /** The version in the form that equal versions share. */
  versionKey: z.string(),
  state: releaseState,
  targetDate: day,
  /** The date that it was first planned for, which shows a slip. */
  firstTargetDate: day,
  shippedAt: instant.nullable(),
  /** The day of `shippedAt` in the team's zone. */
  shippedOn: day.nullable(),
  /** Null while the notes follow the draft. */
  notes: verbatimText(limits.docBody).nullable(),
  /** Sorts a project's releases into timeline order. */
  timelineRank: z.string(),
});
export type Release = z.infer<typeof releaseSchema>;

export const releasePlanSchema = releaseSchema.pick({ version: true, targetDate: true });
export type ReleasePlan = z.infer<typeof releasePlanSchema>;

export const newReleaseRequest = releasePlanSchema.extend({ id: id.optional(), projectId: id });

export const releaseChangesSchema = releaseSchema
  .pick({ version: true, targetDate: true, notes: true })
  .partial();
export type ReleaseChanges = z.infer<typeof releaseChangesSchema>;

/** The counts that a release's progress and readiness are judged by. */
const releaseTallySchema = z.object({
  tasks: z.number(),
  tasksDone: z.number(),
  points: z.number(),
  pointsDone: z.number(),
  changesUndecided: z.number(),
  /** Platforms with a build of this version, and how many of those have their newest one signed and passed. */
  platforms: z.number(),
  platformsReady: z.number(),
  seriousBugs: z.number(),
});
export type ReleaseTally = z.infer<typeof releaseTallySchema>;

export const timelineEntrySchema = releaseSchema.omit({ notes: true }).extend({ tally: releaseTallySchema });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const listed = { id: true, seq: true, title: true } as const;

/** What is tied to a release. Each list is cut at a limit, and the tally counts beyond it. */
export const releasePathSchema = z.object({
  docs: z.array(docSchema.pick({ ...listed, kind: true })),
  designs: z.array(designItemSchema.pick(listed)),
  changeRequests: z.array(changeRequestSchema.pick({ ...listed, state: true, pointsDelta: true })),
  tasks: z.array(taskSchema.pick({ ...listed, points: true, status: true, blockedReason: true })),
  /** The newest build of each platform. */
  builds: z.array(
    buildSchema.pick({
      id: true,
      platform: true,
      version: true,
      buildNumber: true,
      signed: true,
      status: true,
    }),
  ),
  bugs: z.array(bugSchema.pick({ ...listed, severity: true, status: true })),
});
export type ReleasePath = z.infer<typeof releasePathSchema>;

export const releaseViewSchema = releaseSchema.extend({ tally: releaseTallySchema, path: releasePathSchema });
export type ReleaseView = z.infer<typeof releaseViewSchema>;
