import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { downloadDocument, postDocument, uploadDocument } from "../support/documentUploads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
let client;
let userId;

beforeEach(async () => {
  ({ client, userId } = await server.createMember({ plan: "advanced" }));
});

async function getFileCount() {
  return (await client.get("/documents").expect(200)).body.fileCount;
}

async function getDownloadDisposition(document) {
  return (await downloadDocument(client, document).expect(200)).headers["content-disposition"];
}

test("an upload is listed with its name and status", async () => {
  await uploadDocument(client, { name: "März 2026 (1).pdf" });
  const [{ name, status }] = (await client.get("/documents")).body.documents;
  assert.deepEqual({ name, status }, { name: "März 2026 (1).pdf", status: "uploaded" });
});

test("a PDF downloads with the bytes that were uploaded", async () => {
  const bytes = Buffer.from(createSamplePdf(["Seat 14A"]));
  const { body } = await downloadDocument(client, await uploadDocument(client, { bytes }));
  assert.deepEqual(body, bytes);
});

test("the fileName field overrides the name of the file part", async () => {
  const { body } = await postDocument(client).field("fileName", "Tax 2025/26.pdf");
  assert.equal(body.name, "Tax 2025-26.pdf");
});

test("a download percent-encodes a non-Latin name", async () => {
  const document = await uploadDocument(client, { name: "税.pdf" });
  assert.match(await getDownloadDisposition(document), /filename\*=UTF-8''%E7%A8%8E\.pdf$/);
});

test("a renamed document downloads under a safe name with its extension", async () => {
  const document = await uploadDocument(client);
  await client.patch(`/documents/${document.id}`).send({ name: 'P60 "2025/26"' }).expect(200);
  assert.equal(await getDownloadDisposition(document), 'attachment; filename="P60 -2025-26-.pdf"');
});

test("a blank name is refused", async () => {
  const { id } = await uploadDocument(client);
  await client.patch(`/documents/${id}`).send({ name: "  " }).expect(400);
});

test("concurrent uploads with one clientId store one file", async () => {
  const clientId = randomUUID();
  const sendUpload = () => postDocument(client).field("clientId", clientId).expect(201);
  await Promise.all([sendUpload(), sendUpload(), sendUpload()]);
  const { rowCount } = await server.database.query("SELECT FROM files WHERE user_id = $1", [
    userId,
  ]);
  assert.deepEqual([await getFileCount(), rowCount], [1, 1]);
});

test("a deleted document leaves the count", async () => {
  const { id } = await uploadDocument(client);
  await client.delete(`/documents/${id}`).expect(204);
  assert.equal(await getFileCount(), 0);
});

test("uploading on the Starter plan requires a plan", async () => {
  const starter = await server.createMember();
  assert.equal((await postDocument(starter.client).expect(403)).body.code, "plan_required");
});

const DOCUMENT_REQUESTS = {
  download: downloadDocument,
  rename: (caller, { id }) => caller.patch(`/documents/${id}`).send({ name: "Renamed" }),
  delete: (caller, { id }) => caller.delete(`/documents/${id}`),
};

for (const [operation, sendRequest] of Object.entries(DOCUMENT_REQUESTS)) {
  test(`a member with no plan can ${operation} their document`, async () => {
    const document = await uploadDocument(client);
    await server.database.query("DELETE FROM subscriptions WHERE user_id = $1", [userId]);
    await postDocument(client).expect(403);
    assert.equal((await sendRequest(client, document)).ok, true);
  });

  test(`another member cannot ${operation} a document`, async () => {
    const otherMember = await server.createMember({ plan: "expert" });
    await sendRequest(otherMember.client, await uploadDocument(client)).expect(404);
  });
}

test("a download is refused after sign-out", async () => {
  const document = await uploadDocument(client);
  await client.post("/auth/logout");
  await downloadDocument(client, document).expect(401);
});
