const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

/** `items` is the backing Map, for tests to inspect. */
export function createFakeKeyValueStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** Rejects the keys and values that expo-secure-store rejects. */
export function createFakeSecureStorage() {
  const { items, getItem, setItem, removeItem } = createFakeKeyValueStorage();
  return {
    items,
    getItem,
    removeItem,
    async setItem(key, value) {
      if (!SECURE_STORE_KEY_PATTERN.test(key) || typeof value !== 'string') {
        throw new Error(`Invalid secure storage key or non-string value for key "${key}"`);
      }
      await setItem(key, value);
    },
  };
}
