import { CODE_RESEND_DELAY_MS } from "@bideworth/domain/auth";
import { useTranslation } from "react-i18next";
import { showSuccessToast } from "../../utils/toasts";
import useCountdown from "../useCountdown";
import useCodeInput from "./useCodeInput";

/** Adds Resend and its delay to useCodeInput. */
export default function useEmailCode({ codeSentAtMs, onVerify, onResend }) {
  const { t } = useTranslation();
  const codeInput = useCodeInput(onVerify);
  const resendDelaySeconds = useCountdown(codeSentAtMs + CODE_RESEND_DELAY_MS);

  async function resendCode() {
    if (await codeInput.runRequest(onResend)) showSuccessToast(t("auth.code.resent"));
  }

  return { ...codeInput, needsNewCode: codeInput.wasLocked, resendCode, resendDelaySeconds };
}
