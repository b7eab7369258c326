import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, beforeEach } from "node:test";
import { createFakeClock } from "@bideworth/dev-backend/fakes/fakeClock.js";
import { Agent, fetch } from "undici";
import { createBankProvider } from "../../../src/adapters/bankProvider.js";
import { createLogger } from "../../../src/utils/logger.js";
import { TEST_TIME } from "../../support/testTime.js";
import { createCertificates } from "../loopbackBank/certificates.js";
import { startLoopbackBank } from "../loopbackBank/startLoopbackBank.js";

const USER_IP_ADDRESS = "198.51.100.7";

/**
 * Starts a loopback bank for the calling test file, with the production bankProvider configured for
 * it. Resets the bank, the clock and logEntries before each test.
 */
export async function setUpBank() {
  const clock = createFakeClock(TEST_TIME);
  const certificates = await createCertificates();
  const bank = await startLoopbackBank({ certificates, clock });
  const browserAgent = new Agent({ connect: { ca: certificates.authority.certificatePem } });
  const logEntries = [];
  const logger = createLogger("info", { write: (line) => logEntries.push(JSON.parse(line)) });

  const directory = await mkdtemp(path.join(tmpdir(), "bideworth-bank-"));
  for (const [name, { certificatePem, keyPem }] of Object.entries(certificates)) {
    await writeFile(path.join(directory, `${name}.crt`), certificatePem);
    await writeFile(path.join(directory, `${name}.key`), keyPem);
  }

  async function createProviderFromText(text) {
    const bankInstitutionsFile = path.join(directory, `${randomUUID()}.json`);
    await writeFile(bankInstitutionsFile, text);
    return createBankProvider({ bankInstitutionsFile }, clock, logger);
  }
  const createProvider = (institutions) => createProviderFromText(JSON.stringify({ institutions }));
  const bankProvider = await createProvider(bank.institutions);

  /** Acts as the user's browser, and returns the URL to which the bank redirects it. */
  async function answerConsent(consentUrl, decision = "approve") {
    const url = new URL(consentUrl);
    url.searchParams.set("decision", decision);
    const response = await fetch(url, { dispatcher: browserAgent, redirect: "manual" });
    assert.equal(response.status, 302, await response.text());
    return response.headers.get("Location");
  }

  function startConsent(institutionId, { provider = bankProvider, ...parameters } = {}) {
    const redirectUrl = `${bank.url}/callback`;
    const defaults = { state: randomUUID(), redirectUrl, userIpAddress: USER_IP_ADDRESS };
    return provider.startConsent({ institutionId, ...defaults, ...parameters });
  }

  /** Links without the API. callbackOverrides replace parameters of the bank's redirect. */
  async function linkConsent(institutionId, callbackOverrides) {
    const { consentUrl, credentials } = await startConsent(institutionId);
    const { search, hash } = new URL(await answerConsent(consentUrl));
    const bankParameters = Object.fromEntries(new URLSearchParams(search || hash.slice(1)));
    const parameters = { institutionId, userIpAddress: USER_IP_ADDRESS };
    const link = await bankProvider.completeConsent({
      ...parameters,
      credentials,
      callbackParameters: { ...bankParameters, ...callbackOverrides },
    });
    link.fetchAccounts = (overrides) =>
      bankProvider.fetchAccounts({
        ...parameters,
        fromDate: null,
        credentials: link.credentials,
        saveCredentials: (newCredentials) => Object.assign(link, { credentials: newCredentials }),
        ...overrides,
      });
    return link;
  }

  beforeEach(() => {
    bank.reset();
    clock.setTime(TEST_TIME);
    logEntries.length = 0;
  });
  after(() => {
    bank.stop();
    return rm(directory, { recursive: true });
  });

  return {
    bank,
    bankProvider,
    certificates,
    clock,
    directory,
    logEntries,
    answerConsent,
    createProvider,
    createProviderFromText,
    linkConsent,
    startConsent,
  };
}
