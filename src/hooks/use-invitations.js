import { useMutation, useQuery } from '@tanstack/react-query';
import { answerInvitation, listInvitations, previewInvitation } from '../services/invitations';
import { updateCachedData } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

export function getInvitationsQuery(apiClient) {
  return { queryKey: queryKeys.invitations, queryFn: () => listInvitations(apiClient) };
}

export function useInvitations() {
  return useQuery(getInvitationsQuery(useApiClient()));
}

/** @param {{token: string}|{shareId: string}} reference */
export function useInvitation(reference) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['invitation', reference],
    queryFn: () => previewInvitation(apiClient, reference),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useAnswerInvitation(reference) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (answer) => answerInvitation(apiClient, reference, answer),
    async onSuccess({ shareId }) {
      await updateCachedData(queryClient, queryKeys.invitations, (invitations) =>
        invitations.filter((invitation) => invitation.shareId !== shareId),
      );
      // The vault's screens need the accepted vault in the list, so the mutation waits for it.
      await queryClient.refetchQueries({ queryKey: queryKeys.vaults });
    },
    // The invitation may have expired or been revoked since it was previewed.
    onError: () => queryClient.invalidateQueries({ queryKey: ['invitation', reference] }),
  });
}
