import { useMutation } from '@tanstack/react-query';
import { getUser, updateUser } from '../services/account';
import { useRuntime } from './use-runtime';

/** The user lives in the session store, which screens read; this query only keeps it current. */
export function getUserQuery({ apiClient, sessionStore }) {
  return {
    queryKey: ['user'],
    async queryFn() {
      const user = await getUser(apiClient);
      await sessionStore.getState().setUser(user);
      return user;
    },
  };
}

export function useUpdateUser() {
  const { apiClient, queryClient, sessionStore } = useRuntime();
  return useMutation({
    mutationFn: (changes) => updateUser(apiClient, changes),
    async onSuccess(user) {
      await sessionStore.getState().setUser(user);
      queryClient.invalidateQueries();
    },
  });
}
