import { randomUUID } from "node:crypto";
import { TEST_ADVISOR } from "@bideworth/dev-backend/seed/seedAdvisor.js";
import { createAdvisor } from "../../src/services/advisor/advisorAccountService.js";

/** Returns `{ advisorId, tokenId, token, client }` for a new advisor. */
export async function createTestAdvisor(server) {
  const advisor = await createAdvisor(server.dependencies, TEST_ADVISOR);
  return { ...advisor, client: server.createClient(advisor.token) };
}

export async function sendInvite(advisor, { email }) {
  const { body } = await advisor.client.post("/advisor-api/invites").send({ email }).expect(201);
  return body.id;
}

export function answerInvite(member, inviteId, status) {
  return member.client.patch(`/advisor/invites/${inviteId}`).send({ status });
}

/** Links a new member and a new advisor. Each has `threadPath`, the thread's path in their API. */
export async function createThread(server, { plan = "expert" } = {}) {
  const member = await server.createMember({ plan });
  const advisor = await createTestAdvisor(server);
  const threadId = await sendInvite(advisor, member);
  await answerInvite(member, threadId, "accepted").expect(204);
  return {
    threadId,
    member: { ...member, threadPath: `/threads/${threadId}` },
    advisor: { ...advisor, threadPath: `/advisor-api/threads/${threadId}` },
  };
}

export function postText({ client, threadPath }, body, clientId = randomUUID()) {
  return client.post(`${threadPath}/messages`).send({ clientId, body });
}

export function postMedia({ client, threadPath }, bytes, fields) {
  return client
    .post(`${threadPath}/messages`)
    .field({ clientId: randomUUID(), ...fields })
    .attach("file", Buffer.from(bytes), "März 2026 (1).pdf");
}

export async function getMessages({ client, threadPath }, page = {}) {
  const { body } = await client.get(`${threadPath}/messages`).query(page).expect(200);
  return body.messages;
}

export async function postTask({ client, threadPath }, kind) {
  const { body } = await client
    .post(`${threadPath}/tasks`)
    .send({ kind, title: "Tax return" })
    .expect(201);
  return body;
}
