import { createHash, randomUUID, sign } from "node:crypto";
import { isIPv4 } from "node:net";
import { createHttpClient } from "../httpClient.js";

const SIGNED_HEADER_NAMES = ["Digest", "X-Request-ID", "TPP-Redirect-URI"];

/** Errors come as `tppMessages`, or as an RFC 7807 problem with one `code`. */
function listBankCodes(body) {
  return (body.tppMessages ?? [body]).map(({ code }) => code);
}

/** Returns `headers` with the signature that some banks require, made with the eIDAS seal. */
function addSignature(headers, body, { certificate, privateKey }) {
  const digest = createHash("sha256")
    .update(body ?? "")
    .digest("base64");
  const digestedHeaders = { ...headers, Digest: `SHA-256=${digest}` };
  const names = SIGNED_HEADER_NAMES.filter((name) => digestedHeaders[name]);
  const signingString = names
    .map((name) => `${name.toLowerCase()}: ${digestedHeaders[name]}`)
    .join("\n");
  const issuerName = encodeURI(certificate.issuer.split("\n").reverse().join(","));
  return {
    ...digestedHeaders,
    "TPP-Signature-Certificate": certificate.raw.toString("base64"),
    Signature: [
      `keyId="SN=${certificate.serialNumber},CA=${issuerName}"`,
      'algorithm="rsa-sha256"',
      `headers="${names.join(" ").toLowerCase()}"`,
      `signature="${sign("sha256", Buffer.from(signingString), privateKey).toString("base64")}"`,
    ].join(","),
  };
}

export function createApiClient(institution, clock) {
  const { serverIpAddress, signing } = institution;
  const baseUrl = institution.apiUrl.replace(/\/v1$/, "");
  const httpClient = createHttpClient(institution, { clock, listBankCodes });

  /** The header takes only IPv4. Without the user's, the standard asks for the server's. */
  function getPsuIpAddress(userIpAddress) {
    return isIPv4(userIpAddress) ? userIpAddress : serverIpAddress;
  }

  return {
    httpClient,

    /** Banks write a link with or without the path that precedes /v1. */
    resolveUrl(href, currentUrl = `${baseUrl}/`) {
      return href.startsWith("/v1/") ? baseUrl + href : new URL(href, currentUrl).href;
    },

    sendRequest({ json, accessToken, userIpAddress, ...request }) {
      const body = json && JSON.stringify(json);
      const headers = {
        ...request.headers,
        "X-Request-ID": randomUUID(),
        "PSU-IP-Address": userIpAddress && getPsuIpAddress(userIpAddress),
        Authorization: accessToken && `Bearer ${accessToken}`,
      };
      return httpClient.sendRequest({
        ...request,
        body,
        headers: signing ? addSignature(headers, body, signing) : headers,
      });
    },
  };
}
