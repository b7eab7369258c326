import { registerRootComponent } from "expo";
import App from "./App";
import { configureHttpClient } from "./services/httpClient";
import { handleSessionEnd } from "./sync/sessionLifecycle";
import { SYNC_MODULES } from "./sync/syncModules";
import { registerAdapters } from "./utils/adapterRegistry";

/** Wires the app to its server and adapters. Background tasks must be defined synchronously here. */
export function registerApp({ apiUrl, adapters }) {
  if (typeof apiUrl !== "string")
    throw new Error("apiUrl is not set; build with PUBLIC_URL set to the server's address");
  registerAdapters(adapters);
  adapters.device.keepSplashScreen();
  configureHttpClient({ apiUrl, onSessionEnd: handleSessionEnd });
  for (const syncModule of SYNC_MODULES) syncModule.defineBackgroundTasks?.();
  registerRootComponent(App);
}
