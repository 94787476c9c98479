/** @returns {Promise<import('./api-types').Vault[]>} */
export async function listVaults(apiClient) {
  const response = await apiClient.get('/vaults');
  return response.data;
}

export async function leaveVault(apiClient, vaultId) {
  await apiClient.post(`/vaults/${vaultId}/leave`);
}
