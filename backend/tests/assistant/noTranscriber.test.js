import assert from "node:assert/strict";
import { test } from "node:test";
import { createSampleVoiceClip } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import {
  getConversation,
  postQuestionFile,
  removeTranscriber,
} from "../support/assistantQuestions.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
removeTranscriber(server.dependencies);
const { client } = await server.createMember({ plan: "advanced" });

test("the conversation reports that voice is unavailable", async () => {
  assert.equal((await getConversation(client)).isVoiceAvailable, false);
});

test("a clip is refused", async () => {
  const { body } = await postQuestionFile(client, {
    bytes: createSampleVoiceClip(),
    kind: "voice",
  });
  assert.equal(body.code, "voice_not_configured");
});
