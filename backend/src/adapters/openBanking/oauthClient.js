import { DAY_MS, MINUTE_MS, SECOND_MS } from "@bideworth/domain/calendar";
import { LRUCache } from "lru-cache";
import * as openid from "openid-client";
import { BankError } from "./BankError.js";

const EXPIRY_MARGIN_MS = 30 * SECOND_MS;

/** invalidGrantCode is the AppError code for a refused authorization code or refresh token. */
function convertOauthError(error, operationName, invalidGrantCode) {
  const bankError = [error, error.cause].find((candidate) => candidate instanceof BankError);
  if (bankError) return bankError;
  return new BankError(
    error.error === "invalid_grant" ? invalidGrantCode : "bank_unavailable",
    `${operationName} failed: ${error.error ?? error.cause?.message ?? error.message}`,
  );
}

/** Throws when the bank's redirect carries an OAuth `error` parameter. */
export function assertAuthorized({ error }) {
  if (!error) return;
  const reason = /^\w{1,60}$/.test(error) ? error : "an unknown error";
  const code = error === "access_denied" ? "consent_rejected" : "bank_unavailable";
  throw new BankError(code, `authorize returned ${reason}`);
}

/**
 * Wraps openid-client for one institution. getClientOptions() resolves to the
 * `{ metadata, clientAuthentication, execute }` of openid.discovery.
 * tokens: { accessToken, refreshToken, expiresAtMs }
 */
export function createOauthClient(
  { discoveryUrl, clientId },
  { httpClient, clock, getClientOptions },
) {
  const configurations = new LRUCache({ max: 1, ttl: DAY_MS, fetchMethod: discoverConfiguration });
  // A refresh token can be single-use, so concurrent reads of one consent share one refresh.
  const refreshedTokens = new LRUCache({
    max: 10000,
    ttl: 5 * MINUTE_MS,
    fetchMethod: (_accessToken, _staleValue, { context }) => requestRefresh(context),
  });

  async function discoverConfiguration() {
    const { metadata, clientAuthentication, execute } = await getClientOptions();
    return openid.discovery(
      new URL(discoveryUrl),
      clientId,
      { ...metadata, use_mtls_endpoint_aliases: true },
      clientAuthentication,
      {
        execute,
        [openid.customFetch]: (url, options) => httpClient.fetchResponse("oauth", url, options),
      },
    );
  }

  async function runOperation(operationName, operation, invalidGrantCode = "bank_unavailable") {
    try {
      return await operation(await configurations.fetch(discoveryUrl));
    } catch (error) {
      throw convertOauthError(error, operationName, invalidGrantCode);
    }
  }

  function readTokens(response, previousRefreshToken) {
    return {
      accessToken: response.access_token,
      refreshToken: response.refresh_token ?? previousRefreshToken,
      expiresAtMs:
        response.expires_in && clock.getNow().getTime() + response.expires_in * SECOND_MS,
    };
  }

  async function requestRefresh({ refreshToken }) {
    if (!refreshToken)
      throw new BankError("consent_expired", "accessToken expired and has no refreshToken");
    const response = await runOperation(
      "refreshToken",
      (configuration) => openid.refreshTokenGrant(configuration, refreshToken),
      "consent_expired",
    );
    return readTokens(response, refreshToken);
  }

  return {
    /**
     * Returns `{ consentUrl, authorization }`. Keep `authorization` for exchangeCode.
     * buildUrl(configuration, parameters) receives the redirect, state and PKCE parameters.
     */
    async startAuthorization({ redirectUrl, state, buildUrl }) {
      const codeVerifier = openid.randomPKCECodeVerifier();
      const parameters = {
        state,
        redirect_uri: redirectUrl,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: "S256",
      };
      const url = await runOperation("authorize", (configuration) =>
        buildUrl(configuration, parameters),
      );
      return { consentUrl: url.href, authorization: { redirectUrl, state, codeVerifier } };
    },

    /** Returns `{ tokens, claims }`. A `nonce` selects the hybrid flow, which answers in the fragment. */
    async exchangeCode({ redirectUrl, state, codeVerifier, nonce }, callbackParameters) {
      const callbackUrl = new URL(redirectUrl);
      callbackUrl[nonce ? "hash" : "search"] = new URLSearchParams(callbackParameters).toString();
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      const response = await runOperation(
        "exchangeCode",
        (configuration) => openid.authorizationCodeGrant(configuration, callbackUrl, checks),
        "consent_rejected",
      );
      return { tokens: readTokens(response), claims: response.claims() };
    },

    async fetchClientToken(scope) {
      const response = await runOperation("fetchClientToken", (configuration) =>
        openid.clientCredentialsGrant(configuration, { scope }),
      );
      return response.access_token;
    },

    /**
     * Returns sendRequest with the consent's accessToken added to each request. It refreshes the
     * token when that has expired, or once when isTokenError(error) is true.
     */
    authorizeRequests(sendRequest, { credentials, saveCredentials, isTokenError }) {
      let { tokens } = credentials;

      async function refreshTokens(staleTokens) {
        const newTokens = await refreshedTokens.fetch(staleTokens.accessToken, {
          context: staleTokens,
        });
        if (tokens !== staleTokens) return;
        tokens = newTokens;
        await saveCredentials({ ...credentials, tokens });
      }

      return async function sendAuthorizedRequest(request) {
        if (tokens.expiresAtMs && tokens.expiresAtMs - clock.getNow() < EXPIRY_MARGIN_MS)
          await refreshTokens(tokens);
        const sentTokens = tokens;
        try {
          return await sendRequest({ ...request, accessToken: sentTokens.accessToken });
        } catch (error) {
          if (!isTokenError(error)) throw error;
          await refreshTokens(sentTokens);
          return sendRequest({ ...request, accessToken: tokens.accessToken });
        }
      };
    },
  };
}
