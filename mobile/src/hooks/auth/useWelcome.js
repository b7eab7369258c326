import { newPasswordSchema } from "@bideworth/domain/auth";
import { useState } from "react";
import { requestLogin, requestSignup } from "../../services/authService";
import { savePendingSignup } from "../../stores/sessionStore";
import { getNowMs } from "../../utils/dates";
import { parseEmail } from "../../utils/parseEmail";
import useAction from "../useAction";
import useSignInStep from "./useSignInStep";

async function signUp(credentials) {
  const { signupToken } = await requestSignup(credentials);
  await savePendingSignup({ signupToken, email: credentials.email, codeSentAtMs: getNowMs() });
}

export default function useWelcome() {
  const [mode, setMode] = useState("login");
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");
  const continueSignIn = useSignInStep();
  const logIn = async (credentials) => continueSignIn(await requestLogin(credentials));
  const isSignup = mode === "signup";
  const submitCredentials = isSignup ? signUp : logIn;
  const submitAction = useAction(() => submitCredentials({ email: parseEmail(email), password }), {
    hasInlineError: true,
  });

  const isPasswordReady = isSignup
    ? newPasswordSchema.safeParse(password).success
    : password !== "";
  const canSubmit = email.trim() !== "" && isPasswordReady;
  const isEmailError = submitAction.error?.code === "email_invalid";

  function changeMode(nextMode) {
    submitAction.clearError();
    setMode(nextMode);
  }

  return {
    mode,
    changeMode,
    isSignup,
    email,
    setEmail,
    password,
    setPassword,
    canSubmit,
    submitForm: () => canSubmit && submitAction.runAction(),
    isSubmitting: submitAction.isPending,
    emailErrorText: isEmailError ? submitAction.errorText : null,
    formErrorText: isEmailError ? null : submitAction.errorText,
  };
}
