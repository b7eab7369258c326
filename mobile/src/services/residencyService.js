import { httpClient } from "./httpClient";

export const RESIDENCY_RESOURCE = {
  name: "residency",
  isPersisted: true,
  fetchData: () => httpClient.get("/residency"),
};

export function saveLimit(countryCode, limit) {
  return httpClient.put(`/residency/limits/${countryCode}`, limit);
}

export function resetLimit(countryCode) {
  return httpClient.delete(`/residency/limits/${countryCode}`);
}

export function saveUkTies(startYear, answers) {
  return httpClient.put(`/residency/uk-ties/${startYear}`, answers);
}

export function saveSchengenPreference(isShown) {
  return httpClient.put("/residency/schengen", { isShown });
}

export function getDayReportPath({ countryCode, startYear, format }) {
  return `/residency/reports/${countryCode}/${startYear}?format=${format}`;
}
