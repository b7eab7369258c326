import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import { grantPlan } from "../../src/services/plans/subscriptionService.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();

async function isJobQueueEmpty() {
  return (await server.database.query("SELECT FROM graphile_worker.jobs")).rowCount === 0;
}

/** Advances the clock by dayCount, runs the check, and returns the subjects in the member's inbox. */
async function listSubjectsAfterDays({ email }, dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runJob("enqueue_plan_ending_emails");
  await waitUntil(isJobQueueEmpty);
  return server.inbox.listEmails(email).map(({ subject }) => subject);
}

test("a trial with 4 days left sends no e-mail", async () => {
  assert.deepEqual(await listSubjectsAfterDays(await server.createMember(), 10), []);
});

test("a trial with 3 days left sends a reminder", async () => {
  assert.deepEqual(await listSubjectsAfterDays(await server.createMember(), 11), [
    "Your Bideworth trial ends within 3 days",
  ]);
});

test("a later check sends no second reminder", async () => {
  const member = await server.createMember();
  await listSubjectsAfterDays(member, 11);
  assert.equal((await listSubjectsAfterDays(member, 1)).length, 1);
});

test("a member who got a plan during the trial gets no reminder", async () => {
  const member = await server.createMember();
  await grantPlan(server.dependencies, { userId: member.userId, plan: "starter" });
  assert.deepEqual(await listSubjectsAfterDays(member, 11), []);
});

test("a plan that will renew sends no reminder", async () => {
  const member = await server.createMember({ plan: "starter" });
  assert.deepEqual(await listSubjectsAfterDays(member, 364), []);
});
