import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createTestAdvisor, sendInvite } from "../support/advisorThreads.js";
import { terminateBlockedQueries } from "../support/databaseFaults.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

// graphile-worker deletes a job that succeeded, and sets last_error on one that failed.
const RESULT_QUERY_PATTERN = "delete from|last_error";

const sendEmail = mock.fn();
const server = await setUpTestServer({
  mailer: { sendEmail },
  environment: { LOG_LEVEL: "silent" },
});
const advisor = await createTestAdvisor(server);

function countAttempts(email) {
  return sendEmail.mock.calls.filter((call) => call.arguments[0].to === email).length;
}

async function hasEmptyQueue() {
  return (await server.database.query("SELECT FROM graphile_worker.jobs")).rowCount === 0;
}

/** Runs an e-mail job that ends with finishJob, and terminates the connection that saves its result. */
async function interruptJobResult(email, finishJob) {
  const lockClient = await server.database.connect();
  sendEmail.mock.mockImplementationOnce(async () => {
    await lockClient.query("BEGIN; LOCK graphile_worker.jobs IN SHARE MODE");
    finishJob();
  });
  await sendInvite(advisor, { email });
  await waitUntil(() => terminateBlockedQueries(server.database, RESULT_QUERY_PATTERN));
  await lockClient.query("ROLLBACK");
  lockClient.release();
}

test("new jobs run after the connection that saves a job's success is terminated", async () => {
  await interruptJobResult("first@example.com", () => {});
  await waitUntil(hasEmptyQueue);
  await sendInvite(advisor, { email: "second@example.com" });
  await waitUntil(hasEmptyQueue);
  assert.equal(countAttempts("second@example.com"), 1);
});

test("a job is retried after the connection that saves its failure is terminated", async () => {
  await interruptJobResult("third@example.com", () => {
    throw new Error("SMTP connection refused");
  });
  await waitUntil(hasEmptyQueue);
  assert.equal(countAttempts("third@example.com"), 2);
});
