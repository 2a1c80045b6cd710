import type { PublicContext } from '../../api/context';
import { ApiError, conflict } from '../../api/errors';
import { limits } from '../../rules/limits';
import type { SignedIn, User, UserRecord } from '../../schemas/accounts';
import { DuplicateRowError } from '../../store/engine';
import { globalStore } from '../../store/stores';
import { always, guess, withTry } from './tries';

export function publicUser({ id, email, displayName, authProvider, createdAt }: UserRecord): User {
  return { id, email, displayName, authProvider, createdAt };
}

export async function issueToken(
  { ports, global, now }: PublicContext,
  user: UserRecord,
  { passwordless = false } = {},
): Promise<SignedIn> {
  const token = ports.secrets.token();
  await global.tokens.insert({
    id: ports.secrets.digest(token),
    userId: user.id,
    passwordless,
    createdAt: now,
    lastUsedAt: now,
  });
  return { token, user: publicUser(user) };
}

/** `ada.lovelace@example.com` starts out as Ada Lovelace. */
function nameFromAddress(email: string): string {
  const words = email
    .split(/[@+]/, 1)
    .join('')
    .split(/[._-]+/)
    .filter(Boolean);
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') || email;
  return name.slice(0, limits.name);
}

export function notSetUp(message: string): ApiError {
  return conflict('not_set_up', message);
}

export function accountAt({ global }: PublicContext, email: string): Promise<UserRecord | null> {
  return global.users.first({ where: { email } });
}

type NewAccount = Pick<UserRecord, 'email' | 'emailProven' | 'authProvider'> & {
  displayName?: string | null;
  password?: string;
};

/** Throws `DuplicateRowError` when another request took the address first. */
export function createAccount(
  context: PublicContext,
  { password, displayName, ...account }: NewAccount,
): Promise<UserRecord> {
  const { ports, now, clientAddress } = context;
  return withTry<UserRecord>(context, ['newAccounts', clientAddress], always, async () => {
    const user = {
      ...account,
      id: ports.secrets.uuid(),
      displayName: displayName ?? nameFromAddress(account.email),
      createdAt: now,
      passwordHash: password ? await ports.signIn.passwords.hash(password) : null,
      currentTeamId: null,
    };
    return ports.engine.transaction(async (engine) => {
      const { users } = globalStore(engine);
      if (await users.count({ email: user.email })) throw new DuplicateRowError();
      return users.insert(user);
    });
  });
}

export function passwordMatches(
  context: PublicContext,
  { email, passwordHash }: UserRecord,
  password: string,
): Promise<boolean> {
  const { passwords } = context.ports.signIn;
  return guess(context, email, async () => passwordHash !== null && passwords.verify(passwordHash, password));
}

export async function checkPassword(
  context: PublicContext,
  user: UserRecord,
  password: string,
): Promise<void> {
  if (!(await passwordMatches(context, user, password))) {
    throw new ApiError(401, 'wrong_password', 'Wrong password', 'password');
  }
}

/**
 * Anyone could have made an unproven account, to wait for the address's owner to move in. So proof of the
 * address opens it only with its password, or from a device that is signed in to it.
 */
export async function checkHoldsAccount(
  context: PublicContext,
  user: UserRecord,
  password: string | undefined,
): Promise<void> {
  if (context.caller?.user.id === user.id) return;
  if (password) return checkPassword(context, user, password);
  const message = 'Enter this account’s password too. If it’s lost, ask whoever runs the server to reset it.';
  throw new ApiError(401, 'password_needed', message, 'password');
}
