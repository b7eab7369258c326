import { dayQueueModule } from "./dayQueue";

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
export const SYNC_MODULES = [dayQueueModule];
