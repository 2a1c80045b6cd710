import type { ImageFiles } from './imageFiles';

const STORE = 'files';

async function inStore<Result>(work: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const opening = indexedDB.open('cockpit-uploads');
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE, 'readwrite');
    const request = work(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export const imageFiles: ImageFiles = {
  async keep(userId, id, uri) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    await inStore((store) => store.put(bytes, [userId, id]));
  },
  async read(userId, id) {
    const bytes = await inStore<ArrayBuffer | undefined>((store) => store.get([userId, id]));
    return bytes && new Blob([bytes]);
  },
  remove: (userId, id) => inStore((store) => store.delete([userId, id])),
};
