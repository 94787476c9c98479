import { createStore } from 'zustand';

const LOCK_TIMEOUT_MS = 5 * 60_000;

/** Locks at start-up and after time in the background, where the device has a passcode. */
export function createAppLock({ adapters, sessionStore, preferencesStore }) {
  const { appState, biometrics, crashReporter } = adapters;
  const store = createStore(() => ({ isAvailable: false, isLocked: false }));
  let backgroundedAt = null;

  async function checkAvailability() {
    const isAvailable = await biometrics.isAvailable().catch((error) => {
      crashReporter.captureError(error);
      return store.getState().isAvailable;
    });
    store.setState({ isAvailable });
    return isAvailable;
  }

  async function lock() {
    const { isAppLockEnabled } = preferencesStore.getState();
    // The last known availability locks at once, so that no frame shows content during the check.
    store.setState({ isLocked: isAppLockEnabled && store.getState().isAvailable });
    store.setState({ isLocked: (await checkAvailability()) && isAppLockEnabled });
  }

  function handleAppState(state) {
    if (state === 'background') backgroundedAt ??= Date.now();
    if (state !== 'active' || backgroundedAt === null) return;

    const elapsedMs = Date.now() - backgroundedAt;
    backgroundedAt = null;
    // A negative duration means that the clock was set back, which must not avoid the lock.
    if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) lock();
    else checkAvailability();
  }

  function handleSessionChange(session, previousSession) {
    const hasSignedIn = previousSession.isReady && !previousSession.token && session.token;
    if (hasSignedIn) store.setState({ isLocked: false });
  }

  return {
    store,
    lock,

    /** Unlocks without a prompt if the device's passcode has been removed meanwhile. */
    async unlock(promptMessage) {
      if ((await checkAvailability()) && !(await biometrics.authenticate(promptMessage))) return;
      store.setState({ isLocked: false });
    },

    subscribe() {
      const subscriptions = [
        appState.subscribe(handleAppState),
        sessionStore.subscribe(handleSessionChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
