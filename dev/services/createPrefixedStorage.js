/** A view of `storage` under `prefix`, so that several demo devices share one browser or phone. */
export function createPrefixedStorage(storage, prefix) {
  const addPrefix = (key) => prefix + key;
  const removePrefix = (key) => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(addPrefix))).map(([key, value]) => [
        removePrefix(key),
        value,
      ]),
    multiSet: (pairs) => storage.multiSet(pairs.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
  };
}
