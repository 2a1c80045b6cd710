import type { PublicContext } from '../../api/context';
import { tooManyTries } from '../../api/errors';
import { shiftInstant, type Instant } from '../../rules/dates';
import { tryLimits } from '../../rules/signIn';
import { DuplicateRowError } from '../../store/engine';

type LimitName = keyof typeof tryLimits;
type Reservation = { giveBack(): Promise<unknown> } | { freeAt: Instant };

/**
 * A limit of N tries is N numbered rows, each held until its window has passed. A try inserts a free one
 * before it does any work, so the primary key alone holds the limit under parallel tries, on any number of
 * servers.
 */
export async function reserveTry(
  { global: { signInTries }, ports, now }: PublicContext,
  name: LimitName,
  subject: string,
): Promise<Reservation> {
  const { max, windowMs } = tryLimits[name];
  const limitKey = ports.secrets.digest(`${name} ${subject}`);
  const places = Array.from({ length: max }, (_, place) => `${limitKey} ${place}`);
  await signInTries.remove({ limitKey, expiresAt: { lte: now } });
  for (;;) {
    const held = await signInTries.list({ where: { limitKey }, orderBy: [['expiresAt', 'asc']] });
    const free = places.filter((place) => !held.some(({ id }) => id === place));
    const id = free[ports.secrets.randomInt(free.length || 1)];
    if (!id) return { freeAt: held[0]?.expiresAt ?? now };
    try {
      await signInTries.insert({ id, limitKey, expiresAt: shiftInstant(now, windowMs) });
      return { giveBack: () => signInTries.remove({ id }) };
    } catch (error) {
      if (!(error instanceof DuplicateRowError)) throw error;
    }
  }
}

function inWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes === 1 ? 'a minute' : `${minutes} minutes`;
}

/** Runs `work` as one try, or answers 429. The try is given back unless `counts` says so of the outcome. */
export async function withTry<Outcome>(
  context: PublicContext,
  [name, subject]: [LimitName, string],
  counts: (outcome: Outcome) => boolean,
  work: () => Promise<Outcome>,
): Promise<Outcome> {
  const reservation = await reserveTry(context, name, subject);
  if ('freeAt' in reservation) {
    const seconds = Math.max(1, Math.ceil((Date.parse(reservation.freeAt) - Date.parse(context.now)) / 1000));
    throw tooManyTries(`Too many tries. Try again in ${inWords(seconds)}.`, seconds);
  }
  let counted = false;
  try {
    const outcome = await work();
    counted = counts(outcome);
    return outcome;
  } finally {
    if (!counted) await reservation.giveBack();
  }
}

export const whenWrong = (outcome: unknown): boolean => !outcome;
export const always = (): boolean => true;

/** Checks a password or an invite code. Wrong ones count per client, so a stranger can't lock the owner out. */
export function guess<Outcome>(
  context: PublicContext,
  email: string,
  check: () => Promise<Outcome>,
): Promise<Outcome> {
  const { clientAddress } = context;
  return withTry<Outcome>(context, ['guessesAtAccount', `${email} ${clientAddress}`], whenWrong, () =>
    withTry<Outcome>(context, ['guessesFromClient', clientAddress], whenWrong, check),
  );
}
