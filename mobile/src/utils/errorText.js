import { i18n } from "../i18n";

/** Returns the user's text for error.code. The text can interpolate error.details and retryMinutes. */
export function getErrorText({ code, details = {} }) {
  const retryMinutes = Math.ceil((details.retryAfterSeconds ?? 60) / 60);
  return i18n.t([`errors.${code}`, "errors.internal_error"], {
    replace: { ...details, retryMinutes },
  });
}
