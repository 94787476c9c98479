import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { listActivity, undoActivity } from '../services/activity';
import { queryKeys } from '../store/query-keys';
import { isActivityShown } from '../utils/activity';
import { useApiClient, useRuntime } from './use-runtime';

const PAGE_SIZE = 50;
// Activity quotes earlier revisions, so it is held only while a screen shows it.
const UNCACHED = { staleTime: 0, gcTime: 0 };

function getActivityKey(vaultId, scope) {
  return [...queryKeys.vault(vaultId), 'activity', scope];
}

export function useActivity(vaultId) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...UNCACHED,
    queryKey: getActivityKey(vaultId, 'pages'),
    queryFn: ({ pageParam }) =>
      listActivity(apiClient, vaultId, { before: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1).id : undefined),
  });
}

/** Returns the newest activity item, or undefined. */
export function useLatestActivity(vaultId) {
  const apiClient = useApiClient();
  const { data } = useQuery({
    ...UNCACHED,
    queryKey: getActivityKey(vaultId, 'latest'),
    queryFn: () => listActivity(apiClient, vaultId, { limit: PAGE_SIZE }),
  });
  return data?.find(isActivityShown);
}

export function useUndoActivity(vaultId) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (activityId) => undoActivity(apiClient, activityId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.vault(vaultId) }),
  });
}
