import * as z from 'zod';
import { limits } from '../rules/limits';
import { userSchema } from './accounts';
import { activityType } from './activity';
import { id, instant, requiredText, stamped, timeZone, weekdays } from './fields';

const teamNameLength = `Use ${limits.teamName.min} to ${limits.teamName.max} characters`;
const teamName = requiredText(limits.teamName.max, teamNameLength).refine(
  (name) => name.length >= limits.teamName.min,
  teamNameLength,
);

export const teamRecordSchema = z.object({
  id,
  name: teamName,
  inviteCode: z.string(),
  timeZone,
  workingDays: weekdays,
  revision: z.number(),
  createdAt: instant,
});
export type TeamRecord = z.infer<typeof teamRecordSchema>;

/** Only Leads are sent the invite code. */
export const teamSchema = teamRecordSchema
  .omit({ revision: true })
  .extend({ inviteCode: z.string().nullable() });
export type Team = z.infer<typeof teamSchema>;

export const roleSchema = z.enum(['lead', 'member'], 'Choose Lead or Member');
export type Role = z.infer<typeof roleSchema>;

/** Its id is the user's. The row outlives the membership, so that what they wrote keeps their name. */
export const memberSchema = z.object({
  ...stamped,
  teamId: id,
  userId: id,
  role: roleSchema,
  displayName: z.string(),
  email: z.string(),
  mutedTypes: z.array(activityType),
  joinedAt: instant,
  leftAt: instant.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const meSchema = z.object({
  user: userSchema,
  team: teamSchema.nullable(),
  role: roleSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const newTeamRequest = z.object({
  id: id.optional(),
  name: teamName,
  timeZone: timeZone.default('UTC'),
});

export const joinTeamRequest = z.object({
  inviteCode: z
    .string('Enter the invite code')
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^[A-Z0-9]{6}$/, 'An invite code has 6 letters and digits'),
});

export const teamChangesRequest = teamRecordSchema
  .pick({ name: true, timeZone: true, workingDays: true })
  .partial();

export const byUserId = z.object({ userId: id });
