import { CODE_LENGTH, CODE_RESEND_DELAY_MS } from "@bideworth/domain/auth";
import { SECOND_MS } from "@bideworth/domain/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getNowMs } from "../../utils/dates";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useCountdown from "../useCountdown";

/** Holds the entry of an e-mailed code: it submits at the last digit, and times Resend and the lockout. */
export default function useEmailCode({ codeSentAtMs, onVerify, onResend }) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [lockedUntilMs, setLockedUntilMs] = useState(0);
  const lockoutSeconds = useCountdown(lockedUntilMs);
  const resendDelaySeconds = useCountdown(codeSentAtMs + CODE_RESEND_DELAY_MS);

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
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) requestAction.runAction(() => onVerify(nextCode));
  }

  async function resendCode() {
    if (await requestAction.runAction(onResend)) showSuccessToast(t("auth.code.resent"));
  }

  const wasLocked = requestAction.error?.code === "code_locked";
  return {
    code,
    changeCode,
    resendCode,
    resendDelaySeconds,
    lockoutMinutes: Math.ceil(lockoutSeconds / 60),
    needsNewCode: wasLocked,
    isPending: requestAction.isPending,
    errorText: wasLocked ? null : requestAction.errorText,
  };
}
