import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { listFiles } from "../../src/repositories/vault/fileRepository.js";
import {
  fulfilDocumentRequest,
  rejectDocument,
  requestDocument,
  reviewDocument,
  withdrawDocumentRequests,
} from "../../src/services/vault/documentRequestService.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const STATUS_CONFLICT = { code: "document_status_conflict" };

const { dependencies, createMember } = await setUpTestServer();
let client;
let request;

// The member is on the Starter trial, which does not include the vault.
beforeEach(async () => {
  const member = await createMember();
  const { userId } = member;
  const taskId = randomUUID();
  const { id } = await requestDocument(dependencies, { userId, taskId, title: "2025 tax return" });
  client = member.client;
  request = { userId, documentId: id, taskIds: [taskId], reason: "Page 2 is missing" };
});

function fulfilRequest(name = "Return.pdf") {
  const upload = { name, bytes: createSamplePdf([name]) };
  return fulfilDocumentRequest(dependencies, { ...request, upload }, () => {});
}

async function listStatuses() {
  return (await client.get("/documents")).body.documents.map((document) => document.status);
}

test("a request does not count as a file", async () => {
  assert.equal((await client.get("/documents")).body.fileCount, 0);
});

test("a request cannot be deleted", async () => {
  await client.delete(`/documents/${request.documentId}`).expect(409);
});

test("a request cannot be reviewed before its upload", async () => {
  await assert.rejects(reviewDocument(dependencies, request), STATUS_CONFLICT);
});

test("an upload fulfils a request on a plan without the vault", async () => {
  await fulfilRequest();
  assert.deepEqual(await listStatuses(), ["uploaded"]);
});

test("repeating an upload stores one file", async () => {
  await fulfilRequest();
  await fulfilRequest();
  assert.equal((await listFiles(dependencies.database, request.userId)).length, 1);
});

test("a reviewed file cannot be replaced", async () => {
  await fulfilRequest();
  await reviewDocument(dependencies, request);
  await assert.rejects(fulfilRequest("Other.pdf"), STATUS_CONFLICT);
});

test("a new upload replaces a rejected file", async () => {
  await fulfilRequest("First.pdf");
  await rejectDocument(dependencies, request);
  await fulfilRequest("Second.pdf");
  const files = await listFiles(dependencies.database, request.userId);
  assert.deepEqual(
    files.map((file) => file.name),
    ["Second.pdf"],
  );
});

test("withdrawing an unanswered request removes it", async () => {
  await withdrawDocumentRequests(dependencies, request);
  assert.deepEqual(await listStatuses(), []);
});

test("withdrawing a request keeps its rejected file as an ordinary document", async () => {
  await fulfilRequest();
  await rejectDocument(dependencies, request);
  await withdrawDocumentRequests(dependencies, request);
  assert.deepEqual(await listStatuses(), ["uploaded"]);
});
