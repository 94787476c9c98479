/** @returns {Promise<import('./api-types').Invitation[]>} */
export async function listInvitations(apiClient) {
  const response = await apiClient.get('/invitations');
  return response.data;
}
