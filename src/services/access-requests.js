/** @returns {Promise<import('./api-types').AccessRequest[]>} */
export async function listAccessRequests(apiClient, vaultId) {
  const response = await apiClient.get(`/vaults/${vaultId}/access-requests`);
  return response.data;
}
