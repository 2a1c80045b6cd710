import { projections } from '@cockpit/core/offline/projections';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { Shelf } from '../deviceStorage';
import { storageKeys } from '../storageKeys';
import type { ReadQueryKey } from './queryClient';

const SAVE_AFTER_MS = 500;

interface StoredAnswer {
  queryKey: ReadQueryKey;
  data: unknown;
}

export interface CachePersistence {
  flush(): Promise<void>;
  stop(): void;
}

/** Restores the cached answers, all marked stale, and stores each one again when it changes. */
export async function persistCache(queryClient: QueryClient, shelf: Shelf): Promise<CachePersistence> {
  for (const [, { queryKey, data }] of await shelf.entries<StoredAnswer>(storageKeys.cache)) {
    if (queryKey[0] in projections) queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
  }

  const unsaved = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  async function flush(): Promise<void> {
    clearTimeout(timer);
    const queries = [...unsaved];
    unsaved.clear();
    for (const { queryHash, queryKey, state } of queries) {
      await shelf.put(storageKeys.cache + queryHash, { queryKey, data: state.data });
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (unsaved.size === 0) timer = setTimeout(() => void flush(), SAVE_AFTER_MS);
    unsaved.add(event.query);
  });
  return {
    flush,
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
