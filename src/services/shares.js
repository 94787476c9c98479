/** @returns {Promise<import('./api-types').Share[]>} */
export async function listShares(apiClient) {
  const response = await apiClient.get('/shares');
  return response.data;
}

/** @returns {Promise<import('./api-types').Share>} */
export async function createShare(apiClient, fields) {
  const response = await apiClient.post('/shares', fields);
  return response.data;
}

/** @returns {Promise<import('./api-types').Share>} */
export async function updateShare(apiClient, shareId, fields) {
  const response = await apiClient.put(`/shares/${shareId}`, fields);
  return response.data;
}

/** @returns {Promise<import('./api-types').Share>} */
export async function resendInvitation(apiClient, shareId) {
  const response = await apiClient.post(`/shares/${shareId}/resend`);
  return response.data;
}

export async function revokeShare(apiClient, shareId) {
  await apiClient.delete(`/shares/${shareId}`);
}
