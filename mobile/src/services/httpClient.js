import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { create } from "axios";
import { readSecret, SESSION_TOKEN_KEY } from "../storage/secretStorage";
import { getToday } from "../utils/dates";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

let handleSessionEnd;
let isDeviceOnline = true;

/** Resolves with the response body, and rejects with an AppError. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function configureHttpClient({ apiUrl, onSessionEnd }) {
  httpClient.defaults.baseURL = apiUrl;
  handleSessionEnd = onSessionEnd;
}

/** While the device is offline, requests fail at once instead of waiting for the timeout. */
export function setDeviceOnline(isOnline) {
  isDeviceOnline = isOnline;
}

export function isOfflineError(error) {
  return error?.code === "offline";
}

/** Returns the headers of an API request. Throws the offline error while the device is offline. */
export async function getRequestHeaders() {
  if (!isDeviceOnline) throw new AppError("offline", "The device has no network connection");
  const token = await readSecret(SESSION_TOKEN_KEY);
  return { "X-Local-Date": getToday(), ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Throws the AppError for an error response. A 401 for the current token ends the session first. */
export async function throwResponseError({ status, body, requestHeaders }) {
  // A response without a code came from a proxy or a captive portal, so the API was not reached.
  if (!body?.code)
    throw new AppError("offline", `Response with status ${status} has no error code`);
  if (
    status === 401 &&
    requestHeaders.Authorization === `Bearer ${await readSecret(SESSION_TOKEN_KEY)}`
  ) {
    await handleSessionEnd(body.code);
  }
  throw new AppError(body.code, body.message, body.details);
}

httpClient.interceptors.request.use(async (config) => {
  config.headers.set(await getRequestHeaders(), false);
  return config;
});

httpClient.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (!error.isAxiosError) throw error;
    return throwResponseError({
      status: error.response?.status,
      body: error.response?.data,
      requestHeaders: error.config.headers,
    });
  },
);
