import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createContact,
  deleteContact,
  listContacts,
  updateCallOrder,
  updateContact,
} from '../services/contacts';
import { saveRecord } from '../services/save-record';
import { removeCachedRecord, updateCachedData, upsertCachedRecord } from '../store/cache-updates';
import { queryKeys } from '../store/query-keys';
import { useApiClient, useRuntime } from './use-runtime';

export function getContactsQuery(apiClient, vaultId) {
  return { queryKey: queryKeys.contacts(vaultId), queryFn: () => listContacts(apiClient, vaultId) };
}

export function useContacts(vaultId) {
  return useQuery(getContactsQuery(useApiClient(), vaultId));
}

export function useSaveContact(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (contact) =>
      saveRecord(contact, {
        create: (record) => createContact(apiClient, vaultId, record),
        update: (record) => updateContact(apiClient, record),
      }),
    onSuccess: (contact) => upsertCachedRecord(queryClient, queryKeys.contacts(vaultId), contact),
  });
}

export function useDeleteContact(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (contactId) => deleteContact(apiClient, contactId),
    onSuccess: (_, contactId) =>
      removeCachedRecord(queryClient, queryKeys.contacts(vaultId), contactId),
  });
}

export function useSaveCallOrder(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (contactIds) => updateCallOrder(apiClient, vaultId, contactIds),
    onSuccess: (contacts) =>
      updateCachedData(queryClient, queryKeys.contacts(vaultId), () => contacts),
  });
}
