/** @returns {Promise<import('./api-types').User>} */
export async function getUser(apiClient) {
  const response = await apiClient.get('/me');
  return response.data;
}

/** @returns {Promise<import('./api-types').User>} */
export async function updateUser(apiClient, changes) {
  const response = await apiClient.patch('/me', changes);
  return response.data;
}

export async function deleteUser(apiClient) {
  await apiClient.delete('/me');
}

export async function reauthenticate(apiClient, credentials) {
  await apiClient.post('/me/reauthenticate', credentials);
}

/** @returns {Promise<import('./api-types').Challenge>} */
export async function requestPasswordChange(apiClient, password) {
  const response = await apiClient.post('/me/password', { password });
  return response.data;
}

/** @returns {Promise<import('./api-types').Challenge>} */
export async function requestEmailChange(apiClient, email) {
  const response = await apiClient.post('/me/email', { email });
  return response.data;
}

/** @returns {Promise<import('./api-types').User>} */
export async function verifyAccountChange(apiClient, { challengeId, code }) {
  const response = await apiClient.post('/me/verify', { challengeId, code });
  return response.data;
}
