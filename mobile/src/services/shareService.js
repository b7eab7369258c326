import { httpClient } from "./httpClient";

export const SHARES_RESOURCE = {
  name: "shares",
  fetchData: () => httpClient.get("/partner-shares"),
};

export function createShare({ email, accountIds }) {
  return httpClient.post("/partner-shares", { email, accountIds });
}

export function acceptShare(shareId) {
  return httpClient.post(`/partner-shares/${shareId}/accept`);
}

export function saveSharedAccounts(shareId, accountIds) {
  return httpClient.put(`/partner-shares/${shareId}/accounts`, { accountIds });
}

export function deleteShare(shareId) {
  return httpClient.delete(`/partner-shares/${shareId}`);
}
