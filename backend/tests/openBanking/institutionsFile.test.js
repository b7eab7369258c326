import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import { createBankProvider } from "../../src/adapters/bankProvider.js";
import { SetupError } from "../../src/config/SetupError.js";
import { CERTIFICATE_EXPIRY } from "./loopbackBank/certificates.js";
import { setUpBank } from "./support/setUpBank.js";

const { bank, clock, directory, logEntries, createProvider, createProviderFromText, startConsent } =
  await setUpBank();

const berlinBank = bank.institutions.find(({ id }) => id === "berlin-redirect");
const ukBank = bank.institutions.find(({ id }) => id === "uk-jwt");

const replaceTlsFiles = (files) => ({ ...berlinBank, tls: { ...berlinBank.tls, ...files } });

async function assertSetupError(promise, expectedMessage) {
  await assert.rejects(promise, SetupError);
  await assert.rejects(promise, { message: expectedMessage });
}

test("without a file, no institution is listed", async () => {
  const provider = await createBankProvider({ logLevel: "silent" }, clock);
  assert.deepEqual(provider.listInstitutions(), []);
});

test("the list holds no address, client id or key", async () => {
  assert.deepEqual((await createProvider([berlinBank, ukBank])).listInstitutions(), [
    { id: "berlin-redirect", name: "Bank berlin-redirect", countryCode: "DE", region: "EU" },
    { id: "uk-jwt", name: "Bank uk-jwt", countryCode: "GB", region: "UK" },
  ]);
});

test("reading the file contacts no bank", async () => {
  await createProvider(bank.institutions);
  assert.deepEqual(bank.exchanges, []);
});

test("a file with a byte order mark is read", async () => {
  const provider = await createProviderFromText(
    `\uFEFF${JSON.stringify({ institutions: [ukBank] })}`,
  );
  assert.equal(provider.listInstitutions().length, 1);
});

test("a Berlin Group apiUrl may end in /v1/", async () => {
  const provider = await createProvider([{ ...berlinBank, apiUrl: `${berlinBank.apiUrl}/v1/` }]);
  await startConsent(berlinBank.id, { provider });
  assert.equal(bank.exchanges[0].path, "/v1/consents");
});

test("an institution that was removed from the file gets bank_unavailable", async () => {
  await assert.rejects(startConsent("removed"), { code: "bank_unavailable" });
});

test("a certificate that expires within 30 days is logged", async () => {
  clock.setTime(CERTIFICATE_EXPIRY);
  clock.advanceTime(-29 * DAY_MS);
  await createProvider([berlinBank]);
  assert.equal(logEntries[0].msg, "bank certificate needs renewal");
});

test("a missing file is named", async () => {
  const config = { bankInstitutionsFile: path.join(directory, "missing.json"), logLevel: "silent" };
  await assertSetupError(
    createBankProvider(config, clock),
    /BANK_INSTITUTIONS_FILE.*missing\.json/,
  );
});

test("a file that is not JSON is refused", async () => {
  await assertSetupError(createProviderFromText("institutions:"), /cannot be read as JSON/);
});

for (const [problem, institutions, expectedMessage] of [
  [
    "a missing apiUrl",
    [{ ...ukBank, apiUrl: undefined }],
    /institutions\[0\]\.apiUrl: Expected an https/,
  ],
  [
    "an http apiUrl",
    [{ ...ukBank, apiUrl: bank.url.replace("https", "http") }],
    /apiUrl: Expected an https/,
  ],
  ["an unknown protocol", [{ ...ukBank, protocol: "stet" }], /protocol: .*berlin_group/],
  ["a misspelled field", [{ ...ukBank, timeout: 5 }], /Unrecognized key: "timeout"/],
  ["a duplicate id", [ukBank, ukBank], /institutions\[1\]\.id: Duplicate id "uk-jwt"/],
  [
    "a missing key file",
    [replaceTlsFiles({ keyFile: "absent.key" })],
    /tls\.keyFile: .*absent\.key cannot be read \(ENOENT\)/,
  ],
  [
    "a key in place of a certificate",
    [replaceTlsFiles({ certificateFile: "transport.key" })],
    /is not a PEM certificate/,
  ],
  [
    "the key of another certificate",
    [replaceTlsFiles({ keyFile: "untrusted.key" })],
    /keyFile does not match certificateFile/,
  ],
  [
    "a missing signing key",
    [{ ...ukBank, signing: { keyFile: "absent.key", keyId: "1" } }],
    /signing\.keyFile: .*cannot be read/,
  ],
  [
    "a signing key that is not RSA",
    [{ ...ukBank, signing: { keyFile: "transport.key", keyId: "1" } }],
    /Expected an RSA key/,
  ],
  [
    "a problem in each of two institutions",
    [
      { ...ukBank, name: "" },
      { ...berlinBank, countryCode: "ZZ" },
    ],
    /\[0\]\.name.*\n.*\[1\]\.countryCode/,
  ],
]) {
  test(`${problem} is named`, () =>
    assertSetupError(createProvider(institutions), expectedMessage));
}
