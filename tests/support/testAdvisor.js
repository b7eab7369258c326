import { randomUUID } from "node:crypto";

/** Creates an advisor who invites member, and returns the advisor's side of the thread. */
export async function inviteAsAdvisor(backend, member) {
  const { token } = await backend.callFunction(
    "@bideworth/dev-backend/seed/seedAdvisor.js",
    "issueTestAdvisorToken",
  );
  const client = backend.createClient(token);
  const postJson = async (path, body) => (await client.post(`/advisor-api${path}`, body)).data;
  const { id: threadId } = await postJson("/invites", { email: member.email });

  return {
    threadId,
    sendText: (body, clientId = randomUUID()) =>
      postJson(`/threads/${threadId}/messages`, { clientId, body }),
    assignTask: (title, kind) => postJson(`/threads/${threadId}/tasks`, { title, kind }),
    rejectDocument: (task, reason) => postJson(`/tasks/${task.id}/reject`, { reason }),
    async listMessages(page) {
      const { data } = await client.get(`/advisor-api/threads/${threadId}/messages`, {
        params: page,
      });
      return data.messages;
    },
  };
}

/** Returns `{ member, advisor }` for a new member who has accepted an advisor's invite. */
export async function createAdvisedMember(backend, { plan = "expert" } = {}) {
  const member = await backend.createMember({ plan });
  const advisor = await inviteAsAdvisor(backend, member);
  await member.client.patch(`/advisor/invites/${advisor.threadId}`, { status: "accepted" });
  return { member, advisor };
}
