import { useMutation, useQuery } from '@tanstack/react-query';
import { updateEmergencyPlan } from '../services/emergency-plan';
import { leaveVault, listVaults } from '../services/vaults';
import { removeCachedRecord, updateCachedData } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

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

/** Leaves an active share, or dismisses a revoked one. */
export function useLeaveVault(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => leaveVault(apiClient, vaultId),
    onSuccess: () => removeCachedRecord(queryClient, queryKeys.vaults, vaultId),
  });
}

export function useSaveWaitingPeriod(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (waitingPeriodDays) =>
      updateEmergencyPlan(apiClient, vaultId, { waitingPeriodDays }),
    onSuccess: ({ waitingPeriodDays }) =>
      updateCachedData(queryClient, queryKeys.vaults, (vaults) =>
        vaults.map((vault) => (vault.id === vaultId ? { ...vault, waitingPeriodDays } : vault)),
      ),
  });
}
