import { httpClient } from "./httpClient";

export const SESSIONS_RESOURCE = {
  name: "sessions",
  fetchData: () => httpClient.get("/me/sessions"),
};

export function revokeSession(sessionId) {
  return httpClient.delete(`/me/sessions/${sessionId}`);
}

export function revokeOtherSessions() {
  return httpClient.delete("/me/sessions");
}

export function verifyPassword(password) {
  return httpClient.post("/me/password/verify", { password });
}

export function savePassword({ password, newPassword }) {
  return httpClient.put("/me/password", { password, newPassword });
}

export function requestEmailChange({ email, password }) {
  return httpClient.post("/me/email", { email, password });
}

export function resendEmailChangeCode(changeToken) {
  return httpClient.post("/me/email/resend", { changeToken });
}

export function verifyEmailChangeCode({ changeToken, code }) {
  return httpClient.post("/me/email/verify", { changeToken, code });
}

export function startTwoStepSetup(password) {
  return httpClient.post("/me/two-step", { password });
}

export function confirmTwoStepSetup(code) {
  return httpClient.post("/me/two-step/verify", { code });
}

export function renewRecoveryCodes(password) {
  return httpClient.post("/me/two-step/recovery-codes", { password });
}

export function disableTwoStep(password) {
  return httpClient.post("/me/two-step/disable", { password });
}
