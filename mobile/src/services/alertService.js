import { httpClient } from "./httpClient";

export const ALERTS_RESOURCE = { name: "alerts", fetchData: () => httpClient.get("/alerts") };

export const ALERT_PREFERENCES_RESOURCE = {
  name: "alertPreferences",
  fetchData: () => httpClient.get("/alert-preferences"),
};

export function markAlertsRead(alertIds) {
  return httpClient.post("/alerts/read", { alertIds });
}

/** preferences: `{ [type]: enabled }` for the types that change. */
export function saveAlertPreferences(preferences) {
  return httpClient.patch("/alert-preferences", preferences);
}
