import { createStore } from 'zustand';
import { createApiClient } from '../services/api-client';
import { pruneOnAccessChange } from './access-pruning';
import { createAccountStorage } from './account-storage';
import { createPreferencesStore } from './preferences';
import { createQueryClient } from './query-client';
import { persistQueries, restoreQueries } from './query-persistence';
import { createSessionStore } from './session';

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
  }

  function closeAccount() {
    accountSubscriptions.forEach((unsubscribe) => unsubscribe());
    accountSubscriptions = [];
    queryClient.clear();
  }

  async function eraseAccount() {
    closeAccount();
    preferencesStore.setState({ isAppLockEnabled: true });
    await accountStorage.erase();
  }

  /** Restores the stored session and follows the network. Returns the function that stops both. */
  function start() {
    const unsubscribe = adapters.network.subscribe((isConnected) =>
      connectionStore.setState({ isConnected }),
    );
    preferencesStore.persist.rehydrate().then(sessionStore.getState().restore);
    return () => {
      unsubscribe();
      closeAccount();
    };
  }

  return { ...dependencies, preferencesStore, connectionStore, start };
}
