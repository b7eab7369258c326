import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { addMilliseconds, HOUR_MS, SECOND_MS } from "@bideworth/domain/calendar";
import { Router } from "express";
import { jwtVerify, SignJWT } from "jose";

export const CLIENT_ID = "operator-client";
export const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;

const hashText = (text) => createHash("sha256").update(text).digest();
const getHalfHash = (text) => hashText(text).subarray(0, 16).toString("base64url");

/**
 * An OAuth server with PKCE and single-use codes and refresh tokens. isFapi adds the signed request
 * object and the hybrid response. The user's choice is /authorize's `decision` parameter.
 */
export function createAuthorizationServer(bank, { issuer, isFapi, authMethod }) {
  const router = Router();
  const authorizationsByCode = new Map();

  async function verifyClientJwt(jwt) {
    const checks = {
      algorithms: ["PS256"],
      issuer: CLIENT_ID,
      audience: issuer,
      requiredClaims: ["exp", "nbf"],
    };
    const { payload, protectedHeader } = await jwtVerify(jwt, bank.operatorPublicKey, checks);
    assert.equal(protectedHeader.kid, bank.operatorKeyId);
    return payload;
  }

  function signIdToken({ consentId, nonce }, claims) {
    const subject = { sub: consentId, openbanking_intent_id: consentId };
    return new SignJWT({ ...subject, nonce, ...claims, ...bank.idTokenOverrides })
      .setProtectedHeader({ alg: "PS256", kid: "bank-key" })
      .setIssuer(issuer)
      .setAudience(CLIENT_ID)
      .setIssuedAt()
      .setExpirationTime("1h")
      .sign(bank.signingKeys.privateKey);
  }

  function issueTokens(consentId) {
    const accessToken = randomUUID();
    const refreshToken = consentId && randomUUID();
    const expiresAt = addMilliseconds(bank.clock.getNow(), ACCESS_TOKEN_LIFETIME_MS);
    bank.accessTokens.set(accessToken, { consentId, expiresAt });
    if (refreshToken) bank.refreshTokens.set(refreshToken, consentId);
    return {
      token_type: "Bearer",
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
    };
  }

  // Each returns the token response, or null for an invalid grant.
  const grantHandlers = {
    client_credentials: ({ scope }) => (scope === "accounts" ? issueTokens() : null),

    async authorization_code(body) {
      const authorization = authorizationsByCode.get(body.code);
      authorizationsByCode.delete(body.code);
      const isValid =
        authorization?.redirect_uri === body.redirect_uri &&
        authorization.code_challenge === hashText(body.code_verifier).toString("base64url");
      if (!isValid) return null;
      const idToken = isFapi ? await signIdToken(authorization) : undefined;
      return { ...issueTokens(authorization.consentId), id_token: idToken };
    },

    refresh_token(body) {
      const consent = bank.findConsent(bank.refreshTokens.get(body.refresh_token));
      bank.refreshTokens.delete(body.refresh_token);
      return consent?.status === "valid" ? issueTokens(consent.id) : null;
    },
  };

  router.get("/.well-known/:document", (request, response) => {
    response.json({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/jwks`,
    });
  });

  router.get("/jwks", (request, response) => {
    const key = bank.signingKeys.publicKey.export({ format: "jwk" });
    response.json({ keys: [{ ...key, kid: "bank-key", alg: "PS256", use: "sig" }] });
  });

  router.get("/authorize", async ({ query }, response) => {
    const parameters = isFapi ? await verifyClientJwt(query.request) : query;
    assert.equal(query.response_type, isFapi ? "code id_token" : "code");
    const consentId = isFapi
      ? parameters.claims.id_token.openbanking_intent_id.value
      : parameters.scope.match(/^AIS:(.+)$/)[1];
    const consent = bank.findConsent(consentId);
    const authorization = { ...parameters, consentId };
    const result = new URLSearchParams({ state: parameters.state });

    if (query.decision === "approve") {
      const code = randomUUID();
      bank.approveConsent(consent);
      authorizationsByCode.set(code, authorization);
      result.set("code", code);
      const hashes = { c_hash: getHalfHash(code), s_hash: getHalfHash(parameters.state) };
      if (isFapi) result.set("id_token", await signIdToken(authorization, hashes));
    } else {
      consent.status = "rejected";
      result.set("error", "access_denied");
    }
    response.redirect(`${parameters.redirect_uri}${isFapi ? "#" : "?"}${result}`);
  });

  router.post("/token", async ({ body, socket }, response) => {
    if (!socket.authorized || body.client_id !== CLIENT_ID)
      return response.status(401).json({ error: "invalid_client" });
    if (authMethod === "private_key_jwt") await verifyClientJwt(body.client_assertion);
    const tokens = await grantHandlers[body.grant_type](body);
    return tokens ? response.json(tokens) : response.status(400).json({ error: "invalid_grant" });
  });

  return router;
}
