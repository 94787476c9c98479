/** @returns {Promise<import('./api-types').Session[]>} */
export async function listSessions(apiClient) {
  const response = await apiClient.get('/me/sessions');
  return response.data;
}

export async function deleteSession(apiClient, sessionId) {
  await apiClient.delete(`/me/sessions/${sessionId}`);
}
