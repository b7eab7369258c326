import assert from "node:assert/strict";
import { test } from "node:test";
import { fetchBody } from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

function invitePartner({ client }, email) {
  return client.post("/partner-shares").send({ email, accountIds: [] });
}

function acceptInvite({ client }, shareId) {
  return client.post(`/partner-shares/${shareId}/accept`);
}

async function createInvite(inviteeOptions = { displayName: "Alex" }) {
  const owner = await server.createMember({ displayName: "Sam" });
  const invitee = await server.createMember(inviteeOptions);
  const { body } = await invitePartner(owner, ` ${invitee.email.toUpperCase()} `).expect(201);
  return { owner, invitee, shareId: body.id };
}

test("an invite e-mails the invitee with the owner's name", async () => {
  const { invitee } = await createInvite();
  assert.match(server.inbox.listEmails(invitee.email)[0].text, /^Sam .* would like to share/);
});

test("an invite looks the same for a registered and an unknown address", async () => {
  const { owner } = await createInvite();
  await invitePartner(owner, "nobody@example.com").expect(201);
  const { given } = await fetchBody(owner, "/partner-shares");
  const [first, second] = given.map(({ id, invitedEmail, ...share }) => share);
  assert.deepEqual(first, second);
});

test("someone who signs up after the invite receives it", async () => {
  await invitePartner(
    await server.createMember({ displayName: "Sam" }),
    "later@example.com",
  ).expect(201);
  const invitee = await server.createMember({ email: "later@example.com" });
  assert.equal((await fetchBody(invitee, "/partner-shares")).received[0].status, "invited");
});

test("an invite gives no access until it is accepted", async () => {
  const { owner, invitee } = await createInvite();
  assert.equal((await invitee.client.get("/home").query({ ownerId: owner.userId })).status, 404);
});

test("only the invited address can accept", async () => {
  const { shareId } = await createInvite();
  assert.equal(
    (await acceptInvite(await server.createMember({ displayName: "Eve" }), shareId)).status,
    404,
  );
});

test("a cancelled invite cannot be accepted", async () => {
  const { owner, invitee, shareId } = await createInvite();
  await owner.client.delete(`/partner-shares/${shareId}`).expect(204);
  assert.equal((await acceptInvite(invitee, shareId)).status, 404);
});

test("a declined invite can be sent again", async () => {
  const { owner, invitee, shareId } = await createInvite();
  await invitee.client.delete(`/partner-shares/${shareId}`).expect(204);
  assert.equal((await invitePartner(owner, invitee.email)).status, 201);
});

test("a second invite to one address gets share_exists", async () => {
  const { owner, invitee } = await createInvite();
  assert.equal((await invitePartner(owner, invitee.email)).body.code, "share_exists");
});

test("an invite to one's own address gets share_with_self", async () => {
  const owner = await server.createMember({ displayName: "Sam" });
  assert.equal((await invitePartner(owner, owner.email)).body.code, "share_with_self");
});

test("inviting needs a displayName", async () => {
  assert.equal(
    (await invitePartner(await server.createMember(), "sam@example.com")).body.code,
    "display_name_required",
  );
});

test("accepting needs a displayName", async () => {
  const { invitee, shareId } = await createInvite({});
  assert.equal((await acceptInvite(invitee, shareId)).body.code, "display_name_required");
});
