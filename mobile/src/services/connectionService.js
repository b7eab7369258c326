import { SECOND_MS } from "@bideworth/domain/calendar";
import { httpClient } from "./httpClient";

const REFRESH_TIMEOUT_MS = 45 * SECOND_MS;

export const INSTITUTIONS_RESOURCE = {
  name: "institutions",
  fetchData: () => httpClient.get("/institutions"),
};

export function startConnection({ institutionId, connectionId }) {
  return httpClient.post("/connections/start", { institutionId, connectionId });
}

export function completeConnection(connectionId, callbackUrl) {
  return httpClient.post(`/connections/${connectionId}/complete`, { callbackUrl });
}

/** Resolves when every bank has answered or failed. */
export function requestBankRefresh() {
  return httpClient.post("/connections/refresh", {}, { timeout: REFRESH_TIMEOUT_MS });
}

export function deleteConnection(connectionId) {
  return httpClient.delete(`/connections/${connectionId}`);
}

export function fetchConnectionStatus(connectionId) {
  return httpClient.get(`/connections/${connectionId}/status`);
}
