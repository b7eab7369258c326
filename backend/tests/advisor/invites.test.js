import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import {
  answerInvite,
  createTestAdvisor,
  createThread,
  sendInvite,
} from "../support/advisorThreads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();
const advisor = await createTestAdvisor(server);

async function listHomeInviteIds(member) {
  const { body } = await member.client.get("/home").expect(200);
  return body.advisorInvites.map((invite) => invite.id);
}

test("an invite sent before sign-up appears on Home", async () => {
  const inviteId = await sendInvite(advisor, { email: " Later@Example.com " });
  const member = await server.createMember({ email: "later@example.com" });
  assert.deepEqual(await listHomeInviteIds(member), [inviteId]);
});

test("the invite e-mail links to the Advisor tab", async () => {
  await sendInvite(advisor, { email: "invited@example.com" });
  const email = await waitUntil(() => server.inbox.listEmails("invited@example.com")[0]);
  assert.match(email.text, /http:\S+\/advisor\b/);
});

test("a repeated invite stays one invite", async () => {
  const member = await server.createMember();
  const inviteId = await sendInvite(advisor, member);
  await sendInvite(advisor, member);
  assert.deepEqual(await listHomeInviteIds(member), [inviteId]);
});

test("a fourth invite to one address in a day is rate limited", async () => {
  const invitee = { email: "repeated@example.com" };
  for (let index = 0; index < 3; index += 1) await sendInvite(advisor, invitee);
  await advisor.client.post("/advisor-api/invites").send(invitee).expect(429);
});

test("a Starter member can accept", async () => {
  const { member } = await createThread(server, { plan: "starter" });
  const { body } = await member.client.get("/advisor");
  assert.equal(body.link.advisor.displayName, "Marta Ruiz");
});

test("declining leaves no invite and no link", async () => {
  const member = await server.createMember();
  await answerInvite(member, await sendInvite(advisor, member), "declined").expect(204);
  await member.client.get("/advisor").expect({ link: null, invites: [], tasks: [] });
});

test("accepting twice succeeds", async () => {
  const { member, threadId } = await createThread(server);
  await answerInvite(member, threadId, "accepted").expect(204);
});

test("only one of two concurrent acceptances succeeds", async () => {
  const member = await server.createMember();
  const inviteIds = [
    await sendInvite(advisor, member),
    await sendInvite(await createTestAdvisor(server), member),
  ];
  const responses = await Promise.all(inviteIds.map((id) => answerInvite(member, id, "accepted")));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 409]);
});

test("a member cannot accept an invite to another address", async () => {
  const inviteId = await sendInvite(advisor, { email: "other@example.com" });
  await answerInvite(await server.createMember(), inviteId, "accepted").expect(404);
});

test("a withdrawn invite leaves Home", async () => {
  const member = await server.createMember();
  await advisor.client
    .delete(`/advisor-api/invites/${await sendInvite(advisor, member)}`)
    .expect(204);
  assert.deepEqual(await listHomeInviteIds(member), []);
});

test("an invite expires after 30 days", async () => {
  const member = await server.createMember();
  await sendInvite(advisor, member);
  server.clock.advanceTime(31 * DAY_MS);
  await server.runJob("delete_expired_advisor_invites");
  assert.deepEqual(await listHomeInviteIds(member), []);
});
