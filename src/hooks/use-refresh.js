import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Returns a function that refetches every list in use; requests in flight are not repeated. */
export function useRefetchLists() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    [queryClient],
  );
}

/** State and handler for pull to refresh. */
export function useRefresh() {
  const refetchLists = useRefetchLists();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await refetchLists();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}

export function useRefreshOnFocus() {
  const refetchLists = useRefetchLists();
  useFocusEffect(
    useCallback(() => {
      refetchLists();
    }, [refetchLists]),
  );
}
