import type { TableName } from '@cockpit/core/schemas/tables';
import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Realtime } from '../realtime';
import { readingFrom } from './queryClient';

const BURST_MS = 200;

/** Refetches what the team's writes made stale: at once, and then once for each burst. */
export function followChanges(queryClient: QueryClient, realtime: Pick<Realtime, 'on'>): () => void {
  const staleTables = new Set<TableName>();
  const overtaken = new Set<Query>();
  let isStopped = false;
  let lastRevision: number | null = null;
  let burst: ReturnType<typeof setTimeout> | null = null;

  // A fetch under way may have missed the change. It finishes first, or steady writes would starve a slow link.
  function refetch(filters?: QueryFilters): void {
    for (const query of queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
      if (overtaken.has(query)) continue;
      overtaken.add(query);
      const again = (): void => {
        overtaken.delete(query);
        if (!isStopped) void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
      };
      // The timer lets the query take in its answer first.
      void Promise.allSettled([query.promise]).then(() => setTimeout(again));
    }
    void queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }

  function refetchStale(): void {
    burst = null;
    if (staleTables.size === 0) return;
    refetch(readingFrom([...staleTables]));
    staleTables.clear();
    burst = setTimeout(refetchStale, BURST_MS);
  }

  const stops = [
    realtime.on('changed', ({ revision, tables }) => {
      if (lastRevision !== null && revision !== lastRevision + 1) refetch();
      lastRevision = revision;
      tables.forEach((table) => staleTables.add(table));
      if (!burst) refetchStale();
    }),
    realtime.on('connect', () => {
      lastRevision = null;
      refetch();
    }),
    realtime.on('refused', () => refetch({ queryKey: ['GET /me'] })),
  ];
  return () => {
    isStopped = true;
    if (burst) clearTimeout(burst);
    stops.forEach((stop) => stop());
  };
}
