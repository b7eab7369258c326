import { useNavigation } from "@react-navigation/native";
import { resendSignupCode, verifySignupCode } from "../../services/authService";
import { clearPendingSignup, savePendingSignup, useSessionStore } from "../../stores/sessionStore";
import { beginSession } from "../../sync/sessionLifecycle";
import { getNowMs } from "../../utils/dates";
import { showErrorToast } from "../../utils/toasts";
import useDisclosure from "../useDisclosure";
import useEmailCode from "./useEmailCode";

/** Returns to Welcome when the sign-up expired, or was confirmed and the response was lost. */
async function handleSignupError(error) {
  if (error.code === "challenge_expired") {
    await clearPendingSignup();
    showErrorToast({ code: "signup_ended" });
  }
  throw error;
}

export default function useCodeEntry() {
  const navigation = useNavigation();
  const { signupToken, email, codeSentAtMs } = useSessionStore((state) => state.pendingSignup);
  const helpDisclosure = useDisclosure();

  const emailCode = useEmailCode({
    codeSentAtMs,
    async onVerify(code) {
      const { token, user } = await verifySignupCode({ signupToken, code }).catch(
        handleSignupError,
      );
      await beginSession(token, user);
    },
    async onResend() {
      await resendSignupCode({ signupToken }).catch(handleSignupError);
      await savePendingSignup({ signupToken, email, codeSentAtMs: getNowMs() });
    },
  });

  function openEmailChange() {
    emailCode.resetInput();
    navigation.navigate("ChangeSignupEmail");
  }

  return { email, emailCode, openEmailChange, helpDisclosure, cancelSignup: clearPendingSignup };
}
