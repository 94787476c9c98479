import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteUser, getUser, updateUser } from '../services/account';
import { useReauthentication } from './use-reauthentication';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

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

export function useDeleteUser() {
  const { t } = useTranslation();
  const { apiClient, sessionStore } = useRuntime();
  const runWithReauthentication = useReauthentication();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => runWithReauthentication(() => deleteUser(apiClient)),
    async onSuccess() {
      await sessionStore.getState().signOut();
      showToast(t('settings.deleteAccount.deleted'));
    },
  });
}
