import { useQuery } from '@tanstack/react-query';
import { listInvitations } from '../services/invitations';
import { queryKeys } from '../store/query-keys';
import { useApiClient } from './use-runtime';

export function getInvitationsQuery(apiClient) {
  return { queryKey: queryKeys.invitations, queryFn: () => listInvitations(apiClient) };
}

export function useInvitations() {
  return useQuery(getInvitationsQuery(useApiClient()));
}
