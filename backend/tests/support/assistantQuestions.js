import assert from "node:assert/strict";

export function postQuestion(client, text) {
  return client.post("/assistant/turns").send({ text });
}

export async function getAnswer(client, text) {
  return (await postQuestion(client, text).expect(200)).body.answer;
}

export async function assertAnswerIncludes(client, question, expectedText) {
  const { text } = await getAnswer(client, question);
  assert.ok(text.includes(expectedText), `Expected "${expectedText}" in "${text}"`);
}

export function postQuestionFile(client, { bytes, name = "Letter.pdf", kind = "file", text = "" }) {
  return client
    .post("/assistant/turns")
    .field({ kind, text })
    .attach("file", Buffer.from(bytes), name);
}

export async function getConversation(client) {
  return (await client.get("/assistant").expect(200)).body;
}

/** Makes a running test server behave as if TRANSCRIPTION_URL were unset. */
export function removeTranscriber(dependencies) {
  dependencies.transcriber = null;
}
