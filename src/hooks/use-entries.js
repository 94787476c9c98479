import { useMutation, useQuery } from '@tanstack/react-query';
import { createEntry, deleteEntry, listEntries, updateEntry } from '../services/entries';
import { saveRecord } from '../services/save-record';
import { removeCachedRecord, upsertCachedRecord } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

export function getEntriesQuery(apiClient, vaultId) {
  return { queryKey: queryKeys.entries(vaultId), queryFn: () => listEntries(apiClient, vaultId) };
}

export function useEntries(vaultId) {
  return useQuery(getEntriesQuery(useApiClient(), vaultId));
}

export function useSaveEntry(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (entry) =>
      saveRecord(entry, {
        create: (record) => createEntry(apiClient, vaultId, record),
        update: (record) => updateEntry(apiClient, record),
      }),
    onSuccess: (entry) => upsertCachedRecord(queryClient, queryKeys.entries(vaultId), entry),
  });
}

export function useDeleteEntry(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (entryId) => deleteEntry(apiClient, entryId),
    onSuccess: (_, entryId) => removeCachedRecord(queryClient, queryKeys.entries(vaultId), entryId),
  });
}
