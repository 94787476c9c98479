import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import {
  createLetter,
  deleteMessage,
  listMessages,
  setMessageStatus,
  updateMessage,
} from '../services/messages';
import { saveRecord } from '../services/save-record';
import { removeCachedRecord, upsertCachedRecord } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

export function getMessagesQuery(apiClient, vaultId) {
  return { queryKey: queryKeys.messages(vaultId), queryFn: () => listMessages(apiClient, vaultId) };
}

export function useMessages(vaultId) {
  return useQuery(getMessagesQuery(useApiClient(), vaultId));
}

export function useHasMessages(vaultIds) {
  const apiClient = useApiClient();
  const queries = useQueries({ queries: vaultIds.map((id) => getMessagesQuery(apiClient, id)) });
  return queries.some(({ data }) => data?.length > 0);
}

export function useSaveMessage(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (message) =>
      saveRecord(message, {
        create: (record) => createLetter(apiClient, vaultId, record),
        update: (record) => updateMessage(apiClient, record),
      }),
    onSuccess: (message) => upsertCachedRecord(queryClient, queryKeys.messages(vaultId), message),
  });
}

export function useSetMessageStatus({ id, vaultId }) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (status) => setMessageStatus(apiClient, id, status),
    onSuccess: (message) => upsertCachedRecord(queryClient, queryKeys.messages(vaultId), message),
  });
}

export function useDeleteMessage(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (messageId) => deleteMessage(apiClient, messageId),
    onSuccess: (_, messageId) =>
      removeCachedRecord(queryClient, queryKeys.messages(vaultId), messageId),
  });
}
