import * as SecureStore from 'expo-secure-store';

// On iOS this keeps the session token and the cache key out of backups restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Keys may contain only letters, digits, ".", "-" and "_". Values are strings. */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
