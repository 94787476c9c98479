import { useQuery } from '@tanstack/react-query';
import { listShares } from '../services/shares';
import { queryKeys } from '../store/query-keys';
import { useApiClient } from './use-runtime';

export function getSharesQuery(apiClient) {
  return { queryKey: queryKeys.shares, queryFn: () => listShares(apiClient) };
}

export function useShares() {
  return useQuery(getSharesQuery(useApiClient()));
}
