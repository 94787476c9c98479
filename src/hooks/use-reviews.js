import { useMutation } from '@tanstack/react-query';
import { reviewRecord } from '../services/reviews';
import { updateCachedData, upsertCachedRecord } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useRuntime } from './use-runtime';

export function useReviewRecord(vaultId, recordType) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (recordId) => reviewRecord(apiClient, { vaultId, recordType, recordId }),
    onSuccess: (record) => {
      if (recordType === 'profile') {
        return updateCachedData(queryClient, queryKeys.profile(vaultId), () => record);
      }
      const getQueryKey = recordType === 'entry' ? queryKeys.entries : queryKeys.contacts;
      return upsertCachedRecord(queryClient, getQueryKey(vaultId), record);
    },
  });
}
