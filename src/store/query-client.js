import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { queryKeys } from './query-keys';

const ACCESS_ERROR_CODES = ['access_removed', 'section_forbidden'];
const STALE_WRITE_CODES = [...ACCESS_ERROR_CODES, 'write_forbidden', 'version_conflict'];

export function createQueryClient() {
  const queryClient = new QueryClient({
    // The API client rejects at once while offline. The default network mode would instead pause
    // a query behind a skeleton, and replay a mutation later.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error) {
        if (!ACCESS_ERROR_CODES.includes(error.code)) return;
        queryClient.invalidateQueries({ queryKey: queryKeys.vaults }, { cancelRefetch: false });
      },
    }),
    mutationCache: new MutationCache({
      onError(error) {
        if (STALE_WRITE_CODES.includes(error.code)) queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

/** Calls `listener(query)` whenever a query receives data, from a response or from setQueryData. */
export function subscribeToQueryData(queryClient, listener) {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') listener(event.query);
  });
}
