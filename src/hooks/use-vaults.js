import { useQuery } from '@tanstack/react-query';
import { listVaults } from '../services/vaults';
import { queryKeys } from '../store/query-keys';
import { useApiClient } from './use-runtime';

export function getVaultsQuery(apiClient) {
  return { queryKey: queryKeys.vaults, queryFn: () => listVaults(apiClient) };
}

export function useVaults() {
  return useQuery(getVaultsQuery(useApiClient()));
}

/** Returns the vault from the cached list, or undefined. */
export function useVault(vaultId) {
  return useVaults().data?.find((vault) => vault.id === vaultId);
}
