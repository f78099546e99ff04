/** An in-memory store with the AsyncStorage methods that the app uses. `rows` is its content. */
export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

/** As `createMemoryStorage`, with the key and size limits of expo-secure-store. */
export function createMemorySecureStorage() {
  const { rows, getItem, setItem, removeItem } = createMemoryStorage();
  return {
    rows,
    getItem,
    removeItem,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key "${key}".`);
      if (Buffer.byteLength(value) > 2000) throw new Error(`Value of "${key}" exceeds 2000 bytes.`);
      await setItem(key, value);
    },
  };
}
