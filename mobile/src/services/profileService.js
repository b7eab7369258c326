import { getToday } from "../utils/dates";
import { shareRemoteFile } from "./fileTransferService";
import { httpClient } from "./httpClient";

export const ONBOARDING_RESOURCE = {
  name: "onboarding",
  fetchData: () => httpClient.get("/onboarding"),
};

/** Returns the profile of the current session, or of `token` when a session is being started. */
export function fetchProfile(token) {
  return httpClient.get("/me", token && { headers: { Authorization: `Bearer ${token}` } });
}

export function saveProfileChanges(changes) {
  return httpClient.patch("/me", changes);
}

export function saveOnboardingAnswers({ moveCountry, moveDate, ...answers }) {
  const isMoving = answers.moving === "yes";
  return httpClient.put("/onboarding", isMoving ? { ...answers, moveCountry, moveDate } : answers);
}

export function shareDataExport() {
  return shareRemoteFile("/me/export", `bideworth-${getToday()}.zip`);
}

export function requestUserDeletion(password) {
  return httpClient.post("/me/delete", { password });
}
