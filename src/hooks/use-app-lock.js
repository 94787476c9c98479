import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';
import { useSession } from './use-session';

export function useIsLocked() {
  const isSignedIn = useSession((session) => Boolean(session.token));
  return useStore(useRuntime().appLock.store, (appLock) => appLock.isLocked) && isSignedIn;
}

export function useIsLockAvailable() {
  return useStore(useRuntime().appLock.store, (appLock) => appLock.isAvailable);
}
