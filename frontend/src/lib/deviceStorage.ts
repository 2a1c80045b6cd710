/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** JSON values under one prefix. */
export interface Shelf {
  /** A damaged value is passed over, so that it can't keep the app from opening. */
  entries<Value>(prefix: string): Promise<[key: string, value: Value][]>;
  put(key: string, value: unknown): Promise<void>;
  /** For a value that is already JSON. */
  putJson(key: string, json: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(prefix?: string): Promise<void>;
}

function parsed<Value>(json: string | null): Value | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

export function openShelf(storage: KeyValueStorage, root: string): Shelf {
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(root + prefix));
  const removeAll = async (keys: string[]): Promise<void> => {
    if (keys.length > 0) await storage.multiRemove(keys);
  };
  return {
    async entries<Value>(prefix: string) {
      const pairs = await storage.multiGet(await keysUnder(prefix));
      return pairs.flatMap(([key, json]): [string, Value][] => {
        const value = parsed<Value>(json);
        return value === null ? [] : [[key.slice(root.length), value]];
      });
    },
    put: (key, value) => storage.setItem(root + key, JSON.stringify(value)),
    putJson: (key, json) => storage.setItem(root + key, json),
    remove: (keys) => removeAll(keys.map((key) => root + key)),
    clear: async (prefix = '') => removeAll(await keysUnder(prefix)),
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
