import { getAdapters } from "../utils/adapterRegistry";
import { httpClient } from "./httpClient";

export const SUPPORT_RESOURCE = { name: "support", fetchData: () => httpClient.get("/support") };

/** Resolves with `{ token, user }`, or `{ twoStepToken }` when a second step is needed. */
function postSignInStep(path, body) {
  return httpClient.post(path, { ...body, deviceName: getAdapters().device.getName() });
}

export function requestSignup({ email, password }) {
  return httpClient.post("/auth/signup", { email, password });
}

export function verifySignupCode({ signupToken, code }) {
  return postSignInStep("/auth/verify", { signupToken, code });
}

export function resendSignupCode({ signupToken, email }) {
  return httpClient.post("/auth/resend", { signupToken, email });
}

export function requestLogin({ email, password }) {
  return postSignInStep("/auth/login", { email, password });
}

export function verifyTwoStepCode({ twoStepToken, code }) {
  return postSignInStep("/auth/totp", { twoStepToken, code });
}

export function requestPasswordReset({ email, newPassword }) {
  return httpClient.post("/auth/password-reset", { email, newPassword });
}

export function resendResetCode(resetToken) {
  return httpClient.post("/auth/password-reset/resend", { resetToken });
}

export function verifyResetCode({ resetToken, code }) {
  return postSignInStep("/auth/password-reset/verify", { resetToken, code });
}

export function requestLogout(logoutKey) {
  return httpClient.post("/auth/revoke", { logoutKey });
}
