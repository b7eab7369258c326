import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export const network = {
  /** Calls listener(isOnline) with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener) {
    const notifyListener = (state) => listener(state.isConnected !== false);
    getNetworkStateAsync().then(notifyListener);
    const subscription = addNetworkStateListener(notifyListener);
    return () => subscription.remove();
  },
};
