// The server and the checkout website sign what they send each other with HMAC-SHA256 and one secret.
import { createHmac, timingSafeEqual } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";

export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Returns `<claims as base64url JSON>.<hex signature of that text>`. */
export function createCheckoutReference(secret, claims) {
  const payload = Buffer.from(JSON.stringify(claims)).toString("base64url");
  return `${payload}.${createHmac("sha256", secret).update(payload).digest("hex")}`;
}

function isWebhookSigned(secret, { timestamp, signature, rawBody }) {
  const expected = createHmac("sha256", secret).update(`${timestamp}.`).update(rawBody).digest();
  const actual = Buffer.from(signature, "hex");
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** signature is the hex HMAC of `<timestamp>.<rawBody>`; timestamp is in Unix seconds. */
export function assertWebhookSignature({ config, clock }, { timestamp, signature, rawBody }) {
  const { billingSecret } = config;
  if (!billingSecret || !isWebhookSigned(billingSecret, { timestamp, signature, rawBody }))
    throw new AppError("signature_invalid", "signature does not match timestamp and body");
  const isRecent = Math.abs(clock.getNow() - Number(timestamp) * SECOND_MS) <= MAX_CLOCK_SKEW_MS;
  if (!isRecent) {
    throw new AppError(
      "signature_invalid",
      `timestamp ${timestamp} is not within MAX_CLOCK_SKEW_MS ${MAX_CLOCK_SKEW_MS} of server time`,
    );
  }
}
