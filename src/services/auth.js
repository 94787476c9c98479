/** @returns {Promise<import('./api-types').Challenge>} */
export async function signUp(apiClient, { email, password, displayLabel }) {
  const response = await apiClient.post('/auth/signup', { email, password, displayLabel });
  return response.data;
}

/** @returns {Promise<import('./api-types').Challenge>} */
export async function requestEmailLink(apiClient, { email }) {
  const response = await apiClient.post('/auth/email-link', { email });
  return response.data;
}

/** @returns {Promise<import('./api-types').Challenge>} */
export async function requestPasswordReset(apiClient, { email, password }) {
  const response = await apiClient.post('/auth/password-reset', { email, password });
  return response.data;
}

export async function resendCode(apiClient, challengeId) {
  await apiClient.post('/auth/resend', { challengeId });
}

/** @returns {Promise<import('./api-types').SignIn>} */
export async function verifyCode(apiClient, credentials) {
  const response = await apiClient.post('/auth/verify', credentials);
  return response.data;
}

/** @returns {Promise<import('./api-types').SignIn>} */
export async function logIn(apiClient, credentials) {
  const response = await apiClient.post('/auth/login', credentials);
  return response.data;
}

export async function logOut(apiClient, sessionToken) {
  await apiClient.post('/auth/logout', undefined, { sessionToken });
}
