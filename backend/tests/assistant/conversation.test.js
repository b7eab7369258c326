import assert from "node:assert/strict";
import { test } from "node:test";
import { FAKE_TRANSCRIPT } from "@bideworth/dev-backend/fakes/fakeTranscriber.js";
import {
  createSamplePdf,
  createSampleVoiceClip,
} from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { MAX_QUESTION_LENGTH } from "@bideworth/domain/assistant";
import { listFiles } from "../../src/repositories/vault/fileRepository.js";
import {
  getAnswer,
  getConversation,
  postQuestion,
  postQuestionFile,
} from "../support/assistantQuestions.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const LETTER = createSamplePdf([
  "Tenancy agreement for the Valencia flat.",
  "The notice period is two months.",
]);
const VOICE_CLIP = { bytes: createSampleVoiceClip(), name: "clip.m4a", kind: "voice" };

const server = await setUpTestServer();

function createMember() {
  return server.createMember({ plan: "advanced" });
}

test("a turn is saved with the not-tax-advice note", async () => {
  const { client } = await createMember();
  await getAnswer(client, "What is my net worth?");
  const [{ question, answer }] = (await getConversation(client)).turns;
  assert.equal(question.text, "What is my net worth?");
  assert.equal(answer.note, "This is not tax advice.");
});

test("older turns are read in pages", async () => {
  const { client } = await createMember();
  for (let index = 0; index < 32; index += 1) await getAnswer(client, `poem ${index}`);
  const { turns } = await getConversation(client);
  const { body } = await client.get("/assistant/turns").query({ beforeTurnId: turns[0].id });
  assert.deepEqual(
    body.turns.map((turn) => turn.question.text),
    ["poem 0", "poem 1"],
  );
});

test("a follow-up reuses the saved turn's arguments", async () => {
  const { client } = await createMember();
  await getAnswer(client, "days in spain in 2025");
  const { toolCalls } = await getAnswer(client, "and in France?");
  assert.deepEqual(toolCalls, [
    { name: "getResidencyDays", arguments: { countryCode: "FR", year: 2025 } },
  ]);
});

for (const [name, text] of Object.entries({
  blank: "  ",
  overlong: "a".repeat(MAX_QUESTION_LENGTH + 1),
  numeric: 7,
})) {
  test(`${name} text is refused`, async () => {
    const { client } = await createMember();
    assert.equal((await postQuestion(client, text)).body.code, "invalid_request");
  });
}

test("an attached document is quoted", async () => {
  const { client } = await createMember();
  const { body } = await postQuestionFile(client, {
    bytes: LETTER,
    text: "What is the notice period?",
  });
  assert.match(body.answer.text, /notice period is two months/);
});

test("a later question reads the earlier attachment", async () => {
  const { client } = await createMember();
  await postQuestionFile(client, { bytes: LETTER }).expect(200);
  assert.match((await getAnswer(client, "what is the notice period")).text, /two months/);
});

test("a corrupt file costs no question", async () => {
  const { client } = await createMember();
  await postQuestionFile(client, { bytes: LETTER.slice(0, 40) }).expect(422);
  assert.equal((await getConversation(client)).quota.remainingCount, 50);
});

test("only the asker can download an attachment", async () => {
  const [asker, stranger] = await Promise.all([createMember(), createMember()]);
  const { body } = await postQuestionFile(asker.client, { bytes: LETTER });
  await asker.client.get(body.question.attachment.mediaUrl).expect(200);
  await stranger.client.get(body.question.attachment.mediaUrl).expect(404);
});

test("clearing the conversation deletes its turns and files", async () => {
  const { client, userId } = await createMember();
  await postQuestionFile(client, { bytes: LETTER }).expect(200);
  await client.delete("/assistant/turns").expect(204);
  assert.deepEqual((await getConversation(client)).turns, []);
  assert.deepEqual(await listFiles(server.database, userId), []);
});

test("a spoken question is saved as its transcript alone", async () => {
  const { client } = await createMember();
  const { body } = await postQuestionFile(client, VOICE_CLIP);
  assert.deepEqual(body.question, { text: FAKE_TRANSCRIPT, isSpoken: true, attachment: null });
});

test("a silent clip is refused", async (context) => {
  const { client } = await createMember();
  context.mock.method(server.dependencies.transcriber, "transcribeClip", async () => "");
  assert.equal((await postQuestionFile(client, VOICE_CLIP)).body.code, "transcript_empty");
});
