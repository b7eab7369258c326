import { httpClient } from "./httpClient";

export const RESIDENCY_RESOURCE = {
  name: "residency",
  isPersisted: true,
  fetchData: () => httpClient.get("/residency"),
};

export function uploadDayWrites({ uploadId, dayWrites }) {
  return httpClient.post("/days", { uploadId, dayWrites });
}

export function saveLimit(countryCode, limit) {
  return httpClient.put(`/residency/limits/${countryCode}`, limit);
}

export function resetLimit(countryCode) {
  return httpClient.delete(`/residency/limits/${countryCode}`);
}
