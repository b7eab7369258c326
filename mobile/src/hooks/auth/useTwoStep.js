import { twoStepCodeSchema } from "@bideworth/domain/auth";
import { useState } from "react";
import { verifyTwoStepCode } from "../../services/authService";
import useCodeInput from "./useCodeInput";
import useSignInStep from "./useSignInStep";

export default function useTwoStep({ twoStepToken }) {
  const continueSignIn = useSignInStep();
  const [isRecovery, setIsRecovery] = useState(false);
  const [recoveryCode, setRecoveryCode] = useState("");
  const verifyCode = async (code) =>
    continueSignIn(await verifyTwoStepCode({ twoStepToken, code }));
  const codeInput = useCodeInput(verifyCode);
  const canSubmit = twoStepCodeSchema.safeParse(recoveryCode).success && !codeInput.isLocked;

  function toggleRecovery() {
    codeInput.clearError();
    setIsRecovery(!isRecovery);
  }

  return {
    codeInput,
    isRecovery,
    toggleRecovery,
    recoveryCode,
    setRecoveryCode,
    canSubmit,
    submitRecoveryCode: () => canSubmit && codeInput.runRequest(() => verifyCode(recoveryCode)),
  };
}
