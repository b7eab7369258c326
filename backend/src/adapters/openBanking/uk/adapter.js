import { randomUUID } from "node:crypto";
import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { randomNonce } from "openid-client";
import { BankError, hasBankCode, isRefusal } from "../BankError.js";
import { createHttpClient } from "../httpClient.js";
import { assertAuthorized, createOauthClient } from "../oauthClient.js";
import { buildConsentUrl, getFapiClientOptions } from "./fapiProfile.js";
import { readAccounts } from "./readAccounts.js";
import { consentSchema } from "./schemas.js";

// The user must reconfirm every 90 days, so the consent lapses at the bank when they do not.
const CONSENT_LIFETIME_MS = 90 * DAY_MS;
const REAUTHENTICATE_CODE = "U028";
const PERMISSIONS = [
  "ReadAccountsDetail",
  "ReadBalances",
  "ReadTransactionsCredits",
  "ReadTransactionsDebits",
  "ReadTransactionsDetail",
];

const listBankCodes = (body) => body.Errors.map(({ ErrorCode }) => ErrorCode);
const isTokenError = (error) => error.status === 401;

/**
 * Implements bankProvider's consent and read methods for one UK Open Banking 4.0 bank.
 * credentials: { consentId, tokens }
 */
export function createUkAdapter(institution, { clock }) {
  const { apiUrl, oauth, signing } = institution;
  const httpClient = createHttpClient(institution, { clock, listBankCodes });
  const oauthClient = createOauthClient(oauth, {
    httpClient,
    clock,
    getClientOptions: () => getFapiClientOptions(institution),
  });

  const consentsUrl = `${apiUrl}/account-access-consents`;
  const getConsentUrl = (consentId) => `${consentsUrl}/${encodeURIComponent(consentId)}`;
  const getLatestExpiry = () => addMilliseconds(clock.getNow(), CONSENT_LIFETIME_MS);

  function sendRequest({ accessToken, userIpAddress, ...request }) {
    const headers = {
      Authorization: `Bearer ${accessToken}`,
      "x-fapi-interaction-id": randomUUID(),
      "x-fapi-customer-ip-address": userIpAddress,
    };
    return httpClient.sendRequest({ ...request, headers });
  }

  /** The consent endpoints take the operator's token, not the user's. */
  async function sendClientRequest(request) {
    return sendRequest({ ...request, accessToken: await oauthClient.fetchClientToken("accounts") });
  }

  function fetchConsent(consentId) {
    const url = getConsentUrl(consentId);
    return sendClientRequest({ operationName: "fetchConsent", url, schema: consentSchema });
  }

  /** Other refusals, such as of the operator's certificate, must not ask the user to reconnect. */
  async function isConsentEnded(error, consentId) {
    if (hasBankCode(error, REAUTHENTICATE_CODE)) return true;
    if (!isRefusal(error)) return false;
    const { Status } = await fetchConsent(consentId);
    // Some banks leave the consent authorised when the user withdraws access in the bank's app.
    const isAccessWithdrawn = error.operationName === "listAccounts" && error.status === 403;
    return Status !== "AUTH" || isAccessWithdrawn;
  }

  return {
    async startConsent({ state, redirectUrl, userIpAddress }) {
      const { ConsentId: consentId } = await sendClientRequest({
        operationName: "createConsent",
        method: "POST",
        url: consentsUrl,
        userIpAddress,
        schema: consentSchema,
        body: JSON.stringify({
          Data: { Permissions: PERMISSIONS, ExpirationDateTime: getLatestExpiry() },
          Risk: {},
        }),
      });
      const nonce = randomNonce();
      const { consentUrl, authorization } = await oauthClient.startAuthorization({
        redirectUrl,
        state,
        buildUrl: (configuration, query) =>
          buildConsentUrl(configuration, { parameters: { ...query, nonce }, consentId, signing }),
      });
      return { consentUrl, credentials: { consentId, authorization: { ...authorization, nonce } } };
    },

    async completeConsent({ credentials: { consentId, authorization }, callbackParameters }) {
      assertAuthorized(callbackParameters);
      const { tokens, claims } = await oauthClient.exchangeCode(authorization, callbackParameters);
      if (claims.openbanking_intent_id !== consentId)
        throw new BankError("consent_rejected", "openbanking_intent_id does not equal consentId");

      const { Status, ExpirationDateTime } = await fetchConsent(consentId);
      if (Status !== "AUTH")
        throw new BankError("consent_rejected", `Status is ${Status} after the redirect`);
      const bankExpiryMs = ExpirationDateTime ? Date.parse(ExpirationDateTime) : Infinity;
      return {
        credentials: { consentId, tokens },
        consentExpiresAt: new Date(Math.min(bankExpiryMs, getLatestExpiry())),
      };
    },

    async fetchAccounts({ credentials, saveCredentials, fromDate, userIpAddress }) {
      const fetchResource = oauthClient.authorizeRequests(
        (request) => sendRequest({ ...request, userIpAddress }),
        { credentials, saveCredentials, isTokenError },
      );
      try {
        return await readAccounts({ institution, clock, fetchResource, fromDate });
      } catch (error) {
        if (await isConsentEnded(error, credentials.consentId))
          throw new BankError("consent_expired", error.message);
        throw error;
      }
    },

    async revokeConsent({ credentials }) {
      const url = getConsentUrl(credentials.consentId);
      await sendClientRequest({ operationName: "deleteConsent", method: "DELETE", url });
    },
  };
}
