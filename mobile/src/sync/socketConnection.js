import { ERROR_STATUSES } from "@bideworth/domain/errors";
import { connectSocket, disconnectSocket, subscribeToSocketEvent } from "../services/socket";
import { useNetworkStore } from "../stores/networkStore";
import { refreshProfile } from "../stores/sessionStore";

function applyNetworkState({ isOnline }) {
  if (isOnline) connectSocket();
  else disconnectSocket();
}

function handleConnectError(error) {
  // The request gets the same 401, and httpClient then ends the session.
  if (ERROR_STATUSES[error.data?.code] === 401) refreshProfile().catch(() => {});
}

function startSocketConnection() {
  const unsubscribeFromErrors = subscribeToSocketEvent("connect_error", handleConnectError);
  const unsubscribeFromNetwork = useNetworkStore.subscribe(applyNetworkState);
  applyNetworkState(useNetworkStore.getState());
  return () => {
    unsubscribeFromErrors();
    unsubscribeFromNetwork();
    disconnectSocket();
  };
}

export const socketConnectionModule = { start: startSocketConnection };
