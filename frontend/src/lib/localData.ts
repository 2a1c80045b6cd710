import type { Viewer } from '@cockpit/core/offline/projection';
import type { QueryClient } from '@tanstack/react-query';
import type { Api } from './api';
import { shareActiveSprints } from './cache/activeSprints';
import { persistCache, type CachePersistence } from './cache/persistence';
import { createQueryClient, readingFrom, writeIntoCache } from './cache/queryClient';
import type { Shelf } from './deviceStorage';
import type { Edit } from './edits/edit';
import { openEditLog } from './edits/editLog';
import { openEditQueue, type EditQueue, type QueueOptions } from './edits/queue';
import { confirmedChanges, sendEdit } from './edits/transport';
import type { Realtime } from './realtime';

const CATCH_UP_MS = 3_000;

export interface LocalDataOptions extends Omit<QueueOptions, 'log' | 'send' | 'onSaved'> {
  shelf: Shelf;
  api: Api;
  realtime: Pick<Realtime, 'write' | 'isConnected'>;
  viewer(): Viewer;
  /** What to throw when an edit can't be stored, even with the cache given up. */
  storageFull(): Error;
}

/** What the device holds for one user: the server's answers, and the edits that it doesn't have yet. */
export interface LocalData {
  queryClient: QueryClient;
  queue: EditQueue;
  persistence: CachePersistence;
  close(): void;
}

function atMost(milliseconds: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, milliseconds);
    void work.then(() => resolve(clearTimeout(timer)));
  });
}

export async function openLocalData(options: LocalDataOptions): Promise<LocalData> {
  const { shelf, api, realtime } = options;
  const queryClient = createQueryClient();
  const stopSharing = shareActiveSprints(queryClient);
  const persistence = await persistCache(queryClient, shelf);

  async function onSaved(edit: Edit, answer: unknown): Promise<void> {
    const affected = readingFrom(edit.changes.map(({ table }) => table));
    // A fetch that began before the write would otherwise undo it on screen.
    await queryClient.cancelQueries(affected);
    writeIntoCache(queryClient, confirmedChanges(edit, answer), options.viewer());
    await persistence.flush();
    // With nothing to show in its place, the edit stays pending until the screens have caught up.
    if (edit.changes.length === 0) await atMost(CATCH_UP_MS, queryClient.invalidateQueries());
    else void queryClient.invalidateQueries(realtime.isConnected() ? affected : undefined);
  }

  const log = await openEditLog({
    ...shelf,
    put: (key, edit) =>
      persistence.makeRoomFor(() => shelf.put(key, edit)).catch(() => Promise.reject(options.storageFull())),
  });
  const queue = openEditQueue({
    ...options,
    log,
    onSaved,
    send: (edit, ageMs) => sendEdit(api, realtime, edit, ageMs),
  });

  return {
    queryClient,
    queue,
    persistence,
    close() {
      queue.close();
      persistence.stop();
      stopSharing();
      void queryClient.cancelQueries();
    },
  };
}
