/** @returns {Promise<import('./api-types').Share[]>} */
export async function listShares(apiClient) {
  const response = await apiClient.get('/shares');
  return response.data;
}
