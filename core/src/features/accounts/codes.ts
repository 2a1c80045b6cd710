import type { PublicContext } from '../../api/context';
import { ApiError } from '../../api/errors';
import { MINUTE_MS, shiftInstant } from '../../rules/dates';
import { CODE_DIGITS, SECRET_MINUTES } from '../../rules/signIn';
import type { CodeSent } from '../../schemas/accounts';
import { DuplicateRowError } from '../../store/engine';
import { notSetUp } from './signIn';
import { always, reserveTry, whenWrong, withTry } from './tries';

export function mailsCodes({ ports }: PublicContext): boolean {
  return ports.signIn.codes?.by === 'mail';
}

/** The new code replaces the address's last one, but only once it is on its way. */
export async function sendCode(context: PublicContext, email: string): Promise<CodeSent> {
  const { ports, global, now } = context;
  const sender = ports.signIn.codes;
  if (!sender) throw notSetUp('Codes are not set up on this server. Sign in with a password.');
  const code = String(ports.secrets.randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await withTry(context, ['codeMails', email], always, () => sender.send(email, code));

  const live = {
    digest: ports.secrets.digest(`${email} ${code}`),
    expiresAt: shiftInstant(now, SECRET_MINUTES * MINUTE_MS),
  };
  await global.signInCodes.insert({ id: email, ...live }).catch((error: unknown) => {
    if (!(error instanceof DuplicateRowError)) throw error;
    return global.signInCodes.updateWhere({ id: email }, live);
  });
  return { codeSentTo: email };
}

async function isLiveCode(context: PublicContext, email: string, digest: string): Promise<boolean> {
  const live = await context.global.signInCodes.get(email);
  if (!live || live.expiresAt <= context.now) return false;
  const reservation = await reserveTry(context, 'triesOfCode', live.digest);
  if ('freeAt' in reservation || live.digest !== digest) return false;
  await reservation.giveBack();
  return true;
}

/** Uses a code up. It stays usable when `alsoCheck` refuses, so that the person can add what was missing. */
export async function redeemCode(
  context: PublicContext,
  { email, code }: { email: string; code: string },
  { status = 401, alsoCheck }: { status?: number; alsoCheck?(): Promise<void> } = {},
): Promise<void> {
  const wrongCode = new ApiError(status, 'wrong_code', 'Wrong code', 'code');
  const digest = context.ports.secrets.digest(`${email} ${code}`);
  if (!(await withTry(context, ['wrongCodes', email], whenWrong, () => isLiveCode(context, email, digest)))) {
    throw wrongCode;
  }
  await alsoCheck?.();
  if (!(await context.global.signInCodes.remove({ id: email, digest }))) throw wrongCode;
}
