/** @returns {Promise<import('./api-types').TwoStepSetup>} */
export async function startTwoStepSetup(apiClient) {
  const response = await apiClient.post('/me/two-step/setup');
  return response.data;
}

/** @returns {Promise<import('./api-types').RecoveryCodes>} */
export async function enableTwoStep(apiClient, code) {
  const response = await apiClient.post('/me/two-step', { code });
  return response.data;
}

export async function disableTwoStep(apiClient) {
  await apiClient.delete('/me/two-step');
}
