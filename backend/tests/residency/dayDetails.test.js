import assert from "node:assert/strict";
import { test } from "node:test";
import { uploadDocument } from "../support/documentUploads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const DETAILS_PATH = "/days/2026-01-01/details";

function saveDetails(client, details) {
  return client.put(DETAILS_PATH).send({ note: null, documentId: null, ...details });
}

async function getDetails(client) {
  return (await client.get(DETAILS_PATH).expect(200)).body;
}

async function createMemberWithDocument() {
  const { client } = await server.createMember({ plan: "expert" });
  const { id: documentId } = await uploadDocument(client);
  return { client, documentId };
}

test("a note is stored trimmed", async () => {
  const { client } = await server.createMember();
  await saveDetails(client, { note: " IB3166 → Heathrow \n" }).expect(204);
  assert.equal((await getDetails(client)).note, "IB3166 → Heathrow");
});

test("a null note removes the note", async () => {
  const { client } = await server.createMember();
  await saveDetails(client, { note: "IB3166" }).expect(204);
  await saveDetails(client, { note: null }).expect(204);
  assert.equal((await getDetails(client)).note, null);
});

for (const [name, note] of [
  ["over 500 characters", "a".repeat(501)],
  ["with NUL", "a\0b"],
]) {
  test(`a note ${name} is rejected`, async () => {
    const { client } = await server.createMember();
    await saveDetails(client, { note }).expect(400);
  });
}

test("a vault document can be linked to a day", async () => {
  const { client, documentId } = await createMemberWithDocument();
  await saveDetails(client, { documentId }).expect(204);
  assert.equal((await getDetails(client)).documentId, documentId);
});

test("deleting the document removes the link", async () => {
  const { client, documentId } = await createMemberWithDocument();
  await saveDetails(client, { documentId }).expect(204);
  await client.delete(`/documents/${documentId}`).expect(204);
  assert.equal((await getDetails(client)).documentId, null);
});

test("another member's document cannot be linked", async () => {
  const { documentId } = await createMemberWithDocument();
  const { client } = await server.createMember();
  await saveDetails(client, { documentId }).expect(404);
});

test("the history lists each change, oldest first", async () => {
  const { client } = await server.createMember();
  await client.put("/days/2026-01-01").send({ countryCodes: ["GB"] });
  await client.put("/days/2026-01-01").send({ countryCodes: ["GB"], exemption: "transit" });
  const { revisions } = await getDetails(client);
  assert.deepEqual(
    revisions.map(({ newCountryCodes, newExemption }) => [newCountryCodes, newExemption]),
    [
      [["GB"], null],
      [["GB"], "transit"],
    ],
  );
});
