/** @returns {Promise<import('./api-types').Message[]>} */
export async function listMessages(apiClient, vaultId) {
  const response = await apiClient.get(`/vaults/${vaultId}/messages`);
  return response.data;
}

/** @returns {Promise<import('./api-types').Message>} */
export async function createLetter(apiClient, vaultId, letter) {
  const response = await apiClient.post(`/vaults/${vaultId}/messages`, letter);
  return response.data;
}

/** @returns {Promise<import('./api-types').Message>} */
export async function updateMessage(apiClient, message) {
  const response = await apiClient.put(`/messages/${message.id}`, message);
  return response.data;
}

/** @returns {Promise<import('./api-types').Message>} */
export async function setMessageStatus(apiClient, messageId, status) {
  const response = await apiClient.put(`/messages/${messageId}`, { status });
  return response.data;
}

export async function deleteMessage(apiClient, messageId) {
  await apiClient.delete(`/messages/${messageId}`);
}
