import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

export function useSession(selector) {
  return useStore(useRuntime().sessionStore, selector);
}

/** Returns the signed-in user, or null. */
export function useCurrentUser() {
  return useSession((session) => session.user);
}
