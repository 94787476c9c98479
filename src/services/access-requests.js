/** @returns {Promise<import('./api-types').AccessRequest[]>} */
export async function listAccessRequests(apiClient, vaultId) {
  const response = await apiClient.get(`/vaults/${vaultId}/access-requests`);
  return response.data;
}

/** @returns {Promise<import('./api-types').AccessRequest>} */
export async function createAccessRequest(apiClient, vaultId, reason) {
  const response = await apiClient.post(`/vaults/${vaultId}/access-requests`, { reason });
  return response.data;
}

/**
 * @param {'approve'|'deny'|'confirm'|'cancel'} action
 * @returns {Promise<import('./api-types').AccessRequest>}
 */
export async function updateAccessRequest(apiClient, requestId, action) {
  const response = await apiClient.post(`/access-requests/${requestId}/${action}`);
  return response.data;
}
