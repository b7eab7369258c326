import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { resendSignupCode } from "../../services/authService";
import { savePendingSignup, useSessionStore } from "../../stores/sessionStore";
import { getNowMs } from "../../utils/dates";
import { parseEmail } from "../../utils/parseEmail";
import useAction from "../useAction";

export default function useChangeSignupEmail() {
  const navigation = useNavigation();
  const pendingSignup = useSessionStore((state) => state.pendingSignup);
  const [email, setEmail] = useState(pendingSignup.email);

  async function sendCode() {
    const signup = { signupToken: pendingSignup.signupToken, email: parseEmail(email) };
    await resendSignupCode(signup);
    await savePendingSignup({ ...signup, codeSentAtMs: getNowMs() });
    navigation.goBack();
  }

  return { email, setEmail, sendAction: useAction(sendCode, { hasInlineError: true }) };
}
