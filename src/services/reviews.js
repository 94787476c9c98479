/** Marks a record as still correct. Returns it with a new `updatedAt` and the same `version`. */
export async function reviewRecord(apiClient, { vaultId, recordType, recordId }) {
  const paths = {
    entry: `/entries/${recordId}`,
    contact: `/contacts/${recordId}`,
    profile: `/vaults/${vaultId}/profile`,
  };
  const response = await apiClient.post(`${paths[recordType]}/review`);
  return response.data;
}
