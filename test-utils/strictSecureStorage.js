const MAX_VALUE_BYTES = 2000;

/** An in-memory secure store with expo-secure-store's limits on keys and values. */
export function createStrictSecureStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}".`);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`"${key}" is too large.`);
      values.set(key, value);
    },
  };
}
