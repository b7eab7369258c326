import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { ACCESS_TOKEN_LIFETIME_MS } from "./loopbackBank/authorizationServer.js";
import { sendBerlinError } from "./loopbackBank/berlinGroupApi.js";
import { SERVER_IP_ADDRESS } from "./loopbackBank/startLoopbackBank.js";
import { sendUkError } from "./loopbackBank/ukApi.js";
import { setCurrentAccount } from "./support/fixtures.js";
import { setUpBank } from "./support/setUpBank.js";

const { bank, clock, linkConsent, startConsent } = await setUpBank();

function linkAccount(institutionId) {
  setCurrentAccount(bank);
  return linkConsent(institutionId);
}

function countRefreshes() {
  return bank.listExchanges(/token/).filter(({ body }) => body.grant_type === "refresh_token")
    .length;
}

for (const institutionId of ["berlin-oauth", "uk-jwt"]) {
  async function linkWithExpiredToken() {
    const link = await linkAccount(institutionId);
    clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
    return link;
  }

  describe(institutionId, () => {
    test("a valid access token is not refreshed", async () => {
      await (await linkAccount(institutionId)).fetchAccounts();
      assert.equal(countRefreshes(), 0);
    });

    test("an access token that the bank ended early is refreshed", async () => {
      const link = await linkAccount(institutionId);
      bank.accessTokens.clear();
      assert.equal((await link.fetchAccounts()).length, 1);
    });

    test("concurrent reads use a single-use refresh token once", async () => {
      const link = await linkWithExpiredToken();
      await Promise.all([link.fetchAccounts(), link.fetchAccounts()]);
      assert.equal(countRefreshes(), 1);
    });

    test("a rotated refresh token is saved although the read then fails", async () => {
      const link = await linkWithExpiredToken();
      bank.interceptRequests(/accounts/, (request, response) => response.sendStatus(500));
      await assert.rejects(link.fetchAccounts());
      assert.deepEqual([...bank.refreshTokens.keys()], [link.credentials.tokens.refreshToken]);
    });

    test("a refused refresh token gets consent_expired", async () => {
      const link = await linkWithExpiredToken();
      bank.refreshTokens.clear();
      await assert.rejects(link.fetchAccounts(), { code: "consent_expired" });
    });

    test("the consent outlasts an outage of the token endpoint", async () => {
      const link = await linkWithExpiredToken();
      bank.interceptRequests(/token/, (request, response) => response.sendStatus(503));
      await assert.rejects(link.fetchAccounts(), { code: "bank_unavailable" });
      bank.interceptors = [];
      assert.equal((await link.fetchAccounts()).length, 1);
    });

    test("status 429 from the token endpoint gets bank_rate_limited", async () => {
      const link = await linkWithExpiredToken();
      bank.interceptRequests(/token/, (request, response) =>
        response.set("Retry-After", "60").sendStatus(429),
      );
      await assert.rejects(link.fetchAccounts(), {
        code: "bank_rate_limited",
        details: { retryAfterSeconds: 60 },
      });
    });

    test("a server_error in the callback is not reported as the user's refusal", async () => {
      await assert.rejects(linkConsent(institutionId, { error: "server_error" }), {
        code: "bank_unavailable",
      });
    });
  });
}

describe("UK Open Banking", () => {
  test("a code that the ID token does not sign is refused", async () => {
    await assert.rejects(linkConsent("uk-jwt", { code: "other-code" }), { message: /c_hash/ });
  });

  test("an ID token with another nonce is refused", async () => {
    bank.idTokenOverrides = { nonce: "other-nonce" };
    await assert.rejects(linkConsent("uk-jwt"), { message: /nonce/ });
  });

  test("an ID token for another consent is refused", async () => {
    bank.idTokenOverrides = { openbanking_intent_id: "other-consent" };
    await assert.rejects(linkConsent("uk-jwt"), { code: "consent_rejected" });
  });

  test("a consent lasts 90 days", async () => {
    const { consentExpiresAt } = await linkConsent("uk-jwt");
    assert.deepEqual(consentExpiresAt, new Date("2027-01-10T10:00:00Z"));
  });

  test("a demand to authenticate again gets consent_expired", async () => {
    const link = await linkAccount("uk-jwt");
    bank.interceptRequests(/balances/, (request, response) => sendUkError(response, 403, "U028"));
    await assert.rejects(link.fetchAccounts(), { code: "consent_expired" });
  });

  test("a forbidden account list under an authorised consent gets consent_expired", async () => {
    const link = await linkAccount("uk-jwt");
    bank.interceptRequests(/^\/accounts$/, (request, response) => response.sendStatus(403));
    await assert.rejects(link.fetchAccounts(), { code: "consent_expired" });
  });
});

describe("Berlin Group", () => {
  test("a consent lasts 180 days, counting today", async () => {
    const { consentExpiresAt } = await linkConsent("berlin-redirect");
    assert.deepEqual(consentExpiresAt, new Date("2027-04-09T21:00:00Z"));
  });

  test("the consent URL of a plain redirect does not reveal the state", async () => {
    const { consentUrl } = await startConsent("berlin-redirect", { state: "secret-state" });
    assert.doesNotMatch(consentUrl, /secret-state/);
  });

  test("a consent that becomes valid just after the redirect is accepted", async () => {
    bank.interceptRequests(/^\/v1\/consents\/./, (request, response) => {
      bank.interceptors = [];
      response.json({ consentStatus: "received", validUntil: "2027-01-01" });
    });
    assert.equal((await (await linkAccount("berlin-redirect")).fetchAccounts()).length, 1);
  });

  test("a wrong confirmation code gets consent_rejected", async () => {
    await assert.rejects(linkConsent("berlin-confirmation", { code: "other-code" }), {
      code: "consent_rejected",
    });
  });

  test("a consent page that is not HTTPS is refused", async () => {
    const _links = { scaRedirect: { href: bank.url.replace("https", "http") } };
    bank.interceptRequests(/consents/, (request, response) =>
      response.status(201).json({ consentId: "1", _links }),
    );
    await assert.rejects(startConsent("berlin-redirect"), {
      message: /invalid _links.scaRedirect/,
    });
  });

  test("an expired operator certificate does not end the user's consent", async () => {
    const link = await linkAccount("berlin-redirect");
    bank.interceptRequests(/./, (request, response) =>
      sendBerlinError(response, 401, "CERTIFICATE_EXPIRED"),
    );
    await assert.rejects(link.fetchAccounts(), {
      code: "bank_unavailable",
      message: /CERTIFICATE_EXPIRED/,
    });
  });

  for (const [userIpAddress, expectedAddress] of [
    ["::ffff:198.51.100.7", "198.51.100.7"],
    ["2001:db8::7", SERVER_IP_ADDRESS],
  ]) {
    test(`PSU-IP-Address is ${expectedAddress} for a user at ${userIpAddress}`, async () => {
      await startConsent("berlin-redirect", { userIpAddress });
      assert.equal(bank.exchanges[0].headers["psu-ip-address"], expectedAddress);
    });
  }
});
