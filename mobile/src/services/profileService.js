import { httpClient } from "./httpClient";

/** Returns the profile of the current session, or of `token` when a session is being started. */
export function fetchProfile(token) {
  return httpClient.get("/me", token && { headers: { Authorization: `Bearer ${token}` } });
}

export function saveProfileChanges(changes) {
  return httpClient.patch("/me", changes);
}

export function saveOnboardingAnswers(answers) {
  return httpClient.put("/onboarding", answers);
}
