import assert from "node:assert/strict";
import { test } from "node:test";
import { VOICE_CLIP_MIME_TYPE } from "@bideworth/domain/vault";
import { createTranscriber } from "../../src/adapters/transcriber.js";
import { stallResponse, startModelServer } from "../support/modelServer.js";

const CLIP = { bytes: Buffer.from("audio"), mimeType: VOICE_CLIP_MIME_TYPE };

async function transcribeClip(testContext, reply, { config, timeoutMs } = {}) {
  const { url, requests } = await startModelServer(testContext, [reply]);
  const transcriber = createTranscriber({ transcriptionUrl: url, ...config }, { timeoutMs });
  return { transcript: await transcriber.transcribeClip(CLIP), request: requests[0] };
}

test("createTranscriber has no default host", () => {
  assert.throws(() => createTranscriber({}), /baseUrl is required/);
});

test("transcribeClip uploads the clip as an m4a file", async (t) => {
  const { request } = await transcribeClip(t, { text: "" });
  assert.deepEqual([request.file.originalname, request.file.buffer], ["clip.m4a", CLIP.bytes]);
});

test("transcribeClip sends the configured model name and key", async (t) => {
  const config = { transcriptionModelName: "speech", transcriptionApiKey: "secret" };
  const { request } = await transcribeClip(t, { text: "" }, { config });
  assert.deepEqual(
    [request.body.model, request.headers.authorization],
    ["speech", "Bearer secret"],
  );
});

test("transcribeClip joins the segments of a transcript", async (t) => {
  const { transcript } = await transcribeClip(t, { text: " How many days\n in Spain?\n" });
  assert.equal(transcript, "How many days in Spain?");
});

test("transcribeClip returns an empty transcript for silence", async (t) => {
  const { transcript } = await transcribeClip(t, { text: " [BLANK_AUDIO]\n" });
  assert.equal(transcript, "");
});

for (const [description, reply] of Object.entries({
  "returns status 500": (response) => response.sendStatus(500),
  "reports an error with status 200": { error: "failed to read audio data" },
  stalls: stallResponse,
})) {
  test(`transcribeClip throws transcription_failed when the server ${description}`, async (t) => {
    await assert.rejects(transcribeClip(t, reply, { timeoutMs: 300 }), {
      code: "transcription_failed",
    });
  });
}
