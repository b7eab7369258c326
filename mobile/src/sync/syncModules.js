import { appLockModule } from "./appLock";
import { bankUpdatesModule } from "./bankUpdates";
import { dayQueueModule } from "./dayQueue";
import { dayTrackingModule } from "./dayTracking";
import { localFilesModule } from "./localFiles";
import { messageQueueModule } from "./messageQueue";
import { partnerUpdatesModule } from "./partnerUpdates";
import { pushAlertsModule } from "./pushAlerts";
import { socketConnectionModule } from "./socketConnection";

/**
 * The parts of the app that run without React. Every method is optional.
 *
 * - defineBackgroundTasks(): while the entry module loads
 * - loadState(): before the first render
 * - start(): when a session begins or is restored; returns the function that stops it
 * - synchronize(): after start, on reconnect, on return to the foreground, and periodically;
 *   it must not reject
 * - countUnsentItems(): for the sign-out warning
 * - clearUserData(): on sign-out, on revocation, and before a different user signs in
 */
export const SYNC_MODULES = [
  appLockModule,
  bankUpdatesModule,
  dayQueueModule,
  dayTrackingModule,
  localFilesModule,
  messageQueueModule,
  partnerUpdatesModule,
  pushAlertsModule,
  socketConnectionModule,
];
