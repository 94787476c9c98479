import { subscribeToQueryData } from './query-client';

const KEY_SUFFIX = '/cache';
const ACCOUNT_LISTS = ['vaults', 'shares', 'invitations'];
const VAULT_LISTS = ['profile', 'entries', 'contacts', 'documents', 'accessRequests'];

function getStorageKey(queryKey) {
  return queryKey.join('/') + KEY_SUFFIX;
}

/** Received messages are never stored, so that making one private hides it at once. */
function isPersisted([scope, vaultId, list], ownVaultId) {
  if (scope !== 'vault') return ACCOUNT_LISTS.includes(scope);
  return VAULT_LISTS.includes(list) || (list === 'messages' && vaultId === ownVaultId);
}

export async function restoreQueries({ queryClient, accountStorage }) {
  const keys = (await accountStorage.listKeys()).filter((key) => key.endsWith(KEY_SUFFIX));
  const storedQueries = await Promise.all(keys.map(accountStorage.read));
  for (const { queryKey, data, updatedAt } of storedQueries.filter(Boolean)) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}

/** Stores each list as one value whenever it changes. Returns the function that stops this. */
export function persistQueries({ queryClient, accountStorage }, ownVaultId) {
  // Structural sharing keeps the identity of unchanged data, which then needs no second write.
  const writtenData = new WeakSet();

  return subscribeToQueryData(queryClient, async ({ queryKey, state }) => {
    if (!isPersisted(queryKey, ownVaultId)) return;
    // The vault list is always written: its timestamp is the "saved at" time of the offline banner.
    if (writtenData.has(state.data) && queryKey[0] !== 'vaults') return;

    const storageKey = getStorageKey(queryKey);
    const storedQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    if (await accountStorage.write(storageKey, storedQuery)) {
      writtenData.add(state.data);
    } else {
      // The previous value may hold records that the user may no longer read.
      await accountStorage.remove(storageKey);
    }
  });
}
