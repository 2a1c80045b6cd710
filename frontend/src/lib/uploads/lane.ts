import { ApiError, type ErrorBody } from '@cockpit/core/api/errors';
import type { DesignFields } from '@cockpit/core/schemas/designs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shelf } from '../deviceStorage';
import { classifyFailure, retryDelay } from '../edits/failures';
import { storageKeys } from '../storageKeys';

/** A design whose image is still on the device. */
export interface Upload {
  design: DesignFields & { id: string; projectId: string };
  order: number;
  refusal: ErrorBody | null;
}

export interface LaneState {
  uploads: Upload[];
  sending: { id: string; percent: number } | null;
}

export interface LaneOptions {
  shelf: Shelf;
  maySend(upload: Upload): boolean;
  /** Calls back whenever `maySend` may have changed. Returns the way to stop. */
  watch(onChange: () => void): () => void;
  send(upload: Upload, signal: AbortSignal, onProgress: (percent: number) => void): Promise<void>;
  removeFile(id: string): Promise<void>;
  onRefused(refusal: ErrorBody): void;
}

export interface UploadLane {
  store: StoreApi<LaneState>;
  /** Its file must be on the device already. Adding a refused upload again retries it. */
  add(upload: Omit<Upload, 'refusal'>): Promise<void>;
  discard(id: string): Promise<void>;
  /** Returns the way to stop. */
  start(): () => void;
}

/** Uploads go one at a time, apart from the edit queue, so that a slow one holds up no edit. */
export function createUploadLane(options: LaneOptions): UploadLane {
  const { shelf } = options;
  const store = createStore<LaneState>(() => ({ uploads: [], sending: null }));
  let request: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let turn = Promise.resolve();
  let isStarted = false;
  let failures = 0;

  // The shelf is the record, since another tab may have sent or discarded an upload.
  async function reload(): Promise<Upload[]> {
    const entries = await shelf.entries<Upload>(storageKeys.uploads);
    const uploads = entries.map(([, upload]) => upload).sort((a, b) => a.order - b.order);
    store.setState({ uploads });
    return uploads;
  }

  async function keep(upload: Upload): Promise<void> {
    await shelf.put(storageKeys.uploads + upload.design.id, upload);
    await reload();
  }

  async function drop(id: string): Promise<void> {
    await shelf.remove([storageKeys.uploads + id]);
    await reload();
    await options.removeFile(id);
  }

  async function sendOne(upload: Upload): Promise<void> {
    const { id } = upload.design;
    const { signal } = (request = new AbortController());
    const onProgress = (percent: number): void => store.setState({ sending: { id, percent } });
    try {
      onProgress(0);
      await options.send(upload, signal, onProgress);
      await drop(id);
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof ApiError) || classifyFailure(error) !== 'refused') throw error;
      await keep({ ...upload, refusal: error.body });
      options.onRefused(error.body);
    } finally {
      store.setState({ sending: null });
    }
  }

  async function sendWaiting(): Promise<void> {
    for (;;) {
      const upload = (await reload()).find((each) => !each.refusal && options.maySend(each));
      if (!upload || !isStarted || retry) return;
      await sendOne(upload);
      failures = 0;
    }
  }

  function retryLater(error: unknown): void {
    if (!isStarted) return;
    retry ??= setTimeout(sendNow, retryDelay(failures++, error));
  }

  function wake(): void {
    turn = turn.then(sendWaiting).catch(retryLater);
  }

  function sendNow(): void {
    clearTimeout(retry);
    retry = undefined;
    wake();
  }

  return {
    store,
    async add(upload) {
      await keep({ ...upload, refusal: null });
      sendNow();
    },
    async discard(id) {
      await drop(id);
      if (store.getState().sending?.id === id) request?.abort();
    },
    start() {
      isStarted = true;
      const stopWatching = options.watch(() => store.getState().uploads.length > 0 && wake());
      sendNow();
      return () => {
        isStarted = false;
        stopWatching();
        clearTimeout(retry);
        request?.abort();
      };
    },
  };
}
