import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { seedDatabase } from "@bideworth/dev-backend/seed/seedDatabase.js";
import { TEST_LOGINS, TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { AppError } from "@bideworth/domain/errors";
import { EXCLUDED_TABLES } from "../../src/repositories/settings/userDataTables.js";
import { listFiles } from "../../src/repositories/vault/fileRepository.js";
import { REVOKE_CONSENT_JOB } from "../../src/services/settings/userDeletionService.js";
import { createAuthSteps } from "../support/authSteps.js";
import { linkBank } from "../support/bankLinking.js";
import { uploadDocument } from "../support/documentUploads.js";
import { listCascadingTableNames, listTableNames } from "../support/schemaCatalog.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();
const { database, dependencies } = server;
const { requestLogin, waitForEmail } = createAuthSteps(server);

function requestDeletion(client, password = TEST_PASSWORD) {
  return client.post("/me/delete").send({ password });
}

async function listTablesContaining(text) {
  const tableNames = [];
  for (const tableName of await listTableNames(database)) {
    const { rowCount } = await database.query(
      `SELECT FROM ${tableName} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}

async function isFileStored(fileKey) {
  const paths = await readdir(dependencies.config.fileStorageDirectory, { recursive: true });
  return paths.some((path) => path.includes(fileKey));
}

test("deletion cascades to every table with user data", async () => {
  // An advisor is exported with the user's threads, but serves other users too.
  const hasUserData = (name) => name !== "advisors" && EXCLUDED_TABLES[name] !== "no user data";
  const expectedNames = (await listTableNames(database)).filter(hasUserData);
  assert.deepEqual(await listCascadingTableNames(database), expectedNames);
});

test("no table mentions a deleted member who had data in every area", async () => {
  await seedDatabase(dependencies);
  const { token, user } = (await requestLogin(TEST_LOGINS.member.email)).body;
  await requestDeletion(server.createClient(token)).expect(204);
  assert.deepEqual(await listTablesContaining(user.id), []);
  assert.deepEqual(await listTablesContaining(user.email), []);
});

test("a wrong password deletes nothing", async () => {
  const { client } = await server.createMember();
  await requestDeletion(client, "wrong").expect(400);
  assert.equal((await client.get("/me")).status, 200);
});

test("a member with no plan can be deleted", async () => {
  const { client, email } = await server.createMember({ plan: "none" });
  await requestDeletion(client).expect(204);
  assert.equal((await requestLogin(email)).body.code, "invalid_credentials");
});

test("deletion removes stored files", async () => {
  const { client, userId } = await server.createMember({ plan: "expert" });
  await uploadDocument(client);
  const [{ fileKey }] = await listFiles(database, userId);
  assert.equal(await isFileStored(fileKey), true);
  await requestDeletion(client);
  await assert.doesNotReject(waitUntil(async () => !(await isFileStored(fileKey))));
});

test("deletion revokes bank consents", async (context) => {
  const { client } = await server.createMember();
  await linkBank(client, { institutionId: "thames" });
  const { mock } = context.mock.method(dependencies.bankProvider, "revokeConsent");
  await requestDeletion(client);
  const call = await waitUntil(() => mock.calls[0]);
  assert.equal(call.arguments[0].institutionId, "thames");
});

test("a revocation that the bank fails is retried", async (context) => {
  const { client } = await server.createMember();
  await linkBank(client, { institutionId: "alpen" });
  const { mock } = context.mock.method(dependencies.bankProvider, "revokeConsent");
  mock.mockImplementationOnce(() => Promise.reject(new AppError("bank_unavailable", "HTTP 503")));
  await requestDeletion(client);
  const retry = await waitUntil(async () => {
    await database.query(
      `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
       FROM graphile_worker.jobs WHERE task_identifier = $1`,
      [REVOKE_CONSENT_JOB],
    );
    return mock.calls[1];
  });
  assert.equal(retry.arguments[0].institutionId, "alpen");
});

test("deletion is confirmed by e-mail", async () => {
  const { client, email } = await server.createMember();
  await requestDeletion(client);
  const { text } = await waitForEmail(email, "Your Bideworth account was deleted");
  assert.match(text, /cancel it where you bought it/);
});
