import { httpClient } from "./httpClient";

export const DAY_DETAILS_RESOURCE = {
  name: "dayDetails",
  fetchData: ({ date }) => httpClient.get(`/days/${date}/details`),
};

export const TRACKING_RESOURCE = {
  name: "tracking",
  fetchData: () => httpClient.get("/tracking"),
};

export function uploadDayWrites({ uploadId, deviceId, dayWrites }) {
  return httpClient.post("/days", { uploadId, deviceId, dayWrites });
}

export function saveDayDetails(date, { note, documentId }) {
  return httpClient.put(`/days/${date}/details`, { note, documentId });
}

export function registerTrackingDevice(deviceId) {
  return httpClient.put(`/tracking/devices/${deviceId}`);
}

export function unregisterTrackingDevice(deviceId) {
  return httpClient.delete(`/tracking/devices/${deviceId}`);
}

export function dismissDayConflict(date) {
  return httpClient.delete(`/tracking/conflicts/${date}`);
}
