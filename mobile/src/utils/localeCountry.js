import { isCountryCode } from "@bideworth/domain/countries";

/** Returns the region of the phone's locale, such as "GB" for en-GB, or undefined. */
export function getLocaleCountryCode() {
  return new Intl.DateTimeFormat().resolvedOptions().locale.split("-").find(isCountryCode);
}
