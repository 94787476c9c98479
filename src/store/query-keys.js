/** Keys of the cached lists. They are here because the store persists and prunes those lists. */
export const queryKeys = {
  vaults: ['vaults'],
  shares: ['shares'],
  invitations: ['invitations'],
  vault: (vaultId) => ['vault', vaultId],
  profile: (vaultId) => ['vault', vaultId, 'profile'],
  entries: (vaultId) => ['vault', vaultId, 'entries'],
  contacts: (vaultId) => ['vault', vaultId, 'contacts'],
  documents: (vaultId) => ['vault', vaultId, 'documents'],
  messages: (vaultId) => ['vault', vaultId, 'messages'],
  accessRequests: (vaultId) => ['vault', vaultId, 'accessRequests'],
};
