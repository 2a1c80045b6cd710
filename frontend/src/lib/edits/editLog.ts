import { takingTurns } from '@cockpit/core/takingTurns';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Shelf } from '../deviceStorage';
import { storageKeys } from '../storageKeys';
import type { Edit } from './edit';

export interface QueueState {
  edits: Edit[];
  /** The last try failed, and the next one is scheduled. */
  isDelayed: boolean;
}

/** The queue's edits, in memory and on the device. Each has a key of its own, so tabs can't overwrite each other's. */
export interface EditLog {
  store: StoreApi<QueueState>;
  /** It shows at once. If it can't be stored it is taken back, and this throws. */
  append(edit: Edit): Promise<void>;
  isStored(edit: Edit): boolean;
  replace(edit: Edit): Promise<void>;
  remove(edits: Edit[]): Promise<void>;
  /** Takes in what other tabs have added, sent or parked. */
  reload(): Promise<void>;
}

const keyOf = ({ key }: Edit): string => storageKeys.edits + key;

export async function openEditLog(shelf: Pick<Shelf, 'entries' | 'put' | 'remove'>): Promise<EditLog> {
  const store = createStore<QueueState>(() => ({ edits: [], isDelayed: false }));
  const unstoredKeys = new Set<string>();
  const inTurn = takingTurns();
  const change = (next: (edits: Edit[]) => Edit[]): void =>
    store.setState(({ edits }) => ({ edits: next(edits) }));
  const forget = (gone: Edit[]): void =>
    change((edits) => edits.filter((edit) => !gone.some(({ key }) => key === edit.key)));

  async function readStored(): Promise<void> {
    // An entry of a later version is left for the release that wrote it.
    const stored = (await shelf.entries<Edit>(storageKeys.edits))
      .map(([, edit]) => edit)
      .filter(({ version }) => version === 1);
    const { edits } = store.getState();
    const merged = [...stored, ...edits.filter(({ key }) => unstoredKeys.has(key))];
    merged.sort((a, b) => a.order - b.order || a.key.localeCompare(b.key));
    if (JSON.stringify(merged) !== JSON.stringify(edits)) change(() => merged);
  }

  await readStored();
  return {
    store,
    isStored: ({ key }) => !unstoredKeys.has(key),
    reload: () => inTurn(readStored),
    append(edit) {
      unstoredKeys.add(edit.key);
      change((edits) => [...edits, edit]);
      return inTurn(async () => {
        try {
          await shelf.put(keyOf(edit), edit);
        } catch (error) {
          forget([edit]);
          throw error;
        } finally {
          unstoredKeys.delete(edit.key);
        }
      });
    },
    replace: (next) =>
      inTurn(async () => {
        if (!store.getState().edits.some(({ key }) => key === next.key)) return;
        // Shown even when the disk is full, since a refusal that can't be noted would block the queue.
        change((edits) => edits.map((edit) => (edit.key === next.key ? next : edit)));
        await shelf.put(keyOf(next), next);
      }),
    remove: (gone) =>
      inTurn(async () => {
        await shelf.remove(gone.map(keyOf));
        forget(gone);
      }),
  };
}
