import * as z from 'zod';
import { limits } from '../rules/limits';
import { emailAddress, id, instant, requiredText } from './fields';

export const userSchema = z.object({
  id,
  email: z.string(),
  displayName: requiredText(limits.name, 'Enter your name'),
  authProvider: z.enum(['email', 'google', 'apple']),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const userRecordSchema = userSchema.extend({
  passwordHash: z.string().nullable(),
  emailProven: z.boolean(),
  currentTeamId: id.nullable(),
});
export type UserRecord = z.infer<typeof userRecordSchema>;

/** A sign-in on one device. Its id is the token's digest; the token itself is never stored. */
export const tokenRecordSchema = z.object({
  id: z.string(),
  userId: id,
  createdAt: instant,
  lastUsedAt: instant,
});

export const passwordField = z
  .string('Enter your password')
  .min(limits.password.min, `Use ${limits.password.min} characters or more`)
  .max(limits.password.max, `Use ${limits.password.max} characters or fewer`);

export const loginRequest = z.object({ email: emailAddress, password: passwordField });

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const accountTables = { users: userRecordSchema, tokens: tokenRecordSchema };
