/**
 * Applies a saved change to cached data; data that is not cached stays absent. A request in flight
 * may predate the change, so it is restarted.
 */
export async function updateCachedData(queryClient, queryKey, updateData) {
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  if (isFetching) await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => data && updateData(data));
  if (isFetching) queryClient.invalidateQueries({ queryKey });
}

export function upsertCachedRecord(queryClient, queryKey, record) {
  return updateCachedData(queryClient, queryKey, (records) =>
    records.some(({ id }) => id === record.id)
      ? records.map((cachedRecord) => (cachedRecord.id === record.id ? record : cachedRecord))
      : [...records, record],
  );
}

export function removeCachedRecord(queryClient, queryKey, recordId) {
  return updateCachedData(queryClient, queryKey, (records) =>
    records.filter(({ id }) => id !== recordId),
  );
}
