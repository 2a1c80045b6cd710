import type { UserContext } from '../../api/context';
import { ApiError, invalid } from '../../api/errors';
import type { Ports } from '../../ports';
import { tokenRoom } from '../../ports/events';
import { DAY_MS, MINUTE_MS, shiftInstant, type Instant } from '../../rules/dates';
import { limits } from '../../rules/limits';
import { RESET_MINUTES } from '../../rules/signIn';
import { globalStore } from '../../store/stores';
import { passwordMatches } from './signIn';

/** A token that was last used before this no longer works. */
export function tokenCutoff(now: Instant): Instant {
  return shiftInstant(now, -limits.tokenDays * DAY_MS);
}

export async function revokeTokens(ports: Ports, userId: string, keptTokenId?: string): Promise<void> {
  const { tokens } = globalStore(ports.engine);
  const where = { userId, id: keptTokenId ? { not: keptTokenId } : undefined };
  const revoked = await tokens.pick(['id'], { where });
  await tokens.remove(where);
  revoked.forEach(({ id }) => ports.events.disconnect(tokenRoom(id)));
}

/** Not so soon after a code or a provider's sign-in, which is how a forgotten password is replaced. */
export async function asksForPassword({ global, user, tokenId, now }: UserContext): Promise<boolean> {
  if (!user.passwordHash) return false;
  const since = shiftInstant(now, -RESET_MINUTES * MINUTE_MS);
  return (await global.tokens.count({ id: tokenId, passwordless: true, createdAt: { gt: since } })) === 0;
}

/** Refuses with 403, not 401, since the device stays signed in. */
export async function checkOwner(context: UserContext, currentPassword: string | undefined): Promise<void> {
  if (!(await asksForPassword(context))) return;
  if (!currentPassword) throw invalid('currentPassword', 'Enter your current password');
  if (!(await passwordMatches(context, context.user, currentPassword))) {
    throw new ApiError(403, 'wrong_password', 'Wrong password', 'currentPassword');
  }
}

/** Signs out every device but the kept one, in case the old password was known to someone else. */
export async function replacePassword(
  ports: Ports,
  userId: string,
  password: string,
  keptTokenId?: string,
): Promise<void> {
  const passwordHash = await ports.signIn.passwords.hash(password);
  await globalStore(ports.engine).users.updateWhere({ id: userId }, { passwordHash });
  await revokeTokens(ports, userId, keptTokenId);
}
