import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createAccessRequest,
  listAccessRequests,
  updateAccessRequest,
} from '../services/access-requests';
import { upsertCachedRecord } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { getActiveRequests } from '../utils/access-requests';
import { useApiClient, useRuntime } from './use-runtime';

export function getAccessRequestsQuery(apiClient, vaultId) {
  return {
    queryKey: queryKeys.accessRequests(vaultId),
    queryFn: () => listAccessRequests(apiClient, vaultId),
  };
}

export function useAccessRequests(vaultId) {
  return useQuery(getAccessRequestsQuery(useApiClient(), vaultId));
}

export function useActiveRequests(vaultId) {
  return getActiveRequests(useAccessRequests(vaultId).data ?? []);
}

/** `sendRequest(apiClient, variables)` resolves with the access request as it now is. */
function useAccessRequestMutation(sendRequest) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess: (request) =>
      upsertCachedRecord(queryClient, queryKeys.accessRequests(request.vaultId), request),
    // A request decides which sections and messages are readable, and a refusal means that
    // someone else changed it first, so every list is stale after either result.
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
}

export function useCreateAccessRequest(vaultId) {
  return useAccessRequestMutation((apiClient, reason) =>
    createAccessRequest(apiClient, vaultId, reason),
  );
}

/** @param {'approve'|'deny'|'confirm'|'cancel'} action */
export function useUpdateAccessRequest(action) {
  return useAccessRequestMutation((apiClient, requestId) =>
    updateAccessRequest(apiClient, requestId, action),
  );
}
