import { ApiError } from '@cockpit/core/api/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shelf } from '../deviceStorage';
import { storageKeys } from '../storageKeys';
import { sendableEdits, type Edit } from './edit';

const RETRY_MS = { first: 1_000, longest: 30_000 };

export type NewEdit = Pick<Edit, 'route' | 'input' | 'label' | 'changes'>;
export type Outcome<Answer = unknown> = { status: 'saved'; answer: Answer } | { status: 'queued' };

export interface QueueOptions {
  shelf: Shelf;
  now(): number;
  newKey(): string;
  isOnline(): boolean;
  send(edit: Edit, ageMs: number): Promise<unknown>;
  /** Puts the confirmed rows in the cache. The edit leaves the queue after this. */
  onSaved(edit: Edit, answer: unknown): Promise<void>;
  onParked(edit: Edit): void;
}

export interface EditQueue {
  store: StoreApi<{ edits: Edit[] }>;
  /** With `awaitAnswer`, a refusal is thrown to the caller, who still holds the text, and is not parked. */
  add(edit: NewEdit, awaitAnswer: boolean): Promise<Outcome>;
  drain(): Promise<void>;
  close(): void;
}

interface Waiter {
  resolve(outcome: Outcome): void;
  reject(refusal: ApiError): void;
}

function isFinal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && error.status !== 401 && error.status !== 429;
}

export async function openEditQueue(options: QueueOptions): Promise<EditQueue> {
  const { shelf } = options;
  const stored = (await shelf.entries<Edit>(storageKeys.edits)).map(([, edit]) => edit);
  const store = createStore(() => ({ edits: stored.sort((a, b) => a.order - b.order) }));
  const waiters = new Map<string, Waiter>();
  let isDraining = false;
  let isClosed = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const replace = (key: string, ...next: Edit[]): void =>
    store.setState(({ edits }) => ({ edits: edits.flatMap((edit) => (edit.key === key ? next : [edit])) }));

  async function drop({ key }: Edit): Promise<void> {
    await shelf.remove([storageKeys.edits + key]);
    replace(key);
  }

  async function sendOne(edit: Edit): Promise<void> {
    try {
      const answer = await options.send(edit, options.now() - edit.madeAt);
      if (isClosed) return;
      await options.onSaved(edit, answer);
      await drop(edit);
      waiters.get(edit.key)?.resolve({ status: 'saved', answer });
    } catch (error) {
      if (!isFinal(error) || isClosed) throw error;
      const waiter = waiters.get(edit.key);
      if (waiter) {
        await drop(edit);
        waiter.reject(error);
      } else {
        const parked = { ...edit, refusal: error.body };
        await shelf.put(storageKeys.edits + edit.key, parked);
        replace(edit.key, parked);
        options.onParked(parked);
      }
    }
    waiters.delete(edit.key);
  }

  async function drain(): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    clearTimeout(retry);
    try {
      for (;;) {
        const [edit] = sendableEdits(store.getState().edits);
        if (!edit || isClosed || !options.isOnline()) break;
        await sendOne(edit);
        failures = 0;
      }
    } catch {
      retry = setTimeout(() => void drain(), Math.min(RETRY_MS.first * 2 ** failures++, RETRY_MS.longest));
    }
    isDraining = false;
    waiters.forEach((waiter) => waiter.resolve({ status: 'queued' }));
    waiters.clear();
  }

  async function add(draft: NewEdit, awaitAnswer: boolean): Promise<Outcome> {
    const madeAt = options.now();
    const order = Math.max(madeAt, (store.getState().edits.at(-1)?.order ?? 0) + 1);
    const edit: Edit = { ...draft, version: 1, key: options.newKey(), madeAt, order, refusal: null };
    store.setState(({ edits }) => ({ edits: [...edits, edit] }));
    try {
      await shelf.put(storageKeys.edits + edit.key, edit);
    } catch (error) {
      replace(edit.key);
      throw error;
    }
    const outcome = awaitAnswer
      ? new Promise<Outcome>((resolve, reject) => waiters.set(edit.key, { resolve, reject }))
      : ({ status: 'queued' } as const);
    void drain();
    return outcome;
  }

  return {
    store,
    add,
    drain,
    close() {
      isClosed = true;
      clearTimeout(retry);
    },
  };
}
