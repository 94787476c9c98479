import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchIndex, getSearchTerms, searchIndex } from '../utils/search';
import { useMessages } from './use-messages';
import { useVaultContent } from './use-vault-content';

/** Searches the cached lists, which hold exactly what the user may read. */
export function useVaultSearch(vaultId, queryText) {
  const { t } = useTranslation();
  const { profile, entries, contacts, documents, isPending, error } = useVaultContent(vaultId);
  const { data: messages } = useMessages(vaultId);
  const index = useMemo(
    () => createSearchIndex(t, { profile, entries, contacts, documents, messages: messages ?? [] }),
    [t, profile, entries, contacts, documents, messages],
  );
  const terms = getSearchTerms(queryText);
  return { terms, results: searchIndex(index, terms), isPending, error };
}
