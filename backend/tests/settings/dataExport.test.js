import assert from "node:assert/strict";
import { test } from "node:test";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { seedDatabase } from "@bideworth/dev-backend/seed/seedDatabase.js";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";
import { unzipSync } from "fflate";
import Papa from "papaparse";
import {
  EXCLUDED_COLUMNS,
  EXCLUDED_TABLES,
  EXPORTED_TABLES,
} from "../../src/repositories/settings/userDataTables.js";
import { createAuthSteps } from "../support/authSteps.js";
import { uploadDocument } from "../support/documentUploads.js";
import { listTableNames } from "../support/schemaCatalog.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const { requestLogin } = createAuthSteps(server);
const exportedTableNames = Object.keys(EXPORTED_TABLES);

await seedDatabase(server.dependencies);
const seededLogin = (await requestLogin(TEST_LOGINS.member.email)).body;
const seededExport = await downloadExport(server.createClient(seededLogin.token));

async function downloadExport(client) {
  const { body } = await client.get("/me/export").responseType("blob").expect(200);
  const entries = unzipSync(body);
  const readText = (name) => Buffer.from(entries[name]).toString();
  return {
    entries,
    allText: Object.keys(entries).map(readText).join("\n"),
    readJson: (tableName) => JSON.parse(readText(`json/${tableName}.json`)),
    readCsv: (tableName) =>
      Papa.parse(readText(`csv/${tableName}.csv`), { header: true, skipEmptyLines: true }).data,
  };
}

async function exportWithAccount(account) {
  const { client } = await server.createMember();
  await client
    .post("/accounts")
    .send({ name: "Account", type: "current", currency: "GBP", balance: "1", ...account })
    .expect(201);
  return downloadExport(client);
}

test("every table is either exported or excluded with a reason", async () => {
  const listedNames = [...exportedTableNames, ...Object.keys(EXCLUDED_TABLES)];
  assert.deepEqual(listedNames.sort(), await listTableNames(server.database));
});

test("no binary or credential-like column is exported", async () => {
  const { rows } = await server.database.query(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name = ANY($1) AND column_name <> ALL($2)
       AND (data_type = 'bytea' OR column_name ~ 'hash|secret|token|credential|password')`,
    [exportedTableNames, EXCLUDED_COLUMNS],
  );
  assert.deepEqual(rows, []);
});

test("the export holds no password hash or logoutKey", () => {
  const secrets = ["$argon2", seededLogin.user.logoutKey];
  assert.deepEqual(
    secrets.filter((secret) => seededExport.allText.includes(secret)),
    [],
  );
});

test("a new member's export holds no rows of the seeded members", async () => {
  const { entries, readJson } = await downloadExport((await server.createMember()).client);
  const tableNamePerRow = exportedTableNames
    .filter((name) => entries[`json/${name}.json`])
    .flatMap((name) => readJson(name).map(() => name));
  assert.deepEqual(tableNamePerRow, ["onboarding_answers", "sessions", "subscriptions", "users"]);
});

test("both formats hold every recorded day in order", async () => {
  const { dayRecords } = (await server.createClient(seededLogin.token).get("/residency")).body;
  const getDates = (records) => records.map((record) => record.date);
  assert.ok(dayRecords.length > 1000, "Expected the seeded days to span two batches");
  assert.deepEqual(getDates(seededExport.readJson("day_records")), getDates(dayRecords));
  assert.deepEqual(getDates(seededExport.readCsv("day_records")), getDates(dayRecords));
});

for (const name of ["=1+1", "+1+1", "-1+1", "@SUM(A1)"]) {
  test(`the CSV escapes the formula ${name}`, async () => {
    const { readCsv } = await exportWithAccount({ name });
    assert.equal(readCsv("accounts")[0].name, `'${name}`);
  });
}

for (const name of ["5355220000007710", "00123456", "01-01"]) {
  test(`the CSV keeps the numeric text ${name} as text`, async () => {
    const { readCsv } = await exportWithAccount({ name });
    assert.equal(readCsv("accounts")[0].name, `'${name}`);
  });
}

test("the CSV names the account of a transaction", () => {
  const [transaction] = seededExport.readCsv("transactions");
  const account = seededExport.readJson("accounts").find(({ id }) => id === transaction.account_id);
  assert.equal(transaction.account_name, account.name);
});

test("the CSV has its id columns last", () => {
  const [file] = seededExport.readCsv("files");
  assert.deepEqual(Object.keys(file).slice(-2), ["id", "user_id"]);
});

test("an empty table has no CSV file", async () => {
  const { entries } = await downloadExport((await server.createMember()).client);
  assert.equal(entries["csv/transactions.csv"], undefined);
});

test("the JSON keeps text exactly", async () => {
  const { readJson } = await exportWithAccount({ name: '="Épargne", 2' });
  assert.equal(readJson("accounts")[0].name, '="Épargne", 2');
});

test("the CSV keeps a negative amount as an exact number", async () => {
  const { readCsv } = await exportWithAccount({ balance: "-900719925474.99" });
  assert.equal(readCsv("accounts")[0].balance, "-900719925474.99");
});

test("two documents with one name are both exported, decrypted", async () => {
  const { client } = await server.createMember({ plan: "expert" });
  const bytes = new Uint8Array(createSamplePdf());
  await uploadDocument(client, { name: "Déclaration.pdf", bytes });
  await uploadDocument(client, { name: "Déclaration.pdf", bytes });
  const { entries } = await downloadExport(client);
  const fileNames = Object.keys(entries).filter((name) =>
    /^files\/Déclaration-.*\.pdf$/.test(name),
  );
  assert.deepEqual(
    fileNames.map((name) => entries[name]),
    [bytes, bytes],
  );
});

test("an unreadable file fails the download instead of truncating it", async (context) => {
  context.mock.method(server.dependencies.fileStore, "readFile", () =>
    Promise.reject(new Error("EIO")),
  );
  context.mock.method(server.dependencies.logger, "error", () => {});
  const headers = { Authorization: `Bearer ${seededLogin.token}` };
  const response = await fetch(`${server.url}/me/export`, { headers });
  await assert.rejects(response.arrayBuffer());
});

test("a member with no plan can export", async () => {
  const { client, email } = await server.createMember({ plan: "none" });
  assert.equal((await downloadExport(client)).readJson("users")[0].email, email);
});

test("a sixth export within an hour is rate limited", async () => {
  const { client } = await server.createMember();
  await Promise.all(Array.from({ length: 5 }, () => downloadExport(client)));
  assert.equal((await client.get("/me/export")).body.code, "rate_limited");
});
