import { SECOND_MS } from "@bideworth/domain/calendar";
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";

const OFFLINE_POLL_INTERVAL_MS = 3 * SECOND_MS;

export const network = {
  /** Calls listener(isOnline) with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener) {
    let wasOnline;

    function handleState({ type }) {
      // Android's isConnected is false on a transport that the module does not know, such as USB.
      const isOnline = type !== NetworkStateType.NONE;
      if (isOnline !== wasOnline) listener(isOnline);
      wasOnline = isOnline;
    }

    getNetworkStateAsync().then(handleState);
    const subscription = addNetworkStateListener(handleState);
    // Android can send no event for a connection that returned while the app was in the background.
    const intervalId = setInterval(() => {
      if (!wasOnline) getNetworkStateAsync().then(handleState);
    }, OFFLINE_POLL_INTERVAL_MS);

    return () => {
      subscription.remove();
      clearInterval(intervalId);
    };
  },
};
