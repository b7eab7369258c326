import { getAdapters } from "../utils/adapterRegistry";
import { parseStoredJson } from "./jsonStorage";

export const SESSION_TOKEN_KEY = "sessionToken";
export const PENDING_SIGNUP_KEY = "pendingSignup";
export const PENDING_LOGOUTS_KEY = "pendingLogouts";

export async function readSecret(key) {
  return parseStoredJson(await getAdapters().secureStorage.getItem(key));
}

export async function writeSecret(key, value) {
  await getAdapters().secureStorage.setItem(key, JSON.stringify(value));
}

export async function removeSecret(key) {
  await getAdapters().secureStorage.removeItem(key);
}
