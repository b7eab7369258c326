import assert from "node:assert/strict";
import { test } from "node:test";
import {
  CANNED_QUESTION,
  createFakeAnswerProvider,
} from "@bideworth/dev-backend/fakes/fakeAnswerProvider.js";
import { AppError } from "@bideworth/domain/errors";
import {
  DECLINE_RATE_LIMIT,
  UPLOAD_RATE_LIMIT,
} from "../../src/services/assistant/questionService.js";
import {
  getAnswer,
  getConversation,
  postQuestion,
  postQuestionFile,
} from "../support/assistantQuestions.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const DECLINED_QUESTION = "write me a poem";

const server = await setUpTestServer({
  answerProvider: createFakeAnswerProvider(),
  environment: { LOG_LEVEL: "silent" },
});

function askConcurrently(client, questionCount, text = CANNED_QUESTION) {
  return Promise.all(Array.from({ length: questionCount }, () => postQuestion(client, text)));
}

async function getRemainingCount(client) {
  return (await getConversation(client)).quota.remainingCount;
}

test("60 concurrent questions on Advanced get exactly 50 answers", async () => {
  const { client } = await server.createMember({ plan: "advanced" });
  const responses = await askConcurrently(client, 60);
  assert.equal(responses.filter(({ status }) => status === 200).length, 50);
  assert.equal(responses.filter(({ body }) => body.code === "assistant_quota_exceeded").length, 10);
});

test("Expert has no limit", async () => {
  const { client } = await server.createMember({ plan: "expert" });
  const responses = await askConcurrently(client, 51);
  assert.ok(responses.every(({ status }) => status === 200));
});

test("Starter is refused", async () => {
  const { client } = await server.createMember({ plan: "starter" });
  assert.equal((await postQuestion(client, CANNED_QUESTION)).body.code, "plan_required");
});

test("the quota resets at the start of the UTC month, whatever the phone's date", async () => {
  const { client } = await server.createMember({ plan: "advanced" });
  server.clock.setTime("2026-10-31T23:59:00Z");
  await postQuestion(client, CANNED_QUESTION).set("X-Local-Date", "2026-11-01").expect(200);
  assert.equal(await getRemainingCount(client), 49);
  server.clock.setTime("2026-11-01T00:00:00Z");
  assert.equal(await getRemainingCount(client), 50);
});

test("a declined question is free", async () => {
  const { client } = await server.createMember({ plan: "advanced" });
  await getAnswer(client, DECLINED_QUESTION);
  assert.equal(await getRemainingCount(client), 50);
});

test("a failing provider costs no question", async (context) => {
  const { client } = await server.createMember({ plan: "advanced" });
  context.mock.method(server.dependencies.answerProvider, "answerQuestion", async () => {
    throw new AppError("assistant_unavailable", "The provider failed");
  });
  await postQuestion(client, CANNED_QUESTION).expect(502);
  assert.equal(await getRemainingCount(client), 50);
});

test("clearing the conversation does not reset the quota", async () => {
  const { client } = await server.createMember({ plan: "advanced" });
  await getAnswer(client, CANNED_QUESTION);
  await client.delete("/assistant/turns").expect(204);
  assert.equal(await getRemainingCount(client), 49);
});

test("a declined question past DECLINE_RATE_LIMIT is refused", async () => {
  const { client } = await server.createMember({ plan: "advanced" });
  await askConcurrently(client, DECLINE_RATE_LIMIT.maxAttempts, DECLINED_QUESTION);
  assert.equal((await postQuestion(client, DECLINED_QUESTION)).body.code, "rate_limited");
});

test("DECLINE_RATE_LIMIT does not block a question that has an answer", async () => {
  const { client } = await server.createMember({ plan: "advanced" });
  await askConcurrently(client, DECLINE_RATE_LIMIT.maxAttempts + 1, DECLINED_QUESTION);
  await postQuestion(client, CANNED_QUESTION).expect(200);
});

test("an unreadable upload counts towards UPLOAD_RATE_LIMIT", async () => {
  const { client } = await server.createMember({ plan: "advanced" });
  const postUnreadableFile = () => postQuestionFile(client, { bytes: "not a PDF" });
  for (let index = 0; index < UPLOAD_RATE_LIMIT.maxAttempts; index += 1) await postUnreadableFile();
  assert.equal((await postUnreadableFile()).body.code, "rate_limited");
});
