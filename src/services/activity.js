/** @returns {Promise<import('./api-types').ActivityItem[]>} Newest first, older than `before`. */
export async function listActivity(apiClient, vaultId, { before, limit }) {
  const response = await apiClient.get(`/vaults/${vaultId}/activity`, {
    params: { before, limit },
  });
  return response.data;
}

export async function undoActivity(apiClient, activityId) {
  await apiClient.post(`/activity/${activityId}/undo`);
}
