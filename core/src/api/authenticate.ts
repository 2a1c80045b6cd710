import type { Ports } from '../ports';
import { DAY_MS } from '../rules/dates';
import { limits } from '../rules/limits';
import { globalStore } from '../store/stores';
import type { Caller } from './context';

// Noting every use would turn each read into a write.
const USE_NOTED_EVERY_MS = 3_600_000;

export interface Credentials {
  token?: string;
  /** The user that the client believes it is. Anyone else's token then counts as none. */
  expectedUserId?: string;
}

export async function authenticate(
  ports: Ports,
  { token, expectedUserId }: Credentials,
): Promise<Caller | null> {
  if (!token) return null;
  const { tokens, users } = globalStore(ports.engine);
  const record = await tokens.get(ports.secrets.digest(token));
  if (!record || (expectedUserId && expectedUserId !== record.userId)) return null;

  const now = ports.clock.now();
  const idleMs = now.getTime() - Date.parse(record.lastUsedAt);
  if (idleMs > limits.tokenDays * DAY_MS) return null;
  if (idleMs > USE_NOTED_EVERY_MS) {
    // A full disk must not stop people from reading.
    await tokens.update(record, { lastUsedAt: now.toISOString() }).catch(() => undefined);
  }

  const user = await users.get(record.userId);
  return user && { user, tokenId: record.id };
}
