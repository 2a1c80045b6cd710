/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** JSON values under one prefix. */
export interface Shelf {
  entries<Value>(prefix: string): Promise<[key: string, value: Value][]>;
  put(key: string, value: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(prefix?: string): Promise<void>;
}

export function openShelf(storage: KeyValueStorage, root: string): Shelf {
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(root + prefix));
  return {
    async entries(prefix) {
      const pairs = await storage.multiGet(await keysUnder(prefix));
      return pairs.flatMap(([key, text]) => (text ? [[key.slice(root.length), JSON.parse(text)]] : []));
    },
    put: (key, value) => storage.setItem(root + key, JSON.stringify(value)),
    remove: (keys) => storage.multiRemove(keys.map((key) => root + key)),
    clear: async (prefix = '') => storage.multiRemove(await keysUnder(prefix)),
  };
}

/** For the demo, which leaves nothing on the device. */
export function memoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
