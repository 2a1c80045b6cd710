import type { PublicContext } from '../../api/context';
import type { SignedIn, User, UserRecord } from '../../schemas/accounts';

export function publicUser({ id, email, displayName, authProvider, createdAt }: UserRecord): User {
  return { id, email, displayName, authProvider, createdAt };
}

export async function issueToken({ ports, global, now }: PublicContext, user: UserRecord): Promise<SignedIn> {
  const token = ports.secrets.token();
  await global.tokens.insert({
    id: ports.secrets.digest(token),
    userId: user.id,
    createdAt: now,
    lastUsedAt: now,
  });
  return { token, user: publicUser(user) };
}

/** `ada.lovelace@example.com` starts out as Ada Lovelace. */
export function nameFromAddress(email: string): string {
  const words = email
    .split(/[@+]/, 1)
    .join('')
    .split(/[._-]+/)
    .filter(Boolean);
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') || email;
}
