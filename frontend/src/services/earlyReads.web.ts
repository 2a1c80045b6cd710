import { toHttpRequest } from '@cockpit/core/api/address';
import { apiHeaders } from '@cockpit/core/api/headers';
import { limits } from '@cockpit/core/rules/limits';
import type { ReadQueryKey } from '@/lib/cache/queryClient';
import { localDay } from '@/lib/deviceDates';
import { storageKeys } from '@/lib/storageKeys';
import type { EarlyRead } from './earlyReads';

const PATIENCE_MS = 5_000;

// The page's own script and the app are bundled apart, and meet here.
const page = window as { earlyReads?: EarlyRead[] };

async function ask(userId: string, route: string, input: object): EarlyRead['answer'] {
  const { path, query } = toHttpRequest(route, input);
  const url = new URL(`/api${path}`, location.origin);
  url.search = String(new URLSearchParams(query as Record<string, string>));
  const response = await fetch(url, {
    headers: { [apiHeaders.cookieUser]: userId },
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  const serverTime = response.headers.get(apiHeaders.serverTime);
  return response.ok ? { data: await response.json(), serverTime } : null;
}

/** Asks for what Today shows, on behalf of whoever was last signed in. */
export function startEarlyReads(): void {
  const { userId } = JSON.parse(localStorage.getItem(storageKeys.account) ?? '{}');
  const read = (queryKey: ReadQueryKey, input = queryKey[1]): EarlyRead => ({
    userId,
    queryKey,
    input,
    answer: ask(userId, queryKey[0], input).catch(() => null),
  });
  page.earlyReads = userId && [
    read(['GET /today', {}], { date: localDay(new Date()) }),
    read(['GET /me', {}]),
    read(['GET /projects', { limit: limits.teamProjects }]),
  ];
}

export function takeEarlyReads(): EarlyRead[] {
  return page.earlyReads?.splice(0) ?? [];
}
