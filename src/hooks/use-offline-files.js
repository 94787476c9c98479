import { useStore } from 'zustand';
import { selectOfflineStatus } from '../store/offline-files';
import { useRuntime } from './use-runtime';

/** @returns {'saved' | 'failed' | 'pending' | 'none'} */
export function useOfflineStatus(document) {
  return useStore(useRuntime().offlineFiles.store, (state) => selectOfflineStatus(state, document));
}
