/** @returns {Promise<import('./api-types').Document[]>} */
export async function listDocuments(apiClient, vaultId) {
  const response = await apiClient.get(`/vaults/${vaultId}/documents`);
  return response.data;
}

/** @returns {Promise<import('./api-types').Document>} */
export async function updateDocument(apiClient, document) {
  const response = await apiClient.put(`/documents/${document.id}`, document);
  return response.data;
}

export async function deleteDocument(apiClient, documentId) {
  await apiClient.delete(`/documents/${documentId}`);
}
