import { syncConnection } from "@bideworth/backend/src/services/money/bankSyncService.js";
import {
  acceptConsent,
  startConnection,
} from "@bideworth/backend/src/services/money/connectionService.js";

/** Approves a fake bank's consent and runs the first sync here, with no job. Returns the connection's id. */
export async function linkFakeBank(dependencies, { userId, institutionId }) {
  const { connectionId, consentUrl } = await startConnection(dependencies, {
    userId,
    institutionId,
  });
  const callbackParameters = Object.fromEntries(new URL(consentUrl).searchParams);
  await acceptConsent(dependencies, { userId, connectionId, callbackParameters });
  await syncConnection(dependencies, { connectionId });
  return connectionId;
}
