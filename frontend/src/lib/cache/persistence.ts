import type { ReadKey } from '@cockpit/core/api/routes';
import { projections } from '@cockpit/core/offline/projections';
import { takingTurns } from '@cockpit/core/takingTurns';
import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Shelf } from '../deviceStorage';
import { storageKeys } from '../storageKeys';
import { isHeldByToday } from './activeSprints';
import { isGone, type ReadQueryKey } from './queryClient';

const SAVE_AFTER_MS = 500;

/** Android's AsyncStorage holds 6 MB in all and reads 2 MB a value. The rest is left for the edit queue. */
export const cacheLimits = { totalBytes: 3_500_000, answerBytes: 1_900_000, answers: 300 };

// What a cold start needs. These make way for nothing but an edit.
const ESSENTIAL: ReadKey[] = ['GET /me', 'GET /members', 'GET /projects', 'GET /today'];

interface StoredAnswer {
  queryKey: ReadQueryKey;
  data: unknown;
  turn: number;
}

interface Entry {
  hash: string;
  bytes: number;
  isEssential: boolean;
}

export type StorageTrouble = 'full' | 'tooLarge';

export interface CachePersistence {
  /** Why the latest data is not on the device, while it isn't. */
  trouble: StoreApi<StorageTrouble | null>;
  flush(): Promise<void>;
  /** Runs a write that outranks the cache, giving up stored answers until it fits. */
  makeRoomFor(write: () => Promise<void>): Promise<void>;
  stop(): void;
}

function entryFor(queryKey: ReadQueryKey, json: string): Entry {
  const bytes = new TextEncoder().encode(json).length;
  return { hash: hashKey(queryKey), bytes, isEssential: ESSENTIAL.includes(queryKey[0]) };
}

/** Restores the cached answers, all marked stale, and stores each one again when it changes. */
export async function persistCache(queryClient: QueryClient, shelf: Shelf): Promise<CachePersistence> {
  const cache = queryClient.getQueryCache();
  const trouble = createStore<StorageTrouble | null>(() => null);
  const troubles = new Map<string, StorageTrouble>();
  const unsaved = new Map<string, Query>();
  const inTurn = takingTurns();
  // In the order they were last stored, so the first is the one to give up.
  const entries = new Map<string, Entry>();
  let turn = 0;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function forget(hash: string): Promise<void> {
    if (entries.delete(hash)) await shelf.remove([storageKeys.cache + hash]);
  }

  function leastNeeded({ evenEssential }: { evenEssential: boolean }): Entry | undefined {
    const all = [...entries.values()];
    const largest = evenEssential ? [...all].sort((a, b) => b.bytes - a.bytes)[0] : undefined;
    return all.find(({ isEssential }) => !isEssential) ?? largest;
  }

  async function writeMakingRoom(write: () => Promise<void>, evenEssential: boolean): Promise<void> {
    for (;;) {
      try {
        return await write();
      } catch (error) {
        const spare = leastNeeded({ evenEssential });
        if (!spare) throw error;
        await forget(spare.hash);
        if (spare.isEssential) troubles.set(spare.hash, 'full');
      }
    }
  }

  async function keepWithinLimits(): Promise<void> {
    const totalBytes = (): number => [...entries.values()].reduce((sum, { bytes }) => sum + bytes, 0);
    while (entries.size > cacheLimits.answers || totalBytes() > cacheLimits.totalBytes) {
      const spare = leastNeeded({ evenEssential: false });
      if (!spare) return;
      await forget(spare.hash);
      const query = cache.get(spare.hash);
      if (query?.getObserversCount() === 0) cache.remove(query);
    }
  }

  async function save(query: Query): Promise<void> {
    const { queryHash: hash, state } = query;
    const queryKey = query.queryKey as ReadQueryKey;
    troubles.delete(hash);
    const isHeld = cache.get(hash) === query && state.data !== undefined && !isGone(state.error);
    if (!isHeld || isHeldByToday(queryClient, queryKey)) return forget(hash);

    const json = JSON.stringify({ queryKey, data: state.data, turn: ++turn } satisfies StoredAnswer);
    const entry = entryFor(queryKey, json);
    if (entry.bytes > cacheLimits.answerBytes) {
      if (entry.isEssential) troubles.set(hash, 'tooLarge');
      return forget(hash);
    }
    await writeMakingRoom(() => shelf.putJson(storageKeys.cache + hash, json), false);
    entries.delete(hash);
    entries.set(hash, entry);
    await keepWithinLimits();
  }

  const report = (): void => trouble.setState([...troubles.values()][0] ?? null, true);

  function flush(): Promise<void> {
    return inTurn(async () => {
      clearTimeout(timer);
      for (const [hash, query] of unsaved) {
        unsaved.delete(hash);
        if (!isStopped) await save(query).catch(() => troubles.set(hash, 'full'));
      }
      report();
    });
  }

  const stored = await shelf.entries<StoredAnswer>(storageKeys.cache);
  const isReadable = ({ queryKey }: StoredAnswer): boolean => queryKey?.[0] in projections;
  await shelf.remove(stored.filter(([, answer]) => !isReadable(answer)).map(([key]) => key));
  const answers = stored.map(([, answer]) => answer).filter(isReadable);
  for (const answer of answers.sort((a, b) => a.turn - b.turn)) {
    const entry = entryFor(answer.queryKey, JSON.stringify(answer));
    entries.set(entry.hash, entry);
    queryClient.setQueryData(answer.queryKey, answer.data, { updatedAt: 1 });
    turn = answer.turn;
  }

  const unsubscribe = cache.subscribe((event) => {
    const isNews =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'error', 'setState'].includes(event.action.type));
    if (!isNews) return;
    if (unsaved.size === 0) timer = setTimeout(flush, SAVE_AFTER_MS);
    unsaved.set(event.query.queryHash, event.query);
  });

  return {
    trouble,
    flush,
    makeRoomFor: (write) => write().catch(() => inTurn(() => writeMakingRoom(write, true).finally(report))),
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
