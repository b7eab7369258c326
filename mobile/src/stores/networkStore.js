import { create } from "zustand";
import { setDeviceOnline } from "../services/httpClient";
import { getAdapters } from "../utils/adapterRegistry";

export const useNetworkStore = create(() => ({ isOnline: true }));

/** Follows the device's connectivity. Returns the function that stops. */
export function startNetworkMonitor() {
  return getAdapters().network.subscribe((isOnline) => {
    setDeviceOnline(isOnline);
    useNetworkStore.setState({ isOnline });
  });
}
