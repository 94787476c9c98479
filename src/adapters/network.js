import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Calls `listener(isConnected)` with the current state and after each change. */
  subscribe(listener) {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      listener(state.isConnected);
    });
    // Android emits no event when the app starts without a network.
    getNetworkStateAsync().then((state) => {
      if (!isInitialStateStale) {
        listener(state.isConnected);
      }
    });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
