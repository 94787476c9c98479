import { useQuery } from '@tanstack/react-query';
import { useContacts } from './use-contacts';
import { getDocumentsQuery } from './use-documents';
import { useEntries } from './use-entries';
import { getProfileQuery } from './use-profile';
import { useApiClient } from './use-runtime';
import { useVault, useVaults } from './use-vaults';

const NO_RECORDS = [];

/**
 * Returns every record of a vault that the user may read. `profile` is null when it is not shared.
 * `isPending` and `error` describe only lists that are not cached.
 */
export function useVaultContent(vaultId) {
  const apiClient = useApiClient();
  const vaults = useVaults();
  const sections = useVault(vaultId)?.sections ?? [];
  const entries = useEntries(vaultId);
  const contacts = useContacts(vaultId);
  const profile = useQuery({
    ...getProfileQuery(apiClient, vaultId),
    enabled: sections.includes('profile'),
  });
  const documents = useQuery({
    ...getDocumentsQuery(apiClient, vaultId),
    enabled: sections.includes('documents'),
  });

  const queriesWithoutData = [vaults, entries, contacts, profile, documents].filter(
    (query) => query.isEnabled && query.data === undefined,
  );
  const error = queriesWithoutData.find((query) => query.error)?.error ?? null;

  return {
    profile: profile.data ?? null,
    entries: entries.data ?? NO_RECORDS,
    contacts: contacts.data ?? NO_RECORDS,
    documents: documents.data ?? NO_RECORDS,
    isPending: !error && queriesWithoutData.length > 0,
    error,
  };
}
