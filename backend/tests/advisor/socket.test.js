import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createServer } from "../../src/createServer.js";
import { createPool } from "../../src/database/connectDatabase.js";
import { startServer } from "../../src/startServer.js";
import {
  createTestAdvisor,
  createThread,
  postTask,
  postText,
  sendInvite,
} from "../support/advisorThreads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { emitMessage, openSocket, waitForEvent } from "../support/socketClient.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();

async function createConnectedThread(url = server.url) {
  const thread = await createThread(server);
  const socket = await openSocket(url, thread.member.token);
  const payload = { threadId: thread.threadId, clientId: randomUUID(), body: "Hello" };
  return { ...thread, socket, payload };
}

/** Starts another server on the same database until the test ends, and returns its URL. */
async function startSecondServer(context) {
  const { realtime, config, logger, ...adapters } = server.dependencies;
  const database = createPool(config.databaseUrl, logger);
  const secondServer = createServer({
    ...adapters,
    logger,
    database,
    config: { ...config, port: 0 },
  });
  const { port, stop } = await startServer(secondServer, { hasSchedules: false });
  context.after(stop);
  return `http://127.0.0.1:${port}`;
}

test("a socket without a member session is refused", async () => {
  const { advisor } = await createThread(server);
  for (const token of [undefined, { length: 1 }, "unknown", advisor.token]) {
    await assert.rejects(openSocket(server.url, token), { data: { code: "session_revoked" } });
  }
});

test("message:send is acked with the stored message", async () => {
  const { socket, payload } = await createConnectedThread();
  const { clientId, message } = await emitMessage(socket, payload);
  assert.deepEqual([clientId, message.sequence, message.state], [payload.clientId, 1, "sent"]);
});

test("a repeated message:send gets the same ack", async () => {
  const { socket, payload } = await createConnectedThread();
  assert.deepEqual(await emitMessage(socket, payload), await emitMessage(socket, payload));
});

test("a malformed message:send is acked with invalid_request", async () => {
  const { socket } = await createConnectedThread();
  assert.equal((await emitMessage(socket, null)).error.code, "invalid_request");
});

test("message:send to another member's thread is acked with not_found", async () => {
  const { socket, payload } = await createConnectedThread();
  const { threadId } = await createThread(server);
  assert.equal((await emitMessage(socket, { ...payload, threadId })).error.code, "not_found");
});

test("message:new reaches only the thread's member", async () => {
  const { socket, advisor } = await createConnectedThread();
  const firstEvent = waitForEvent(socket, "message:new");
  await postText((await createThread(server)).advisor, "For another member");
  await postText(advisor, "For this member");
  assert.equal((await firstEvent).body, "For this member");
});

test("task:update announces a new task", async () => {
  const { socket, advisor } = await createConnectedThread();
  const event = waitForEvent(socket, "task:update");
  const task = await postTask(advisor, "general");
  assert.deepEqual(await event, task);
});

test("advisor:update announces a withdrawn invite", async () => {
  const member = await server.createMember();
  const advisor = await createTestAdvisor(server);
  const socket = await openSocket(server.url, member.token);
  const [inviteId] = await Promise.all([
    sendInvite(advisor, member),
    waitForEvent(socket, "advisor:update"),
  ]);
  const event = waitForEvent(socket, "advisor:update");
  await advisor.client.delete(`/advisor-api/invites/${inviteId}`).expect(204);
  assert.deepEqual(await event, {});
});

test("logging out disconnects the session's socket", { timeout: 20000 }, async () => {
  const { socket, member } = await createConnectedThread();
  const disconnection = waitForEvent(socket, "disconnect");
  await member.client.post("/auth/logout");
  assert.equal(await disconnection, "io server disconnect");
});

test("a message over the NOTIFY size limit reaches a socket on another server", async (context) => {
  const { socket, advisor } = await createConnectedThread(await startSecondServer(context));
  const event = waitForEvent(socket, "message:new");
  await postText(advisor, "€".repeat(4000));
  assert.equal((await event).body.length, 4000);
});

test("events are relayed again after the LISTEN connection is terminated", async (context) => {
  const { socket, member } = await createConnectedThread(await startSecondServer(context));
  const listListenerIds = async () => {
    const { rows } = await server.database.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%' AND state = 'idle'`,
    );
    return rows.map((row) => row.pid);
  };
  const terminatedIds = await listListenerIds();
  await server.database.query("SELECT pg_terminate_backend(unnest($1::integer[]))", [
    terminatedIds,
  ]);
  await waitUntil(
    async () => (await listListenerIds()).filter((id) => !terminatedIds.includes(id)).length === 2,
  );

  const event = waitForEvent(socket, "advisor:update");
  server.dependencies.realtime.emitToUser(member.userId, "advisor:update", {});
  assert.deepEqual(await event, {});
});
