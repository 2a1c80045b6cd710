import type { Secrets } from '../ports';
import type { Instant } from '../rules/dates';
import type { GlobalStore } from '../store/stores';
import { invalid } from './errors';

const MAX_KEY_LENGTH = 200;

export interface Answer {
  status: number;
  body: unknown;
}

interface KeyedWrite {
  key: string | undefined;
  userId: string;
  teamId: string | null;
  route: string;
  input: unknown;
  now: Instant;
}

/** Runs `write` once for each idempotency key of a user, and answers a repeat with the first success. */
export async function onceForKey(
  { receipts }: GlobalStore,
  secrets: Secrets,
  { key, userId, teamId, route, input, now }: KeyedWrite,
  write: () => Promise<Answer>,
): Promise<Answer> {
  if (!key) return write();
  if (key.length > MAX_KEY_LENGTH) throw invalid(undefined, 'The idempotency key is too long');
  const id = secrets.digest(`${userId} ${key}`);
  const fingerprint = secrets.digest(JSON.stringify([teamId, route, input]));

  const receipt = await receipts.get(id);
  if (receipt) {
    if (receipt.fingerprint !== fingerprint) {
      throw invalid(undefined, 'This idempotency key was already used for another request');
    }
    return { status: receipt.status, body: JSON.parse(receipt.body) ?? undefined };
  }

  const answer = await write();
  const body = JSON.stringify(answer.body ?? null);
  await receipts.insert({
    id,
    userId,
    ownerTeamId: teamId,
    fingerprint,
    status: answer.status,
    body,
    createdAt: now,
  });
  return answer;
}
