import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createShare,
  listShares,
  resendInvitation,
  revokeShare,
  updateShare,
} from '../services/shares';
import { upsertCachedRecord } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

export function getSharesQuery(apiClient) {
  return { queryKey: queryKeys.shares, queryFn: () => listShares(apiClient) };
}

export function useShares() {
  return useQuery(getSharesQuery(useApiClient()));
}

/** `sendRequest(apiClient, variables)` resolves with the share as it now is. */
function useShareMutation(sendRequest) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    async onSuccess(share) {
      await upsertCachedRecord(queryClient, queryKeys.shares, share);
      // The server cancels a waiting request when its requester loses access or permission.
      queryClient.invalidateQueries({ queryKey: queryKeys.accessRequests(share.vaultId) });
    },
  });
}

/** Updates the share with `id`; without an `id`, creates one and sends its invitation. */
export function useSaveShare() {
  return useShareMutation((apiClient, { id, ...fields }) =>
    id ? updateShare(apiClient, id, fields) : createShare(apiClient, fields),
  );
}

export function useResendInvitation() {
  return useShareMutation(resendInvitation);
}

export function useRevokeShare() {
  return useShareMutation(async (apiClient, share) => {
    await revokeShare(apiClient, share.id);
    return { ...share, status: 'revoked' };
  });
}
