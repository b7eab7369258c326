import { httpClient } from "./httpClient";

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

export function fetchConnectionStatus(connectionId) {
  return httpClient.get(`/connections/${connectionId}/status`);
}
