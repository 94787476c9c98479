/** @returns {Promise<{waitingPeriodDays: number}>} */
export async function updateEmergencyPlan(apiClient, vaultId, plan) {
  const response = await apiClient.put(`/vaults/${vaultId}/emergency-plan`, plan);
  return response.data;
}
