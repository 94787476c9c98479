/** localStorage under `prefix`, unencrypted. It stands in for both of the phone's stores. */
export function createBrowserStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(prefix + key)),
  };
}
