import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

async function patchProfile(changes) {
  const { client } = await server.createMember();
  const { body: before } = await client.get("/me");
  await client.patch("/me").send(changes).expect(204);
  return { before, after: (await client.get("/me")).body };
}

for (const changes of [{ displayName: "Robin" }, { baseCurrency: "CHF" }, { tourSeen: true }]) {
  test(`PATCH /me changes only ${Object.keys(changes)}`, async () => {
    const { before, after } = await patchProfile(changes);
    assert.deepEqual(after, { ...before, ...changes });
  });
}

test("PATCH /me ignores the fields that need a password", async () => {
  const { before, after } = await patchProfile({ email: "other@example.com", twoStepOn: true });
  assert.deepEqual(after, before);
});
