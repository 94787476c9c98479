import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isConnectionError } from '../utils/api-error';
import { useRuntime } from './use-runtime';
import { getVaultsQuery } from './use-vaults';

/** Observes the vault list's request without starting one. */
function useVaultsQueryState() {
  return useQuery({ ...getVaultsQuery(useRuntime().apiClient), enabled: false });
}

export function useIsConnected() {
  return useStore(useRuntime().connectionStore, (connection) => connection.isConnected);
}

/** False without a network, and on a network through which the last refresh did not get. */
export function useIsOnline() {
  const isConnected = useIsConnected();
  const { error } = useVaultsQueryState();
  return isConnected && !isConnectionError(error);
}

/** Returns when the cached lists were last updated, in epoch milliseconds, or null. */
export function useLastUpdatedAt() {
  return useVaultsQueryState().dataUpdatedAt || null;
}
