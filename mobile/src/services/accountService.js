import { httpClient } from "./httpClient";

export const ACCOUNTS_RESOURCE = {
  name: "accounts",
  isPersisted: true,
  fetchData: (params) => httpClient.get("/accounts", { params }),
};

export const NET_WORTH_RESOURCE = {
  name: "netWorth",
  isPersisted: true,
  fetchData: (params) => httpClient.get("/net-worth", { params }),
};

export function createAccount(account) {
  return httpClient.post("/accounts", account);
}

export function saveAccountChanges(accountId, changes) {
  return httpClient.patch(`/accounts/${accountId}`, changes);
}

export function deleteAccount(accountId) {
  return httpClient.delete(`/accounts/${accountId}`);
}

export function requestMerge({ accountId, keptAccountId, allowsWiderSharing }) {
  return httpClient.post(`/accounts/${accountId}/merge`, { keptAccountId, allowsWiderSharing });
}

export function deleteMerge(accountId) {
  return httpClient.delete(`/accounts/${accountId}/merge`);
}

export function saveDistinctAccounts({ accountId, keptAccountId }) {
  return httpClient.post(`/accounts/${accountId}/distinct`, { keptAccountId });
}

export function createProperty(property) {
  return httpClient.post("/properties", property);
}

export function replaceProperty(accountId, property) {
  return httpClient.put(`/properties/${accountId}`, property);
}

export function saveCustomRate(customRate) {
  return httpClient.put("/custom-rates", customRate);
}
