import { focusManager, onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { keepAppShell, tabsSharing } from '@/services/browser';
import { noteServerTime } from '@/store/clock';
import { showSnack } from '@/store/snackbar';
import { createApi, type Api } from './api';
import { followChanges } from './cache/liveUpdates';
import type { DemoBackend } from './demoBackend';
import { openShelf, type KeyValueStorage, type Shelf } from './deviceStorage';
import { explainRefusal } from './edits/refusals';
import { whenShown } from './firstScreen';
import { t } from './i18n';
import { newId } from './ids';
import { links } from './links';
import { openLocalData, type LocalData } from './localData';
import { noteReachable, watchReachability } from './network/reachability';
import { ExplainedError } from './problems';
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
export interface Workspace extends LocalData {
  userId: string;
  demo: DemoBackend | null;
  api: Api;
  realtime: Realtime;
  shelf: Shelf;
  preferences: StoreApi<Record<string, unknown>>;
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

  const [[, saved] = []] = await shelf.entries<Record<string, unknown>>(storageKeys.preferences);
  const realtime = demo?.realtime ?? connectRealtime(serverUrl, token ? { token } : { userId });
  const local = await openLocalData({
    shelf,
    api,
    realtime,
    otherTabs: demo ? null : tabsSharing(accountPrefix(options) + storageKeys.edits),
    now: () => Date.now(),
    newKey: newId,
    viewer: () => viewerAt(userId),
    isOnline: () => onlineManager.isOnline(),
    storageFull: () => new ExplainedError(t('offline.storage.editNotStored')),
    onParked: (edit) =>
      showSnack({
        message: t('offline.notSaved', { reason: explainRefusal(edit) }),
        isProblem: true,
        action: { label: t('offline.review'), onPress: () => router.navigate(links.outbox) },
      }),
  });
  const { queue, persistence } = local;

  const stops = [
    watchReachability(demo ? null : serverUrl, realtime, () => api.request('GET /me', {})),
    followChanges(local.queryClient, realtime),
    onlineManager.subscribe((isOnline) => {
      if (!isOnline) return void persistence.flush();
      realtime.connect();
      void queue.drain();
    }),
    // The system may end the app at any time once it is in the background.
    focusManager.subscribe((isFocused) => void (isFocused ? queue.drain() : persistence.flush())),
    local.close,
    realtime.close,
  ];
  void queue.drain();
  void whenShown().then(realtime.connect);
  if (!demo) keepAppShell();

  return {
    ...local,
    userId,
    demo: demo ?? null,
    api,
    realtime,
    shelf,
    preferences: createStore(() => saved ?? {}),
    close() {
      isOpen = false;
      stops.forEach((stop) => stop());
    },
  };
}
