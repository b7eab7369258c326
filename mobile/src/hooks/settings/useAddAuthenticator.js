import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { confirmTwoStepSetup } from "../../services/securityService";
import { applyProfileChanges } from "../../stores/sessionStore";
import { getAdapters } from "../../utils/adapterRegistry";
import { showErrorToast } from "../../utils/toasts";
import useCodeInput from "../auth/useCodeInput";
import useBackGuard from "../useBackGuard";
import useCopyText from "./useCopyText";

/** Holds the two steps of enrolment: handing the key to an authenticator, then entering its code. */
export default function useAddAuthenticator({ secret, otpauthUrl }) {
  const navigation = useNavigation();
  const [isCodeStep, setIsCodeStep] = useState(false);

  async function confirmCode(code) {
    const { recoveryCodes } = await confirmTwoStepSetup(code);
    await applyProfileChanges({ twoStepOn: true, recoveryCodeCount: recoveryCodes.length });
    navigation.replace("RecoveryCodes", { recoveryCodes });
  }

  async function openAuthenticator() {
    try {
      await getAdapters().browser.openUrl(otpauthUrl);
      setIsCodeStep(true);
    } catch {
      showErrorToast({ code: "authenticator_missing" });
    }
  }

  return {
    isCodeStep,
    showCodeStep: () => setIsCodeStep(true),
    openAuthenticator,
    copySecret: useCopyText(secret),
    codeInput: useCodeInput(confirmCode),
    backGuard: useBackGuard({ onStepBack: isCodeStep ? () => setIsCodeStep(false) : undefined }),
  };
}
