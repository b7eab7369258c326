import { AppError } from "@bideworth/domain/errors";
import { CONSENT_RETURN_URL } from "@bideworth/domain/money";
import { useEffect, useState } from "react";
import {
  completeConnection,
  deleteConnection,
  fetchConnectionStatus,
  startConnection,
} from "../../services/connectionService";
import { invalidateResources } from "../../stores/responseCacheStore";
import { getAdapters } from "../../utils/adapterRegistry";
import { getErrorText } from "../../utils/errorText";

const POLL_INTERVAL_MS = 400;
const INITIAL_PROGRESS = { stage: "linking" };

async function waitForFirstSync(connectionId, signal) {
  let connection = await fetchConnectionStatus(connectionId);
  while (connection.status === "linking" && !signal.aborted) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    connection = await fetchConnectionStatus(connectionId);
  }
  if (connection.problemCode)
    throw new AppError(connection.problemCode, `connectionId ${connectionId} failed to sync`);
  return connection;
}

async function linkBank(target, { signal, onProgress }) {
  const { connectionId, consentUrl } = await startConnection(target);
  const callbackUrl = signal.aborted
    ? null
    : await getAdapters().browser.openAuthSession(consentUrl, CONSENT_RETURN_URL);
  if (!callbackUrl) {
    if (!target.connectionId) await deleteConnection(connectionId);
    throw new AppError("consent_cancelled", "The browser closed before the consent callback");
  }
  await completeConnection(connectionId, callbackUrl);

  onProgress({ stage: "fetching" });
  const { accountCount } = await waitForFirstSync(connectionId, signal);
  invalidateResources();
  onProgress({ stage: "done", accountCount });
}

/** Links institutionId, or reconnects connectionId, as soon as the screen opens. */
export default function useBankLink({ institutionId, connectionId }) {
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const controller = new AbortController();
    linkBank(
      { institutionId, connectionId },
      { signal: controller.signal, onProgress: setProgress },
    ).catch((error) => setProgress(({ stage }) => ({ stage, errorText: getErrorText(error) })));
    return () => controller.abort();
  }, [institutionId, connectionId, attemptCount]);

  function retryLink() {
    setProgress(INITIAL_PROGRESS);
    setAttemptCount(attemptCount + 1);
  }

  return { ...progress, retryLink };
}
