import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { beforeEach, test } from "node:test";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { createEncryptedFileStore } from "../../src/adapters/encryptedFileStore.js";
import { listFiles } from "../../src/repositories/vault/fileRepository.js";
import { storeFile } from "../../src/services/vault/fileService.js";
import { downloadDocument, uploadDocument } from "../support/documentUploads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();
const { database, dependencies } = server;
const { fileStorageDirectory } = dependencies.config;
let member;
let document;
let fileKey;

beforeEach(async () => {
  member = await server.createMember({ plan: "advanced" });
  document = await uploadDocument(member.client, { bytes: createSamplePdf(["Annual salary"]) });
  [{ fileKey }] = await listFiles(database, member.userId);
});

/** Returns the number of files on disk that no row references. */
async function countStrayFiles() {
  const { rowCount } = await database.query("SELECT FROM files");
  return (await readdir(fileStorageDirectory)).length - rowCount;
}

async function waitUntilNoStrayFiles() {
  await waitUntil(async () => (await countStrayFiles()) === 0);
}

test("the stored file holds none of the plaintext", async () => {
  const storedText = await readFile(path.join(fileStorageDirectory, fileKey), "latin1");
  assert.doesNotMatch(storedText, /%PDF-1|Annual salary/);
});

test("the stored file cannot be read with another key", async () => {
  const otherStore = createEncryptedFileStore({
    fileStorageDirectory,
    encryptionKey: randomBytes(32),
  });
  await assert.rejects(otherStore.readFile(fileKey), /unable to authenticate data/);
});

test("deleting a document deletes its bytes", async () => {
  await member.client.delete(`/documents/${document.id}`).expect(204);
  await waitUntilNoStrayFiles();
  await assert.rejects(dependencies.fileStore.readFile(fileKey), { code: "ENOENT" });
});

test("deleting a user deletes the bytes of their files", async () => {
  await database.query("DELETE FROM users WHERE id = $1", [member.userId]);
  await waitUntilNoStrayFiles();
  await assert.rejects(dependencies.fileStore.readFile(fileKey), { code: "ENOENT" });
});

test("the cleanup job keeps referenced bytes", async () => {
  await server.runJob("delete_unreferenced_bytes", { fileKey });
  await downloadDocument(member.client, document).expect(200);
});

test("an interrupted upload leaves no row or file", async () => {
  const request = http.request(`${server.url}/documents`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${member.token}`,
      "Content-Type": "multipart/form-data; boundary=part",
    },
  });
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  request.write(createSamplePdf());
  // A later request's round trip gives the server time to read the partial body.
  await member.client.get("/documents");
  await once(request.destroy(), "error");
  const { fileCount } = (await member.client.get("/documents")).body;
  assert.deepEqual([fileCount, await countStrayFiles()], [1, 0]);
});

test("bytes whose transaction never commits are deleted by the delayed job", async () => {
  const file = { name: "Scan.pdf", mimeType: "application/pdf", bytes: createSamplePdf() };
  // The database sees a killed server as a connection that ends mid-transaction.
  const terminateConnection = (client) =>
    client.query("SELECT pg_terminate_backend(pg_backend_pid())");
  await assert.rejects(
    storeFile(dependencies, { userId: member.userId, file }, terminateConnection),
  );
  assert.equal(await countStrayFiles(), 1);

  await database.query(
    "SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())",
  );
  await waitUntilNoStrayFiles();
});
