// The openid-client settings for FAPI 1.0 Advanced, as UK Open Banking profiles it.
import { subtle } from "node:crypto";
import * as openid from "openid-client";

const SCOPE = "openid accounts";
const ACR_VALUES = ["urn:openbanking:psd2:sca", "urn:openbanking:psd2:ca"];
// Long enough for a phone to open and unlock the bank's app.
const REQUEST_OBJECT_LIFETIME_SECONDS = 300;

async function importSigningKey({ privateKey, keyId }) {
  const keyBytes = privateKey.export({ type: "pkcs8", format: "der" });
  const algorithm = { name: "RSA-PSS", hash: "SHA-256" };
  return { kid: keyId, key: await subtle.importKey("pkcs8", keyBytes, algorithm, false, ["sign"]) };
}

export async function getFapiClientOptions({ oauth, signing }) {
  return {
    metadata: { id_token_signed_response_alg: "PS256" },
    clientAuthentication:
      oauth.authMethod === "private_key_jwt"
        ? openid.PrivateKeyJwt(await importSigningKey(signing))
        : openid.TlsClientAuth(),
    execute: [openid.useCodeIdTokenResponseType, openid.enableDetachedSignatureResponseChecks],
  };
}

/** Returns the authorization URL, with a signed request object that names consentId. */
export async function buildConsentUrl(configuration, { parameters, consentId, signing }) {
  const claims = {
    id_token: {
      openbanking_intent_id: { value: consentId, essential: true },
      acr: { values: ACR_VALUES, essential: true },
    },
  };
  const query = { ...parameters, response_type: "code id_token", scope: SCOPE };
  const url = await openid.buildAuthorizationUrlWithJAR(
    configuration,
    { ...query, claims: JSON.stringify(claims) },
    await importSigningKey(signing),
    {
      [openid.modifyAssertion](_header, payload) {
        payload.exp = payload.iat + REQUEST_OBJECT_LIFETIME_SECONDS;
      },
    },
  );
  // OpenID Connect requires its parameters outside the request object too.
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
}
