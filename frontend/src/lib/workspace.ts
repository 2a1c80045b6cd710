import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { noteServerTime } from '@/store/clock';
import { showSnack } from '@/store/snackbar';
import { createApi, type Api } from './api';
import { followChanges } from './cache/liveUpdates';
import { persistCache } from './cache/persistence';
import { createQueryClient, readingFrom, writeIntoCache } from './cache/queryClient';
import type { DemoBackend } from './demoBackend';
import { openShelf, type KeyValueStorage, type Shelf } from './deviceStorage';
import { openEditQueue, type EditQueue } from './edits/queue';
import { confirmedChanges, sendEdit } from './edits/transport';
import { t } from './i18n';
import { newId } from './ids';
import { links } from './links';
import { noteReachable, watchReachability } from './network/reachability';
import { connectRealtime, type Realtime } from './realtime';
import { accountPrefix, storageKeys } from './storageKeys';
import { viewerAt } from './viewer';

export interface WorkspaceOptions {
  serverUrl: string;
  userId: string;
  /** Empty on the web, where the token is in a cookie. */
  token: string;
  storage: KeyValueStorage;
  demo?: DemoBackend;
  onSignInExpired(): void;
}

/** Everything that belongs to one user on one server. Nothing in it outlives their sign-in. */
export interface Workspace {
  userId: string;
  demo: DemoBackend | null;
  api: Api;
  realtime: Realtime;
  queryClient: QueryClient;
  queue: EditQueue;
  shelf: Shelf;
  preferences: StoreApi<Record<string, unknown>>;
  close(): void;
}

export async function openWorkspace(options: WorkspaceOptions): Promise<Workspace> {
  const { serverUrl, userId, token, demo } = options;
  let isOpen = true;
  const shelf = openShelf(options.storage, accountPrefix(options));
  const api = createApi({
    serverUrl,
    userId,
    token,
    adapter: demo?.adapter,
    onUnreachable: () => isOpen && noteReachable(false),
    onAnswer(refusal, serverTime) {
      if (!isOpen) return;
      noteReachable(true);
      if (serverTime) noteServerTime(serverTime);
      if (refusal?.code === 'not_signed_in') options.onSignInExpired();
    },
  });

  const queryClient = createQueryClient();
  const persistence = await persistCache(queryClient, shelf);
  const [[, saved] = []] = await shelf.entries<Record<string, unknown>>(storageKeys.preferences);
  const realtime = demo?.realtime ?? connectRealtime(serverUrl, token ? { token } : { userId });
  const queue = await openEditQueue({
    shelf,
    now: Date.now,
    newKey: newId,
    isOnline: () => onlineManager.isOnline(),
    send: (edit, ageMs) => sendEdit(api, realtime, edit, ageMs),
    async onSaved(edit, answer) {
      const affected = readingFrom(edit.changes.map(({ table }) => table));
      await queryClient.cancelQueries(affected);
      writeIntoCache(queryClient, confirmedChanges(edit, answer), viewerAt(userId));
      await persistence.flush();
      // With nothing to show in its place, the edit stays pending until the screens have caught up.
      if (edit.changes.length === 0) await queryClient.invalidateQueries();
      else void queryClient.invalidateQueries(realtime.isConnected() ? affected : undefined);
    },
    onParked: ({ refusal }) =>
      showSnack({
        message: refusal?.message ?? '',
        isProblem: true,
        action: { label: t('common.edit'), onPress: () => router.push(links.outbox) },
      }),
  });

  const stops = [
    watchReachability(demo ? null : serverUrl, () => api.request('GET /me', {})),
    followChanges(queryClient, realtime),
    onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      realtime.reconnect();
      void queue.drain();
    }),
    persistence.stop,
    queue.close,
    realtime.close,
  ];
  void queue.drain();

  return {
    userId,
    demo: demo ?? null,
    api,
    realtime,
    queryClient,
    queue,
    shelf,
    preferences: createStore(() => saved ?? {}),
    close() {
      isOpen = false;
      stops.forEach((stop) => stop());
      void queryClient.cancelQueries();
    },
  };
}
