import { CODE_LENGTH } from "@bideworth/domain/auth";
import { SECOND_MS } from "@bideworth/domain/calendar";
import { useState } from "react";
import { getNowMs } from "../../utils/dates";
import useAction from "../useAction";
import useCountdown from "../useCountdown";

/**
 * Holds the entry of a 6-digit code: it calls onVerify at the last digit, and times the lockout.
 * `runRequest(request)` runs any other request that the same lockout applies to.
 */
export default function useCodeInput(onVerify) {
  const [code, setCode] = useState("");
  const [lockedUntilMs, setLockedUntilMs] = useState(0);
  const lockoutSeconds = useCountdown(lockedUntilMs);

  async function sendRequest(request) {
    try {
      await request();
    } catch (error) {
      if (error.code === "code_locked")
        setLockedUntilMs(getNowMs() + error.details.retryAfterSeconds * SECOND_MS);
      throw error;
    } finally {
      setCode("");
    }
  }
  const requestAction = useAction(sendRequest, { hasInlineError: true });

  function changeCode(nextCode) {
    if (requestAction.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) requestAction.runAction(() => onVerify(nextCode));
  }

  function resetInput() {
    setCode("");
    setLockedUntilMs(0);
    requestAction.clearError();
  }

  const wasLocked = requestAction.error?.code === "code_locked";
  return {
    code,
    changeCode,
    resetInput,
    runRequest: requestAction.runAction,
    isLocked: lockoutSeconds > 0,
    wasLocked,
    lockoutMinutes: Math.ceil(lockoutSeconds / 60),
    isPending: requestAction.isPending,
    errorText: wasLocked ? null : requestAction.errorText,
    clearError: requestAction.clearError,
  };
}
