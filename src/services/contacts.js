/** @returns {Promise<import('./api-types').Contact[]>} */
export async function listContacts(apiClient, vaultId) {
  const response = await apiClient.get(`/vaults/${vaultId}/contacts`);
  return response.data;
}

/** @returns {Promise<import('./api-types').Contact>} */
export async function createContact(apiClient, vaultId, contact) {
  const response = await apiClient.post(`/vaults/${vaultId}/contacts`, contact);
  return response.data;
}

/** @returns {Promise<import('./api-types').Contact>} */
export async function updateContact(apiClient, contact) {
  const response = await apiClient.put(`/contacts/${contact.id}`, contact);
  return response.data;
}

export async function deleteContact(apiClient, contactId) {
  await apiClient.delete(`/contacts/${contactId}`);
}

/** @returns {Promise<import('./api-types').Contact[]>} */
export async function updateCallOrder(apiClient, vaultId, contactIds) {
  const response = await apiClient.put(`/vaults/${vaultId}/call-order`, { contactIds });
  return response.data;
}
