// Keys that start with USER_KEY_PREFIX hold one user's data and are removed at sign-out.
import AsyncStorage from "@react-native-async-storage/async-storage";

export const USER_KEY_PREFIX = "user:";

/** Returns the parsed value, or null when text is null or corrupt. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export async function readJson(key) {
  return parseStoredJson(await AsyncStorage.getItem(key));
}

export async function writeJson(key, value) {
  await AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(prefix) {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}
