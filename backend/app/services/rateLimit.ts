import type { Caller } from '@cockpit/core/api/context';
import { tooManyTries } from '@cockpit/core/api/errors';
import type { Clock } from '@cockpit/core/ports/index';

const WINDOW_MS = 60_000;

export type RateLimit = (caller: Caller | null, clientAddress: string) => void;

declare module 'fastify' {
  interface FastifyInstance {
    /** Throws a 429 past the limit. HTTP and sockets share it. */
    countRequest: RateLimit;
  }
}

/** Counts each user's requests in this minute, or each address's for those who are not signed in. */
export function createRateLimit(perMinute: number, clock: Clock): RateLimit {
  const counts = new Map<string, number>();
  let windowStart = 0;
  return (caller, clientAddress) => {
    const now = clock.now().getTime();
    if (Math.abs(now - windowStart) >= WINDOW_MS) {
      counts.clear();
      windowStart = now;
    }

    const sender = caller?.user.id ?? clientAddress;
    const count = (counts.get(sender) ?? 0) + 1;
    counts.set(sender, count);
    if (count > perMinute) {
      const seconds = Math.ceil((windowStart + WINDOW_MS - now) / 1000);
      throw tooManyTries('Too many requests. Try again in a minute.', seconds);
    }
  };
}
