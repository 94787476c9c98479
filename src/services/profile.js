/** @returns {Promise<import('./api-types').Profile>} */
export async function getProfile(apiClient, vaultId) {
  const response = await apiClient.get(`/vaults/${vaultId}/profile`);
  return response.data;
}

/** @returns {Promise<import('./api-types').Profile>} */
export async function updateProfile(apiClient, vaultId, profile) {
  const response = await apiClient.put(`/vaults/${vaultId}/profile`, profile);
  return response.data;
}
