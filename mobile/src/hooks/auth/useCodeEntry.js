import { resendSignupCode, verifySignupCode } from "../../services/authService";
import { clearPendingSignup, savePendingSignup, useSessionStore } from "../../stores/sessionStore";
import { beginSession } from "../../sync/sessionLifecycle";
import { getNowMs } from "../../utils/dates";
import useDisclosure from "../useDisclosure";
import useEmailCode from "./useEmailCode";

export default function useCodeEntry() {
  const { signupToken, email, codeSentAtMs } = useSessionStore((state) => state.pendingSignup);
  const helpDisclosure = useDisclosure();

  const emailCode = useEmailCode({
    codeSentAtMs,
    async onVerify(code) {
      const { token } = await verifySignupCode({ signupToken, code });
      await beginSession(token);
    },
    async onResend() {
      await resendSignupCode({ signupToken });
      await savePendingSignup({ signupToken, email, codeSentAtMs: getNowMs() });
    },
  });

  return { email, emailCode, helpDisclosure, cancelSignup: clearPendingSignup };
}
