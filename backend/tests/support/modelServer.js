import { once } from "node:events";
import express from "express";
import multer from "multer";

/**
 * Starts a loopback model server for one test. Each request takes the next of replies, and the last
 * one repeats. A reply is a JSON body, or a function that gets the Express response.
 */
export async function startModelServer(testContext, replies) {
  const requests = [];
  const app = express();
  app.post(
    ["/v1/chat/completions", "/v1/audio/transcriptions"],
    express.json(),
    multer().single("file"),
    ({ headers, body, file }, response) => {
      const reply = replies[requests.length] ?? replies.at(-1);
      requests.push({ headers, body, file });
      if (typeof reply === "function") reply(response);
      else response.json(reply);
    },
  );
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  testContext.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/v1`, requests };
}

export function createAnswerReply(content, finishReason = "stop") {
  return { choices: [{ finish_reason: finishReason, message: { role: "assistant", content } }] };
}

export function createToolCallReply(calls, finishReason = "tool_calls") {
  const toolCalls = calls.map(({ id, ...call }) => ({ id, type: "function", function: call }));
  const message = { role: "assistant", content: null, tool_calls: toolCalls };
  return { choices: [{ finish_reason: finishReason, message }] };
}

/** Sends the headers and part of the body, and then nothing. */
export function stallResponse(response) {
  response.type("json").write("{");
}
