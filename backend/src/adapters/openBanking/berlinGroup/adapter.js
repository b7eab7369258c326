import { setTimeout as delay } from "node:timers/promises";
import { addDays, getUtcDate } from "@bideworth/domain/calendar";
import { MAX_UNATTENDED_READS } from "@bideworth/domain/money";
import * as openid from "openid-client";
import { BankError, hasBankCode, isRefusal } from "../BankError.js";
import { assertAuthorized, createOauthClient } from "../oauthClient.js";
import { createApiClient } from "./apiClient.js";
import { readAccounts } from "./readAccounts.js";
import { authorisationSchema, consentSchema, createdConsentSchema } from "./schemas.js";

const CONSENT_DAY_COUNT = 180;
// validUntil is the bank's local date. This is the earliest UTC time at which a date ends in the EEA.
const END_OF_DAY_TIME = "21:00:00Z";
const STATUS_POLL_DELAYS_MS = [100, 500, 1000, 2000, 3000];
const PENDING_STATUSES = ["received", "partiallyAuthorised"];

const ACCESS_BY_CONSENT_MODEL = {
  bank_offered: { balances: [], transactions: [] },
  global: { allPsd2: "allAccounts" },
};

function isTokenError(error) {
  return error.status === 401 && error.bankCodes.every((code) => code.startsWith("TOKEN_"));
}

/**
 * Implements bankProvider's consent and read methods for one NextGenPSD2 1.3 bank.
 * credentials: { consentId, tokens }, where only a bank with `oauth` has tokens.
 */
export function createBerlinGroupAdapter(institution, { clock, logger }) {
  const { httpClient, resolveUrl, sendRequest } = createApiClient(institution, clock);
  const oauthClient =
    institution.oauth &&
    createOauthClient(institution.oauth, {
      httpClient,
      clock,
      getClientOptions: () => ({ clientAuthentication: openid.TlsClientAuth() }),
    });

  const getConsentUrl = (consentId) => resolveUrl(`/v1/consents/${encodeURIComponent(consentId)}`);
  const getLastConsentDate = () => addDays(getUtcDate(clock.getNow()), CONSENT_DAY_COUNT - 1);

  /** Returns a sendRequest that acts under the granted consent. */
  function bindConsent({ credentials, saveCredentials = () => {}, userIpAddress }) {
    const sendUserRequest = (request) => sendRequest({ ...request, userIpAddress });
    if (!oauthClient || !credentials.tokens) return sendUserRequest;
    return oauthClient.authorizeRequests(sendUserRequest, {
      credentials,
      saveCredentials,
      isTokenError,
    });
  }

  function fetchConsent(sendConsentRequest, consentId) {
    const url = getConsentUrl(consentId);
    return sendConsentRequest({ operationName: "fetchConsent", url, schema: consentSchema });
  }

  /** A bank can redirect the user before it has updated the consent's status. */
  async function pollConsent(sendConsentRequest, consentId) {
    let consent = await fetchConsent(sendConsentRequest, consentId);
    for (const delayMs of STATUS_POLL_DELAYS_MS) {
      if (!PENDING_STATUSES.includes(consent.consentStatus)) break;
      await delay(delayMs);
      consent = await fetchConsent(sendConsentRequest, consentId);
    }
    return consent;
  }

  /** Other refusals, such as of the operator's certificate, must not ask the user to reconnect. */
  async function isConsentEnded(error, sendConsentRequest, consentId) {
    if (hasBankCode(error, "CONSENT_EXPIRED", "CONSENT_UNKNOWN")) return true;
    if (!isRefusal(error)) return false;
    return fetchConsent(sendConsentRequest, consentId).then(
      ({ consentStatus }) => consentStatus !== "valid",
      (statusError) =>
        hasBankCode(statusError, "CONSENT_EXPIRED", "CONSENT_UNKNOWN", "CONSENT_INVALID"),
    );
  }

  /** Returns `{ consentId, scaRedirect, confirmation }`. */
  async function createConsent({ state, redirectUrl, userIpAddress }) {
    // OAuth compares redirect_uri exactly, and returns the state itself.
    const successUrl = oauthClient
      ? redirectUrl
      : `${redirectUrl}?${new URLSearchParams({ state })}`;
    const failureUrl = `${redirectUrl}?${new URLSearchParams({ state, error: "access_denied" })}`;
    const request = {
      method: "POST",
      userIpAddress,
      headers: {
        "TPP-Redirect-Preferred": "true",
        "TPP-Redirect-URI": successUrl,
        "TPP-Nok-Redirect-URI": failureUrl,
      },
    };
    const { consentId, _links: links } = await sendRequest({
      ...request,
      operationName: "createConsent",
      url: resolveUrl("/v1/consents"),
      schema: createdConsentSchema,
      json: {
        access: ACCESS_BY_CONSENT_MODEL[institution.consentModel],
        recurringIndicator: true,
        validUntil: getLastConsentDate(),
        frequencyPerDay: MAX_UNATTENDED_READS,
        combinedServiceIndicator: false,
      },
    });
    if (links.scaRedirect || !links.startAuthorisation) return { ...links, consentId };

    const authorisation = await sendRequest({
      ...request,
      operationName: "startAuthorisation",
      url: resolveUrl(links.startAuthorisation),
      schema: authorisationSchema,
      json: {},
    });
    return { ...authorisation._links, consentId };
  }

  return {
    async startConsent(parameters) {
      const { state, redirectUrl } = parameters;
      const { consentId, scaRedirect, confirmation } = await createConsent(parameters);
      if (oauthClient) {
        const { consentUrl, authorization } = await oauthClient.startAuthorization({
          redirectUrl,
          state,
          buildUrl: (configuration, query) =>
            openid.buildAuthorizationUrl(configuration, { ...query, scope: `AIS:${consentId}` }),
        });
        return { consentUrl, credentials: { consentId, confirmation, authorization } };
      }
      if (!scaRedirect) {
        const message = "createConsent returned no scaRedirect link, and oauth is not configured";
        throw new BankError("bank_unavailable", message);
      }
      // Without a confirmation code, the state is the only proof that the user who started the
      // consent also approved it. It must then reach the browser only in the bank's redirect.
      const consentUrl = new URL(scaRedirect);
      if (confirmation) consentUrl.searchParams.set("state", state);
      return { consentUrl: consentUrl.href, credentials: { consentId, confirmation } };
    },

    async completeConsent({ credentials: pendingCredentials, callbackParameters, userIpAddress }) {
      assertAuthorized(callbackParameters);
      const { consentId, confirmation, authorization } = pendingCredentials;
      const { tokens } = authorization
        ? await oauthClient.exchangeCode(authorization, callbackParameters)
        : {};
      const credentials = { consentId, tokens };
      const sendConsentRequest = (request) =>
        sendRequest({ ...request, userIpAddress, accessToken: tokens?.accessToken });

      if (confirmation) {
        await sendConsentRequest({
          operationName: "confirmAuthorisation",
          method: "PUT",
          url: resolveUrl(confirmation),
          json: tokens ? {} : { confirmationCode: callbackParameters.code },
        });
      }
      const { consentStatus, validUntil } = await pollConsent(sendConsentRequest, consentId);
      if (consentStatus !== "valid")
        throw new BankError("consent_rejected", "consentStatus is not valid after the redirect");
      const [lastDate] = [validUntil, getLastConsentDate()].sort();
      return { credentials, consentExpiresAt: new Date(`${lastDate}T${END_OF_DAY_TIME}`) };
    },

    async fetchAccounts({ fromDate, ...consent }) {
      const { consentId } = consent.credentials;
      const sendConsentRequest = bindConsent(consent);
      const fetchResource = (request) =>
        sendConsentRequest({ ...request, headers: { "Consent-ID": consentId } });
      try {
        return await readAccounts({
          institution,
          clock,
          logger,
          resolveUrl,
          fetchResource,
          fromDate,
        });
      } catch (error) {
        if (await isConsentEnded(error, sendConsentRequest, consentId))
          throw new BankError("consent_expired", error.message);
        throw error;
      }
    },

    async revokeConsent({ credentials }) {
      const sendConsentRequest = bindConsent({ credentials });
      const url = getConsentUrl(credentials.consentId);
      await sendConsentRequest({ operationName: "deleteConsent", method: "DELETE", url });
    },
  };
}
