import type { TableName } from '@cockpit/core/schemas/tables';
import type { QueryClient } from '@tanstack/react-query';
import type { Realtime } from '../realtime';
import { readingFrom } from './queryClient';

const BURST_MS = 200;

/** Refetches what the team's writes made stale: at once, and then once for each burst. */
export function followChanges(queryClient: QueryClient, realtime: Realtime): () => void {
  const staleTables = new Set<TableName>();
  let lastRevision: number | null = null;
  let burst: ReturnType<typeof setTimeout> | null = null;

  function refetchStale(): void {
    burst = null;
    if (staleTables.size === 0) return;
    void queryClient.invalidateQueries(readingFrom([...staleTables]));
    staleTables.clear();
    burst = setTimeout(refetchStale, BURST_MS);
  }

  const stops = [
    realtime.on('changed', ({ revision, tables }) => {
      if (lastRevision !== null && revision !== lastRevision + 1) void queryClient.invalidateQueries();
      lastRevision = revision;
      tables.forEach((table) => staleTables.add(table));
      if (!burst) refetchStale();
    }),
    realtime.on('connect', () => {
      lastRevision = null;
      void queryClient.invalidateQueries();
    }),
    realtime.on('refused', () => void queryClient.invalidateQueries({ queryKey: ['GET /me'] })),
  ];
  return () => {
    if (burst) clearTimeout(burst);
    stops.forEach((stop) => stop());
  };
}
