// Follows the backup steps in docs/deployment.md. Needs pg_dump and pg_restore on PATH.
import assert from "node:assert/strict";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { downloadDocument } from "@bideworth/backend/tests/support/documentUploads.js";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { createDeployment, runProgram } from "../production/deployment.js";
import { CREDENTIALS, runMemberJourney } from "../production/memberJourney.js";

const backupDirectory = await mkdtemp(path.join(tmpdir(), "bideworth_backup_"));
const original = await createDeployment();
const restored = await createDeployment({ encryptionKey: original.settings.ENCRYPTION_KEY });
let member;
let originalRows;
let restoredRows;

/** Returns every row of the database as an INSERT statement, sorted. */
async function dumpRows({ settings }) {
  const { stdout } = await runProgram("pg_dump", [
    "--data-only",
    "--inserts",
    settings.DATABASE_URL,
  ]);
  return stdout.match(/^INSERT [^]*?\);$/gm).sort();
}

before(async () => {
  await original.runScript("migrate");
  await original.startServer();
  member = await runMemberJourney(original);
  await original.stopServer();

  const dumpPath = path.join(backupDirectory, "database.dump");
  await runProgram("pg_dump", [
    "--format=custom",
    `--file=${dumpPath}`,
    original.settings.DATABASE_URL,
  ]);
  await runProgram("pg_restore", [
    "--no-owner",
    "--exit-on-error",
    `--dbname=${restored.settings.DATABASE_URL}`,
    dumpPath,
  ]);
  await cp(original.settings.FILE_STORAGE_DIRECTORY, restored.settings.FILE_STORAGE_DIRECTORY, {
    recursive: true,
  });

  [originalRows, restoredRows] = await Promise.all([original, restored].map(dumpRows));
  await Promise.all([original.startServer(), restored.startServer()]);
});

after(() =>
  Promise.all([original.remove(), restored.remove(), rm(backupDirectory, { recursive: true })]),
);

test("the restored database has the same rows", () => {
  assert.deepEqual(restoredRows, originalRows);
});

for (const route of ["/home", "/transactions", "/residency", "/documents"]) {
  test(`GET ${route} gives the same response after a restore`, async () => {
    const expected = await member.client.get(route).expect(200);
    await restored.createClient(member.token).get(route).expect(200, expected.body);
  });
}

test("a vault file opens after a restore", async () => {
  const { body } = await downloadDocument(restored.createClient(member.token), member.document);
  assert.deepEqual(body, Buffer.from(createSamplePdf()));
});

test("the member logs in after a restore", async () => {
  await restored.anonymousClient.post("/auth/login").send(CREDENTIALS).expect(200);
});
