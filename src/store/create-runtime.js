import { createStore } from 'zustand';
import { createApiClient } from '../services/api-client';
import { pruneOnAccessChange } from './access-pruning';
import { createAccountStorage } from './account-storage';
import { createAppLock } from './app-lock';
import { createOfflineFiles } from './offline-files';
import { createPreferencesStore } from './preferences';
import { createQueryClient } from './query-client';
import { persistQueries, restoreQueries } from './query-persistence';
import { createSessionStore } from './session';
import { createUploadQueue } from './upload-queue';

/** Builds the app's state and clients from the adapters that an entry point passes in. */
export function createRuntime({ adapters, apiUrl }) {
  const queryClient = createQueryClient();
  const accountStorage = createAccountStorage(adapters);
  const preferencesStore = createPreferencesStore(adapters);
  const connectionStore = createStore(() => ({ isConnected: true }));
  const sessionStore = createSessionStore({ adapters, openAccount, eraseAccount });
  const apiClient = createApiClient({
    apiUrl,
    httpAdapter: adapters.httpAdapter,
    getToken: () => sessionStore.getState().token,
    isConnected: () => connectionStore.getState().isConnected,
    onFailure: handleFailedCall,
  });
  const dependencies = { adapters, apiClient, queryClient, sessionStore, accountStorage };
  const uploadQueue = createUploadQueue(dependencies);
  const offlineFiles = createOfflineFiles(dependencies);
  const appLock = createAppLock({ adapters, sessionStore, preferencesStore });
  const { captureError } = adapters.crashReporter;
  let accountSubscriptions = [];

  function handleFailedCall({ error, method, route, token }) {
    adapters.crashReporter.addFailedCall({ method, route, status: error.status });
    const session = sessionStore.getState();
    // Only the API's own refusal of the current token ends the session; no connection fault does.
    if (error.code === 'session_invalid' && token && token === session.token) {
      session.signOut({ wasRevoked: true });
    }
  }

  async function openAccount({ user, encryptionKey }) {
    accountStorage.open(encryptionKey);
    await restoreQueries(dependencies);
    accountSubscriptions = [
      persistQueries(dependencies, user.vaultId),
      pruneOnAccessChange(dependencies),
    ];
    await Promise.all([uploadQueue.start(), offlineFiles.start()]);
  }

  async function closeAccount() {
    accountSubscriptions.forEach((unsubscribe) => unsubscribe());
    accountSubscriptions = [];
    await Promise.all([uploadQueue.stop(), offlineFiles.stop()]);
    queryClient.clear();
  }

  async function eraseAccount() {
    // The next account must not inherit a disabled lock.
    preferencesStore.setState({ isAppLockEnabled: true });
    await Promise.all([closeAccount(), accountStorage.erase()]);
    await adapters.files.clearAccountFiles().catch(captureError);
  }

  async function restoreState() {
    await Promise.all([
      preferencesStore.persist.rehydrate(),
      // A terminated process can leave decrypted copies behind.
      adapters.files.clearTemporaryFiles().catch(captureError),
    ]);
    await appLock.lock();
    await sessionStore.getState().restore();
  }

  /** Restores the stored session and follows the device. Returns the function that stops this. */
  function start() {
    const subscriptions = [
      adapters.network.subscribe((isConnected) => connectionStore.setState({ isConnected })),
      appLock.subscribe(),
    ];
    restoreState();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      closeAccount();
    };
  }

  return {
    ...dependencies,
    preferencesStore,
    connectionStore,
    uploadQueue,
    offlineFiles,
    appLock,
    start,
  };
}
