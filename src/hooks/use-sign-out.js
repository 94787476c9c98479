import { useTranslation } from 'react-i18next';
import { logOut } from '../services/auth';
import { isConnectionError } from '../utils/api-error';
import { useConfirm } from './use-dialog';
import { useRuntime } from './use-runtime';
import { useUnfinishedUploadCount } from './use-uploads';

/** Returns a function that asks for confirmation, and resolves to whether the user signed out. */
export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { adapters, apiClient, sessionStore } = useRuntime();
  const uploadCount = useUnfinishedUploadCount();

  return async function signOut() {
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      isDestructive: uploadCount > 0,
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message', { count: uploadCount }),
      confirmLabel: t('settings.signOut.action'),
    });
    if (!isConfirmed) return false;

    // The phone is cleared without waiting for the server, which may be unreachable.
    logOut(apiClient, sessionStore.getState().token).catch((error) => {
      if (!isConnectionError(error)) adapters.crashReporter.captureError(error);
    });
    await sessionStore.getState().signOut();
    return true;
  };
}
