import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteDocument, listDocuments, updateDocument } from '../services/documents';
import { removeCachedRecord, upsertCachedRecord } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

export function getDocumentsQuery(apiClient, vaultId) {
  return {
    queryKey: queryKeys.documents(vaultId),
    queryFn: () => listDocuments(apiClient, vaultId),
  };
}

export function useDocuments(vaultId) {
  return useQuery(getDocumentsQuery(useApiClient(), vaultId));
}

export function useUpdateDocument(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (document) => updateDocument(apiClient, document),
    onSuccess: (document) =>
      upsertCachedRecord(queryClient, queryKeys.documents(vaultId), document),
  });
}

export function useDeleteDocument(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (documentId) => deleteDocument(apiClient, documentId),
    onSuccess: (_, documentId) =>
      removeCachedRecord(queryClient, queryKeys.documents(vaultId), documentId),
  });
}
