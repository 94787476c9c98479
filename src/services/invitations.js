/** @returns {Promise<import('./api-types').Invitation[]>} */
export async function listInvitations(apiClient) {
  const response = await apiClient.get('/invitations');
  return response.data;
}

/**
 * @param {{token: string}|{shareId: string}} reference
 * @returns {Promise<import('./api-types').Invitation>}
 */
export async function previewInvitation(apiClient, reference) {
  const response = await apiClient.post('/shares/preview', reference);
  return response.data;
}

/**
 * @param {{token: string}|{shareId: string}} reference
 * @param {'accept'|'decline'} answer
 * @returns {Promise<import('./api-types').Invitation>}
 */
export async function answerInvitation(apiClient, reference, answer) {
  const response = await apiClient.post(`/shares/${answer}`, reference);
  return response.data;
}
