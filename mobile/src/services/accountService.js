import { httpClient } from "./httpClient";

export const ACCOUNTS_RESOURCE = {
  name: "accounts",
  isPersisted: true,
  fetchData: () => httpClient.get("/accounts"),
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

export function saveCustomRate(customRate) {
  return httpClient.put("/custom-rates", customRate);
}
