import { createSecureContext, rootCertificates } from "node:tls";
import { DAY_MS, SECOND_MS } from "@bideworth/domain/calendar";
import { Agent, fetch } from "undici";
import { z } from "zod";
import { BankError } from "./BankError.js";

const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const MAX_RETRY_AFTER_SECONDS = (7 * DAY_MS) / SECOND_MS;
const BANK_CODE_PATTERN = /^[\w.]{1,60}$/;

/** Retry-After is a number of seconds or an HTTP date. Returns undefined for anything else. */
function parseRetryAfter(header, now) {
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - now) / SECOND_MS;
  return seconds > 0 ? Math.min(Math.ceil(seconds), MAX_RETRY_AFTER_SECONDS) : undefined;
}

function createNetworkError(operationName, error) {
  const reason = error.cause?.code ?? error.name;
  return new BankError("bank_unavailable", `${operationName} failed with ${reason}`);
}

function parseBody(operationName, schema, body) {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const fieldPath = z.core.toDotPath(result.error.issues[0].path) || "body";
  throw new BankError("bank_unavailable", `${operationName} returned an invalid ${fieldPath}`);
}

/** Returns a mutual TLS client for one institution. listBankCodes(body) reads an error response. */
export function createHttpClient({ apiUrl, timeoutSeconds, tls }, { clock, listBankCodes }) {
  const secureContext = createSecureContext({
    cert: tls.certificatePem,
    key: tls.keyPem,
    ca: tls.caPem && [...rootCertificates, tls.caPem],
  });
  const dispatcher = new Agent({ connect: { secureContext }, maxResponseSize: MAX_RESPONSE_BYTES });

  async function createStatusError(operationName, response) {
    const { status, headers } = response;
    const reportedCodes = await response
      .json()
      .then(listBankCodes)
      .catch(() => []);
    const bankCodes = reportedCodes.filter((code) => code && BANK_CODE_PATTERN.test(code));
    const retryAfterSeconds = parseRetryAfter(headers.get("Retry-After"), clock.getNow());
    return new BankError(
      status === 429 ? "bank_rate_limited" : "bank_unavailable",
      [`${operationName} returned status ${status}`, ...bankCodes].join(" "),
      { operationName, status, bankCodes, retryAfterSeconds },
    );
  }

  /** Follows no redirect. Throws for a network failure, a timeout, status 429 and status 5xx. */
  async function fetchResponse(operationName, url, options) {
    const response = await fetch(url, {
      ...options,
      dispatcher,
      redirect: "manual",
      signal: AbortSignal.timeout(Math.ceil(timeoutSeconds * SECOND_MS)),
    }).catch((error) => {
      throw createNetworkError(operationName, error);
    });
    if (response.status === 429 || response.status >= 500)
      throw await createStatusError(operationName, response);
    return response;
  }

  /** Calls the bank's API and returns the body parsed by `schema`. Omits undefined headers. */
  async function sendRequest({ operationName, url, method, headers, body, schema }) {
    // Links come from the bank's responses. Another origin must not receive the credentials.
    if (new URL(url).origin !== new URL(apiUrl).origin)
      throw new BankError("bank_unavailable", `${operationName} links outside apiUrl's origin`);

    const allHeaders = {
      Accept: "application/json",
      "Content-Type": body && "application/json",
      ...headers,
    };
    const response = await fetchResponse(operationName, url, {
      method,
      body,
      headers: Object.entries(allHeaders).filter(([, value]) => value),
    });
    if (!response.ok) throw await createStatusError(operationName, response);
    if (!schema) return response.body?.cancel();
    const responseBody = await response.json().catch((error) => {
      throw createNetworkError(operationName, error);
    });
    return parseBody(operationName, schema, responseBody);
  }

  return { fetchResponse, sendRequest };
}
