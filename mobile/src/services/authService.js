import { httpClient } from "./httpClient";

export const SUPPORT_RESOURCE = { name: "support", fetchData: () => httpClient.get("/support") };

export function requestSignup({ email, password }) {
  return httpClient.post("/auth/signup", { email, password });
}

export function verifySignupCode({ signupToken, code }) {
  return httpClient.post("/auth/verify", { signupToken, code });
}

export function resendSignupCode({ signupToken, email }) {
  return httpClient.post("/auth/resend", { signupToken, email });
}

export function requestLogin({ email, password }) {
  return httpClient.post("/auth/login", { email, password });
}

export function requestLogout() {
  return httpClient.post("/auth/logout");
}
