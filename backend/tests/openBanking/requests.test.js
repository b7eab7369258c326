import assert from "node:assert/strict";
import { describe, mock, test } from "node:test";
import { HOUR_MS } from "@bideworth/domain/calendar";
import { fetchPages, MAX_PAGE_COUNT } from "../../src/adapters/openBanking/paging.js";
import { startHttpsServer } from "./loopbackBank/startLoopbackBank.js";
import { setCurrentAccount } from "./support/fixtures.js";
import { setUpBank } from "./support/setUpBank.js";

const { bank, certificates, clock, logEntries, createProvider, linkConsent, startConsent } =
  await setUpBank();

const PAGE_FACTORIES = {
  "berlin-redirect": (href) => ({ transactions: { booked: [], _links: { next: { href } } } }),
  "uk-jwt": (href) => ({ Data: {}, Links: { Next: href } }),
};
const PURCHASE = { amount: "-3.80", description: "Corner Café" };

/** Starts a second loopback server whose certificate the adapters trust. */
async function startOtherOrigin(testContext) {
  const handleRequest = mock.fn((request, response) => response.end());
  const { url, stop } = await startHttpsServer(certificates, handleRequest);
  testContext.after(stop);
  return { url, getRequestCount: () => handleRequest.mock.callCount() };
}

test("an endless list stops at MAX_PAGE_COUNT", async () => {
  const fetchPage = mock.fn((pageNumber) => ({ rows: [], nextUrl: pageNumber + 1 }));
  await assert.rejects(fetchPages(1, fetchPage, clock), { message: /MAX_PAGE_COUNT/ });
  assert.equal(fetchPage.mock.callCount(), MAX_PAGE_COUNT);
});

for (const [institutionId, createPage] of Object.entries(PAGE_FACTORIES)) {
  const institution = bank.institutions.find(({ id }) => id === institutionId);

  function linkAccount(rows) {
    setCurrentAccount(bank, { rows });
    return linkConsent(institutionId);
  }

  async function fetchRows(rows) {
    return (await (await linkAccount(rows)).fetchAccounts())[0].transactions;
  }

  /** Reads the account while `handler` answers for its transactions. */
  async function fetchWithHandler(handler) {
    const link = await linkAccount();
    bank.interceptRequests(/transactions/, handler);
    return link.fetchAccounts();
  }

  async function startConsentWithSettings(settings) {
    return startConsent(institutionId, {
      provider: await createProvider([{ ...institution, ...settings }]),
    });
  }

  describe(institutionId, () => {
    test("the bank refuses a client certificate from another authority", async () => {
      const tls = {
        ...institution.tls,
        certificateFile: "untrusted.crt",
        keyFile: "untrusted.key",
      };
      await assert.rejects(startConsentWithSettings({ tls }), {
        code: "bank_unavailable",
        message: /CERTIFICATE_INVALID|invalid_client/,
      });
    });

    test("a bank with an untrusted certificate receives no request", async () => {
      const tls = { ...institution.tls, caFile: undefined };
      await assert.rejects(startConsentWithSettings({ tls }), {
        message: /SELF_SIGNED_CERT_IN_CHAIN/,
      });
      assert.deepEqual(bank.exchanges, []);
    });

    test("a bank that never answers times out", async () => {
      bank.interceptRequests(/./, () => {});
      await assert.rejects(startConsentWithSettings({ timeoutSeconds: 0.05 }), {
        code: "bank_unavailable",
        message: /TimeoutError/,
      });
    });

    test("a response that stalls after its headers times out", async () => {
      bank.interceptRequests(/consents/, (request, response) => response.status(201).write("{"));
      await assert.rejects(startConsentWithSettings({ timeoutSeconds: 0.3 }), {
        code: "bank_unavailable",
      });
    });

    test("a next link to another origin is not followed", async (testContext) => {
      const otherOrigin = await startOtherOrigin(testContext);
      await assert.rejects(
        fetchWithHandler((request, response) => response.json(createPage(otherOrigin.url))),
        { code: "bank_unavailable", message: /outside apiUrl's origin/ },
      );
      assert.equal(otherOrigin.getRequestCount(), 0);
    });

    test("a redirect is not followed", async (testContext) => {
      const otherOrigin = await startOtherOrigin(testContext);
      await assert.rejects(
        fetchWithHandler((request, response) => response.redirect(otherOrigin.url)),
        { message: /status 302/ },
      );
      assert.equal(otherOrigin.getRequestCount(), 0);
    });

    test("a page that links to itself fails the read", async () => {
      await assert.rejects(
        fetchWithHandler((request, response) => response.json(createPage(request.originalUrl))),
        { code: "bank_unavailable", message: /already returned/ },
      );
    });

    test("a row that repeats on the next page is read once", async () => {
      const rows = ["a", "b", "b", "c"].map((id) => ({ ...PURCHASE, id }));
      assert.deepEqual(
        (await fetchRows(rows)).map(({ externalId }) => externalId),
        ["a", "b", "c"],
      );
    });

    test("equal purchases without an id all stay, across pages too", async () => {
      assert.equal((await fetchRows([PURCHASE, PURCHASE, PURCHASE])).length, 3);
    });

    test("different rows that share an id all stay", async () => {
      const rows = ["-1.00", "-2.00", "-3.00"].map((amount) => ({ id: "reused", amount }));
      assert.equal((await fetchRows(rows)).length, 3);
    });

    for (const fromDate of [null, "2026-01-01"]) {
      test(`a bank that refuses old rows for fromDate ${fromDate} returns the recent ones`, async () => {
        const link = await linkAccount([
          { ...PURCHASE, date: "2026-02-01" },
          { ...PURCHASE, date: "2026-08-01" },
        ]);
        clock.advanceTime(HOUR_MS);
        const [{ transactions }] = await link.fetchAccounts({ fromDate });
        assert.deepEqual(
          transactions.map(({ date }) => date),
          ["2026-08-01"],
        );
      });
    }

    test("the bank limits unattended reads, and still serves the user's own", async () => {
      const link = await linkAccount();
      const readUnattended = () => link.fetchAccounts({ userIpAddress: undefined });
      for (let readCount = 0; readCount < 4; readCount += 1) await readUnattended();
      await assert.rejects(readUnattended(), {
        code: "bank_rate_limited",
        details: { retryAfterSeconds: 86400 },
      });
      assert.equal((await link.fetchAccounts()).length, 1);
    });

    for (const [retryAfter, details] of [
      ["Mon, 12 Oct 2026 10:30:00 GMT", { retryAfterSeconds: 1800 }],
      ["99999999999999999999", { retryAfterSeconds: 604800 }],
      ["soon", {}],
    ]) {
      test(`Retry-After "${retryAfter}" gives ${JSON.stringify(details)}`, async () => {
        await assert.rejects(
          fetchWithHandler((request, response) =>
            response.set("Retry-After", retryAfter).sendStatus(503),
          ),
          { code: "bank_unavailable", details },
        );
      });
    }

    for (const [name, handler] of Object.entries({
      "an HTML page": (request, response) => response.send("<h1>Maintenance</h1>"),
      "a dropped connection": (request) => request.socket.destroy(),
      "status 403 under a valid consent": (request, response) => response.sendStatus(403),
    })) {
      test(`${name} gets bank_unavailable`, async () => {
        await assert.rejects(fetchWithHandler(handler), { code: "bank_unavailable" });
      });
    }

    test("a malformed row is logged by field, without its content", async () => {
      const row = {
        transactionAmount: { currency: "EUR", amount: "1.234,56" },
        Status: "1.234,56",
      };
      const page = { transactions: { booked: [row] }, Data: { Transaction: [row] } };
      await assert.rejects(fetchWithHandler((request, response) => response.json(page)));
      assert.match(
        logEntries[0].reason,
        /^listTransactions returned an invalid [\w.]+\[0\][\w.]+$/,
      );
    });
  });
}
