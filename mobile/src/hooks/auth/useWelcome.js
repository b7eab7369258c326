import { useState } from "react";
import { requestLogin, requestSignup } from "../../services/authService";
import { savePendingSignup } from "../../stores/sessionStore";
import { getNowMs } from "../../utils/dates";
import { parseEmail } from "../../utils/parseEmail";
import useCredentialForm from "./useCredentialForm";
import useSignInStep from "./useSignInStep";

async function signUp(credentials) {
  const { signupToken } = await requestSignup(credentials);
  await savePendingSignup({ signupToken, email: credentials.email, codeSentAtMs: getNowMs() });
}

export default function useWelcome() {
  const [mode, setMode] = useState("login");
  const continueSignIn = useSignInStep();
  const isSignup = mode === "signup";

  async function submitCredentials({ email, password }) {
    const credentials = { email: parseEmail(email), password };
    if (isSignup) await signUp(credentials);
    else await continueSignIn(await requestLogin(credentials));
  }
  const form = useCredentialForm({ email: "", password: "" }, submitCredentials, { isSignup });

  function changeMode(nextMode) {
    form.clearError();
    setMode(nextMode);
  }

  return { mode, changeMode, isSignup, form };
}
