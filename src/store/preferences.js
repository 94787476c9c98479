import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_PREFERENCES = { theme: 'system', isAppLockEnabled: true };

/** Settings of this phone. They hold nothing private, and are stored unencrypted. */
export function createPreferencesStore({ keyValueStorage }) {
  return createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => keyValueStorage),
      skipHydration: true,
    }),
  );
}
