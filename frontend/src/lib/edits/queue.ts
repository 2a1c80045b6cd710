import type { ApiError, ErrorBody } from '@cockpit/core/api/errors';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import { amended, sendableEdits, withDependents, type Edit } from './edit';
import type { EditLog } from './editLog';
import { classifyFailure, FAULT_PATIENCE_MS, ownRefusals, retryDelay } from './failures';

// A tab sends its own edits. Another takes them over only if they are still there after this long.
const TAKE_OVER_MS = 3_000;

export type NewEdit = Pick<Edit, 'route' | 'input' | 'label' | 'changes'>;
export type Outcome<Answer = unknown> = { status: 'saved'; answer: Answer } | { status: 'queued' };

/** Browser tabs that share this queue's storage. */
export interface OtherTabs {
  /** Runs `work` while no other tab is running its own. */
  alone(work: () => Promise<void>): Promise<unknown>;
  onWrite(listener: () => void): () => void;
}

export interface QueueOptions {
  log: EditLog;
  otherTabs: OtherTabs | null;
  now(): number;
  newKey(): string;
  isOnline(): boolean;
  send(edit: Edit, ageMs: number): Promise<unknown>;
  /** Puts the confirmed rows in the cache. The edit leaves the queue after this. */
  onSaved(edit: Edit, answer: unknown): Promise<void>;
  onParked(edit: Edit): void;
}

export interface EditQueue {
  store: EditLog['store'];
  /** With `awaitAnswer`, a refusal is thrown to the caller, who still holds the text, and is not parked. */
  add(edit: NewEdit, awaitAnswer: boolean): Promise<Outcome>;
  /** Sends a parked edit again, corrected if need be. A second refusal is thrown, and leaves it parked as it was. */
  retry(edit: Edit, corrections?: Record<string, string | number>): Promise<Outcome>;
  /** Drops a parked edit and those that need its rows. */
  discard(edit: Edit): Promise<void>;
  /** Resolves once all that can be sent for now has been. */
  drain(): Promise<void>;
  close(): void;
}

interface Waiter {
  /** What becomes of the edit if it is refused. */
  withdraw(refusal: ErrorBody): Promise<void>;
  resolve(outcome: Outcome): void;
  reject(refusal: unknown): void;
}

/** Sends stored edits in order, one at a time, each until the server has saved or refused it. */
export function openEditQueue(options: QueueOptions): EditQueue {
  const { log, otherTabs, now } = options;
  const { store } = log;
  const waiters = new Map<string, Waiter>();
  const faultySince = new Map<string, number>();
  let draining: Promise<void> | null = null;
  let isWanted = false;
  let isClosed = false;
  let failuresInARow = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function drainAfter(delayMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(drain, delayMs);
  }

  async function park(edit: Edit, refusal: ErrorBody): Promise<void> {
    const parked = { ...edit, refusal };
    faultySince.delete(edit.key);
    if (!waiters.has(edit.key)) options.onParked(parked);
    await log.replace(parked);
  }

  async function settleFailure(edit: Edit, error: unknown): Promise<void> {
    const failure = classifyFailure(error);
    if (failure === 'refused') {
      const waiter = waiters.get(edit.key);
      const { body } = error as ApiError;
      await (waiter ? waiter.withdraw(body) : park(edit, body));
      return waiter?.reject(error);
    }
    if (failure !== 'fault') throw error;
    const since = faultySince.get(edit.key) ?? now();
    faultySince.set(edit.key, since);
    if (now() - since < FAULT_PATIENCE_MS) throw error;
    return park(edit, { code: ownRefusals.keptFailing, message: '' });
  }

  async function sendOne(edit: Edit): Promise<void> {
    const ageMs = Math.max(0, now() - edit.madeAt);
    if (ageMs > limits.receiptDays * DAY_MS && !edit.isAgeAccepted) {
      return park(edit, { code: ownRefusals.tooOld, message: '' });
    }
    // After a sign-out, a late reply changes nothing. The edit stays stored, and its key makes a repeat harmless.
    try {
      const answer = await options.send(edit, ageMs);
      if (isClosed) return;
      await options.onSaved(edit, answer);
      await log.remove([edit]);
      waiters.get(edit.key)?.resolve({ status: 'saved', answer });
    } catch (error) {
      if (!isClosed) await settleFailure(edit, error);
    }
  }

  async function sendAll(): Promise<void> {
    if (otherTabs) await log.reload();
    while (!isClosed && options.isOnline()) {
      const [edit] = sendableEdits(store.getState().edits);
      if (!edit || !log.isStored(edit)) break;
      await sendOne(edit);
      waiters.get(edit.key)?.resolve({ status: 'queued' });
      waiters.delete(edit.key);
      failuresInARow = 0;
    }
  }

  async function drainWhileWanted(): Promise<void> {
    let isDelayed = false;
    while (isWanted) {
      isWanted = false;
      clearTimeout(timer);
      try {
        await (otherTabs ? otherTabs.alone(sendAll) : sendAll());
        isDelayed = false;
      } catch (error) {
        isDelayed = true;
        if (classifyFailure(error) !== 'signedOut') drainAfter(retryDelay(failuresInARow++, error));
      }
    }
    draining = null;
    waiters.forEach((waiter) => waiter.resolve({ status: 'queued' }));
    waiters.clear();
    if (isDelayed !== store.getState().isDelayed) store.setState({ isDelayed });
  }

  function drain(): Promise<void> {
    isWanted = true;
    return (draining ??= Promise.resolve().then(drainWhileWanted));
  }

  function answerTo({ key }: Edit, withdraw: Waiter['withdraw']): Promise<Outcome> {
    if (!options.isOnline()) return Promise.resolve({ status: 'queued' });
    return new Promise((resolve, reject) => waiters.set(key, { withdraw, resolve, reject }));
  }

  const stopWatchingTabs = otherTabs?.onWrite(() => {
    void log.reload();
    if (!store.getState().isDelayed) drainAfter(TAKE_OVER_MS);
  });

  return {
    store,
    drain,
    async add(draft, awaitAnswer) {
      const madeAt = now();
      const order = Math.max(madeAt, (store.getState().edits.at(-1)?.order ?? 0) + 1);
      const edit: Edit = { ...draft, version: 1, key: options.newKey(), madeAt, order, refusal: null };
      try {
        await log.append(edit);
        return awaitAnswer ? answerTo(edit, () => log.remove([edit])) : { status: 'queued' };
      } finally {
        void drain();
      }
    },
    async retry(edit, corrections = {}) {
      const isAgeAccepted = edit.isAgeAccepted || edit.refusal?.code === ownRefusals.tooOld;
      await log.replace({ ...amended(edit, corrections), refusal: null, isAgeAccepted });
      void drain();
      const isCorrected = Object.keys(corrections).length > 0;
      return answerTo(edit, (refusal) => log.replace(isCorrected ? edit : { ...edit, refusal }));
    },
    discard: ({ key }) => log.remove(withDependents(store.getState().edits, (edit) => edit.key === key)),
    close() {
      isClosed = true;
      clearTimeout(timer);
      stopWatchingTabs?.();
    },
  };
}
