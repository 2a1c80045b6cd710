import * as z from 'zod';
import { limits } from '../rules/limits';
import { CODE_DIGITS, providerNames } from '../rules/signIn';
import { emailAddress, id, instant, requiredText } from './fields';

const providerName = z.enum(providerNames);

export const userSchema = z.object({
  id,
  email: z.string(),
  displayName: requiredText(limits.name, 'Enter your name'),
  authProvider: z.enum(['email', 'google', 'apple']),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

const userRecordSchema = userSchema.extend({
  passwordHash: z.string().nullable(),
  emailProven: z.boolean(),
  currentTeamId: id.nullable(),
});
export type UserRecord = z.infer<typeof userRecordSchema>;

/** A sign-in on one device. Its id is the token's digest; the token itself is never stored. */
const tokenRecordSchema = z.object({
  id: z.string(),
  userId: id,
  /** True when a code or a provider opened it, so that its holder may have forgotten the password. */
  passwordless: z.boolean(),
  createdAt: instant,
  lastUsedAt: instant,
});

/** A Google or Apple account that opens one of ours. Its id is the provider and its `sub`. */
const identitySchema = z.object({
  id: z.string(),
  userId: id,
  provider: providerName,
  refreshToken: z.string().nullable(),
});

/** The one live code of an address, which is its id. */
const signInCodeSchema = z.object({ id: z.string(), digest: z.string(), expiresAt: instant });

/** One try against a limit. Its id is one of that limit's numbered places. */
const signInTrySchema = z.object({ id: z.string(), limitKey: z.string(), expiresAt: instant });

/** What a nonce, a relay's state or a ticket stands for. Its id is a digest of that secret. */
const signInPassSchema = z.object({ id: z.string(), content: z.string(), expiresAt: instant });

export const accountTables = {
  users: userRecordSchema,
  tokens: tokenRecordSchema,
  identities: identitySchema,
  signInCodes: signInCodeSchema,
  signInTries: signInTrySchema,
  signInPasses: signInPassSchema,
};

export const passwordField = z
  .string('Enter your password')
  .min(limits.password.min, `Use ${limits.password.min} characters or more`)
  .max(limits.password.max, `Use ${limits.password.max} characters or fewer`);

const CODE_LENGTH = `Enter the ${CODE_DIGITS} digits of the code`;
export const codeField = z
  .string(CODE_LENGTH)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_LENGTH);

/** What a sign-in may be asked to add before it opens an account. */
const proofs = { code: codeField.optional(), password: passwordField.optional() };

export const loginRequest = z.object({ email: emailAddress, ...proofs, password: passwordField });
export type LoginRequest = z.infer<typeof loginRequest>;

export const codeRequest = z.object({ email: emailAddress, ...proofs });
export type CodeRequest = z.infer<typeof codeRequest>;

const secret = (max: number): z.ZodOptional<z.ZodString> =>
  z.string('Send this as text').min(1, 'This can’t be empty').max(max, 'This is too long').optional();

export const providerRequest = z.object({
  idToken: secret(8_192),
  nonce: secret(256),
  ticket: secret(256),
  verifier: secret(256),
  ...proofs,
});
export type ProviderRequest = z.infer<typeof providerRequest>;

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const codeSentSchema = z.object({ codeSentTo: z.string() });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const signInAnswerSchema = z.union([signedInSchema, codeSentSchema]);
export type SignInAnswer = z.infer<typeof signInAnswerSchema>;

export const signInWaysSchema = z.object({
  codes: z.enum(['mail', 'terminal']).nullable(),
  google: z.boolean(),
  apple: z.boolean(),
});
export type SignInWays = z.infer<typeof signInWaysSchema>;

export const accountSchema = z.object({
  hasPassword: z.boolean(),
  /** Whether changing the password or deleting the account asks this device for the current password. */
  asksForPassword: z.boolean(),
  emailProven: z.boolean(),
  otherDevices: z.number(),
});
export type AccountSecurity = z.infer<typeof accountSchema>;

export const proofRequest = z.object({ code: codeField });

export const profileRequest = userSchema.pick({ displayName: true });

const currentPassword = z
  .string('Enter your current password')
  .max(limits.password.max, 'Wrong password')
  .optional();
export const newPasswordRequest = z.object({ currentPassword, password: passwordField });
export const deleteAccountRequest = z.object({ currentPassword });
