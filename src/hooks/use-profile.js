import { useMutation, useQuery } from '@tanstack/react-query';
import { getProfile, updateProfile } from '../services/profile';
import { updateCachedData } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

export function getProfileQuery(apiClient, vaultId) {
  return { queryKey: queryKeys.profile(vaultId), queryFn: () => getProfile(apiClient, vaultId) };
}

export function useProfile(vaultId) {
  return useQuery(getProfileQuery(useApiClient(), vaultId));
}

export function useSaveProfile(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (profile) => updateProfile(apiClient, vaultId, profile),
    onSuccess: (profile) =>
      updateCachedData(queryClient, queryKeys.profile(vaultId), () => profile),
  });
}
