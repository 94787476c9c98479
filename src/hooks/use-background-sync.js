import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAccessRequestsQuery } from './use-access-requests';
import { getUserQuery } from './use-account';
import { useIsConnected, useIsOnline } from './use-connection';
import { getContactsQuery } from './use-contacts';
import { getDocumentsQuery } from './use-documents';
import { getEntriesQuery } from './use-entries';
import { getInvitationsQuery } from './use-invitations';
import { getMessagesQuery } from './use-messages';
import { getProfileQuery } from './use-profile';
import { useRefetchLists } from './use-refresh';
import { useRuntime } from './use-runtime';
import { getSharesQuery } from './use-shares';
import { useVaults } from './use-vaults';

const RETRY_INTERVAL_MS = 10_000;

function getVaultListQueries(apiClient, { id, sections }) {
  return [
    getEntriesQuery(apiClient, id),
    getContactsQuery(apiClient, id),
    getMessagesQuery(apiClient, id),
    getAccessRequestsQuery(apiClient, id),
    ...(sections.includes('profile') ? [getProfileQuery(apiClient, id)] : []),
    ...(sections.includes('documents') ? [getDocumentsQuery(apiClient, id)] : []),
  ];
}

/**
 * Keeps every list of every readable vault loaded, so that screens wait for no request and
 * sections that were never opened are available offline.
 */
export function useBackgroundSync() {
  const runtime = useRuntime();
  const { adapters, apiClient } = runtime;
  const refetchLists = useRefetchLists();
  const isConnected = useIsConnected();
  const isOnline = useIsOnline();
  const activeVaults = useVaults().data?.filter(({ status }) => status === 'active') ?? [];

  useQueries({
    queries: [
      getUserQuery(runtime),
      getSharesQuery(apiClient),
      getInvitationsQuery(apiClient),
      ...activeVaults.flatMap((vault) => getVaultListQueries(apiClient, vault)),
    ],
  });

  useEffect(() => {
    if (!isConnected) return undefined;
    refetchLists();
    return adapters.appState.subscribe((state) => {
      if (state === 'active') refetchLists();
    });
  }, [adapters, isConnected, refetchLists]);

  useEffect(() => {
    if (!isConnected || isOnline) return undefined;
    const retryTimer = setInterval(refetchLists, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [isConnected, isOnline, refetchLists]);
}
