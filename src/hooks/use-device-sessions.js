import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteSession, listSessions } from '../services/sessions';
import { removeCachedRecord } from '../store/cache-updates';
import { useApiClient, useRuntime } from './use-runtime';

const QUERY_KEY = ['sessions'];

export function useDeviceSessions() {
  const apiClient = useApiClient();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => listSessions(apiClient), staleTime: 0 });
}

export function useDeleteDeviceSession() {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (sessionId) => deleteSession(apiClient, sessionId),
    onSuccess: (_, sessionId) => removeCachedRecord(queryClient, QUERY_KEY, sessionId),
  });
}
