import { DAY_MS, MINUTE_MS } from './dates';

export const providerNames = ['google', 'apple'] as const;
export type ProviderName = (typeof providerNames)[number];
export const providerLabels: Record<ProviderName, string> = { google: 'Google', apple: 'Apple' };

/** Where the relay sends a person back to: this page of the web build, or this link into the phone app. */
export const RETURN_PATH = '/sign-in';
export const APP_RETURN_LINK = `sprintcockpit:/${RETURN_PATH}`;

export const CODE_DIGITS = 6;
/** How long a code, a nonce or a ticket works. */
export const SECRET_MINUTES = 10;
/** How long after a code or a provider's sign-in a new password needs no old one. */
export const RESET_MINUTES = 30;

export interface TryLimit {
  max: number;
  windowMs: number;
}

export const tryLimits = {
  guessesAtAccount: { max: 10, windowMs: 15 * MINUTE_MS },
  guessesFromClient: { max: 100, windowMs: 15 * MINUTE_MS },
  codeMails: { max: 5, windowMs: 60 * MINUTE_MS },
  wrongCodes: { max: 20, windowMs: DAY_MS },
  triesOfCode: { max: 5, windowMs: SECRET_MINUTES * MINUTE_MS },
  newAccounts: { max: 100, windowMs: 60 * MINUTE_MS },
} satisfies Record<string, TryLimit>;

/** Google answers for a mailbox only when it hosts it. Apple may send its flag as text. */
export function providerVouches(
  provider: ProviderName,
  email: string,
  claims: Record<string, unknown>,
): boolean {
  const verified = claims.email_verified === true || claims.email_verified === 'true';
  if (provider === 'apple') return verified;
  return email.endsWith('@gmail.com') || (verified && Boolean(claims.hd));
}
