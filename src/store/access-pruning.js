import { SECTIONS } from '../utils/sections';
import { subscribeToQueryData } from './query-client';
import { queryKeys } from './query-keys';

/** Sections that are a list of their own; the others are spread over entries and contacts. */
const LIST_SECTIONS = ['profile', 'documents'];

/** Tells whether a query key, or a storage key split at `/`, is outside the user's access. */
function isForbidden([scope, vaultId, list], activeVaults) {
  if (scope !== 'vault') return false;
  const vault = activeVaults.find(({ id }) => id === vaultId);
  if (!vault) return true;
  // A draft's key does not name its section, so any lost section removes the vault's drafts.
  if (list === 'drafts') return vault.sections.length < SECTIONS.length;
  return LIST_SECTIONS.includes(list) && !vault.sections.includes(list);
}

function pruneRecords(queryClient, queryKey, sections) {
  const records = queryClient.getQueryData(queryKey) ?? [];
  const readableRecords = records.filter(({ section }) => sections.includes(section));
  if (readableRecords.length < records.length) queryClient.setQueryData(queryKey, readableRecords);
}

/**
 * Removes from memory and storage whatever each new vault list no longer grants, without waiting
 * for the other lists' responses. Returns the function that stops this.
 */
export function pruneOnAccessChange({ queryClient, accountStorage }) {
  return subscribeToQueryData(queryClient, (query) => {
    if (query.queryKey[0] !== 'vaults') return;
    const activeVaults = query.state.data.filter(({ status }) => status === 'active');

    queryClient.removeQueries({ predicate: ({ queryKey }) => isForbidden(queryKey, activeVaults) });
    accountStorage.removeMatching((key) => isForbidden(key.split('/'), activeVaults));
    for (const vault of activeVaults) {
      pruneRecords(queryClient, queryKeys.entries(vault.id), vault.sections);
      pruneRecords(queryClient, queryKeys.contacts(vault.id), vault.sections);
    }
  });
}
