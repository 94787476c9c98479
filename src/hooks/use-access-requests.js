import { useQuery } from '@tanstack/react-query';
import { listAccessRequests } from '../services/access-requests';
import { queryKeys } from '../store/query-keys';
import { useApiClient } from './use-runtime';

export function getAccessRequestsQuery(apiClient, vaultId) {
  return {
    queryKey: queryKeys.accessRequests(vaultId),
    queryFn: () => listAccessRequests(apiClient, vaultId),
  };
}

export function useAccessRequests(vaultId) {
  return useQuery(getAccessRequestsQuery(useApiClient(), vaultId));
}
