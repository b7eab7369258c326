import { useNavigation } from "@react-navigation/native";
import { resendSignupCode } from "../../services/authService";
import { savePendingSignup, useSessionStore } from "../../stores/sessionStore";
import { getNowMs } from "../../utils/dates";
import { parseEmail } from "../../utils/parseEmail";
import useCredentialForm from "./useCredentialForm";

export default function useChangeSignupEmail() {
  const navigation = useNavigation();
  const pendingSignup = useSessionStore((state) => state.pendingSignup);

  return useCredentialForm({ email: pendingSignup.email }, async ({ email }) => {
    const signup = { signupToken: pendingSignup.signupToken, email: parseEmail(email) };
    await resendSignupCode(signup);
    await savePendingSignup({ ...signup, codeSentAtMs: getNowMs() });
    navigation.goBack();
  });
}
