import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import {
  createTestAdvisor,
  createThread,
  getMessages,
  postMedia,
  postTask,
  postText,
  sendInvite,
} from "../support/advisorThreads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

const SHARED_ROUTES = [
  "GET /threads/:threadId/messages",
  "POST /threads/:threadId/messages",
  "GET /threads/:threadId/messages/:messageId/file",
  "PUT /threads/:threadId/read",
  "PATCH /tasks/:generalTaskId",
];
const ADVISOR_ROUTES = [
  ...SHARED_ROUTES,
  "GET /threads/:threadId/tasks",
  "POST /threads/:threadId/tasks",
  "GET /tasks/:taskId/document",
  "POST /tasks/:taskId/review",
  "POST /tasks/:taskId/reject",
  "DELETE /tasks/:taskId",
];
const VALID_BODY = {
  clientId: randomUUID(),
  body: "Hello",
  sequence: 1,
  status: "done",
  title: "Title",
  reason: "Reason",
};

async function createFilledThread() {
  const { threadId, member, advisor } = await createThread(server);
  const { body: message } = await postMedia(member, createSamplePdf()).expect(201);
  const { id: generalTaskId } = await postTask(advisor, "general");
  const { id: taskId } = await postTask(advisor, "document_request");
  await uploadDocument(member, taskId).expect(201);
  return { member, advisor, ids: { threadId, messageId: message.id, generalTaskId, taskId } };
}

function uploadDocument({ client }, taskId) {
  return client
    .post(`/tasks/${taskId}/document`)
    .attach("file", Buffer.from(createSamplePdf()), "a.pdf");
}

function callRoute({ client, advisorId }, route, ids) {
  const [method, pattern] = route.split(" ");
  const path =
    (advisorId ? "/advisor-api" : "") + pattern.replace(/:(\w+)/g, (_, name) => ids[name]);
  return client[method.toLowerCase()](path).send(VALID_BODY);
}

const ownThread = await createFilledThread();
const otherThread = await createFilledThread();
const endedThread = await createFilledThread();
await endedThread.member.client.delete("/advisor").expect(204);

for (const route of ADVISOR_ROUTES) {
  test(`${route} succeeds for the thread's advisor`, async () => {
    assert.equal((await callRoute(ownThread.advisor, route, ownThread.ids)).ok, true);
  });

  test(`${route} is not found for another advisor`, async () => {
    await callRoute(ownThread.advisor, route, otherThread.ids).expect(404);
  });

  test(`${route} is not found for the advisor of an ended link`, async () => {
    await callRoute(endedThread.advisor, route, endedThread.ids).expect(404);
  });
}

for (const route of SHARED_ROUTES) {
  test(`${route} is not found for another member`, async () => {
    await callRoute(ownThread.member, route, otherThread.ids).expect(404);
  });
}

test("a member cannot upload to another member's request", async () => {
  const { id: taskId } = await postTask(otherThread.advisor, "document_request");
  await uploadDocument(ownThread.member, taskId).expect(404);
});

test("a file of another thread is not found through the advisor's own thread", async () => {
  const { client, threadPath } = ownThread.advisor;
  await client.get(`${threadPath}/messages/${otherThread.ids.messageId}/file`).expect(404);
});

for (const path of ["/me", "/home", "/accounts", "/transactions", "/residency", "/documents"]) {
  test(`an advisor token is refused by GET ${path}`, async () => {
    await ownThread.advisor.client.get(path).expect(401);
  });
}

test("a member session is refused by the advisor API", async () => {
  await ownThread.member.client.get("/advisor-api/threads").expect(401);
});

test("the thread list holds only the advisor's members, with no other data", async () => {
  const { threadId, member, advisor } = await createThread(server);
  await advisor.client.get("/advisor-api/threads").expect({
    threads: [
      { id: threadId, email: member.email, displayName: null, lastSequence: 0, unreadCount: 0 },
    ],
  });
});

test("an advisor cannot message someone who has not accepted", async () => {
  const advisor = await createTestAdvisor(server);
  const threadId = await sendInvite(advisor, await server.createMember());
  await callRoute(advisor, "POST /threads/:threadId/messages", { threadId }).expect(404);
});

test("the member still reads an ended thread", async () => {
  assert.equal((await getMessages(endedThread.member)).length, 1);
});

test("the member cannot write to an ended thread", async () => {
  assert.equal((await postText(endedThread.member, "Hello")).body.code, "advisor_link_ended");
});
