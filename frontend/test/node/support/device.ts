import { randomUUID } from 'node:crypto';
import type { InputOf, OutputOf, ReadKey, WriteKey } from '@cockpit/core/api/routes';
import type { RowChange } from '@cockpit/core/offline/rowChanges';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { onTestFinished } from 'vitest';
import type { Person, TestServer } from '../../../../backend/test/support/server';
import { createApi } from '../../../src/lib/api';
import { projectionOf } from '../../../src/lib/cache/queryClient';
import { memoryStorage, openShelf, type KeyValueStorage } from '../../../src/lib/deviceStorage';
import { sendableEdits } from '../../../src/lib/edits/edit';
import type { OtherTabs } from '../../../src/lib/edits/queue';
import { openLocalData } from '../../../src/lib/localData';
import { accountPrefix } from '../../../src/lib/storageKeys';

type Reply = Awaited<ReturnType<AxiosAdapter>>;

/** Stands between a device and the server. `deliver` hands the request over and answers the reply. */
export type Wire = (deliver: () => Promise<Reply>, request: InternalAxiosRequestConfig) => Promise<Reply>;

export const lose = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

export const answerWith =
  (status: number, code: string, headers = {}): Wire =>
  async (_deliver, config) => ({ status, statusText: '', data: { code, message: code }, headers, config });

export class StorageFull extends Error {}

export function gate() {
  let open!: () => void;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open };
}

export interface DeviceOptions {
  storage?: KeyValueStorage;
  otherTabs?: OtherTabs;
  isOnline?: boolean;
}

/** The app's real client, cache and queue, on a wire to the real server. */
export async function openDevice(server: TestServer, person: Person, options: DeviceOptions = {}) {
  const { storage = memoryStorage(), otherTabs = null } = options;
  const network = { isOnline: options.isOnline ?? true, wire: ((deliver) => deliver()) as Wire };
  const adapter: AxiosAdapter = (config) =>
    network.wire(async () => {
      const response = await server.app.inject({
        method: config.method!.toUpperCase() as 'GET',
        url: `/api${config.url}`,
        query: config.params,
        payload: config.data,
        headers: config.headers.toJSON() as Record<string, string>,
      });
      const { statusCode: status, body: data } = response;
      return { status, statusText: '', data, headers: {}, config };
    }, config);
  const api = createApi({ serverUrl: '', token: person.token, userId: person.id, adapter });
  const viewer = () => {
    const now = server.clock.now().toISOString();
    return { userId: person.id, now, deviceDay: now.slice(0, 10), dayIn: () => now.slice(0, 10) };
  };
  const launch = () =>
    openLocalData({
      shelf: openShelf(storage, accountPrefix({ serverUrl: '', userId: person.id })),
      api,
      realtime: { write: async () => null, isConnected: () => false },
      otherTabs,
      viewer,
      now: () => server.clock.now().getTime(),
      newKey: randomUUID,
      isOnline: () => network.isOnline,
      storageFull: () => new StorageFull(),
      onParked: () => undefined,
    });
  let app = await launch();
  onTestFinished(() => app.close());

  const edits = () => app.queue.store.getState().edits;
  const cacheKey = (route: ReadKey, input: object) => [route, route === 'GET /today' ? {} : input];

  function shown<Key extends ReadKey>(route: Key, input = {} as InputOf<Key>) {
    const answer = app.queryClient.getQueryData(cacheKey(route, input as object));
    const changes = sendableEdits(edits()).flatMap((edit) => edit.changes);
    const { apply } = projectionOf(route);
    return (answer && apply ? apply(answer, changes, input as object, viewer()) : answer) as OutputOf<Key>;
  }

  return {
    person,
    storage,
    network,
    app: () => app,
    edits,
    shown,
    today: () => shown('GET /today'),
    fetch: <Key extends ReadKey>(route: Key, input = {} as InputOf<Key>) =>
      app.queryClient.fetchQuery({
        queryKey: cacheKey(route, input as object),
        queryFn: () => api.request(route, input),
        staleTime: 0,
        retry: false,
      }),
    edit: <Key extends WriteKey>(
      route: Key,
      input: InputOf<Key>,
      changes: RowChange[] = [],
      inForm = false,
    ) => app.queue.add({ route, input: input as Record<string, unknown>, label: route, changes }, inForm),
    reconnect() {
      network.isOnline = true;
      network.wire = (deliver) => deliver();
      return app.queue.drain();
    },
    async restart() {
      app.close();
      app = await launch();
    },
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
