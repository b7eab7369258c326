import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import { listAlerts } from "../../src/services/settings/alertService.js";
import { linkBank } from "../support/bankLinking.js";
import { terminateBlockedQueries } from "../support/databaseFaults.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

const CONSENT_DAYS = 90;

const server = await setUpTestServer();

let member;
beforeEach(async () => {
  member = await server.createMember();
});

/** Runs the job and returns the titles of all the member's alerts, newest first. */
async function runAndListTitles(jobName) {
  await server.runJob(jobName);
  const alerts = await listAlerts(server.dependencies, { userId: member.userId });
  return alerts.map(({ title }) => title);
}

async function recordDay(date, countryCode) {
  assert.ok((await member.client.put(`/days/${date}`).send({ countryCodes: [countryCode] })).ok);
}

async function reachSpanishLimit() {
  await member.client
    .put("/residency/limits/ES")
    .send({ maxDays: 1, yearStart: "01-01", isTarget: false })
    .expect(204);
  await recordDay("2026-10-01", "ES");
}

test("a consent raises one reminder 7 days before expiry and one at expiry", async () => {
  await linkBank(member.client, { institutionId: "thames" });
  server.clock.advanceTime((CONSENT_DAYS - 9) * DAY_MS);
  const alertCounts = [];
  for (let remainingDays = 8; remainingDays >= -1; remainingDays--) {
    server.clock.advanceTime(DAY_MS);
    alertCounts.push((await runAndListTitles("send_reconnect_reminders")).length);
  }
  assert.deepEqual(alertCounts, [0, 1, 1, 1, 1, 1, 1, 1, 2, 2]);
});

test("a member within every limit gets no warning", async () => {
  await recordDay("2026-10-01", "ES");
  assert.deepEqual(await runAndListTitles("send_limit_warnings"), []);
});

test("a limit warns once while its state stays the same", async () => {
  await reachSpanishLimit();
  await server.runJob("send_limit_warnings");
  server.clock.advanceTime(DAY_MS);
  assert.deepEqual(await runAndListTitles("send_limit_warnings"), ["Check your day count"]);
});

test("a warning whose delivery job could not be stored is delivered by the next check", async () => {
  await reachSpanishLimit();
  const lockClient = await server.database.connect();
  await lockClient.query("BEGIN; LOCK graphile_worker.jobs IN SHARE MODE");
  await Promise.all([
    server.runJob("send_limit_warnings"),
    waitUntil(() => terminateBlockedQueries(server.database, "add_job")),
  ]);
  await lockClient.query("ROLLBACK");
  lockClient.release();

  await server.runJob("send_limit_warnings");
  const { subject } = await waitUntil(() => server.inbox.listEmails(member.email)[0]);
  assert.equal(subject, "Check your day count");
});

test("a limit warns again when it is exceeded", async () => {
  await reachSpanishLimit();
  await server.runJob("send_limit_warnings");
  await recordDay("2026-10-02", "ES");
  assert.equal((await runAndListTitles("send_limit_warnings")).length, 2);
});

test("an all-clear checkup raises no alert", async () => {
  assert.deepEqual(await runAndListTitles("send_checkup_alerts"), []);
});

test("more unassigned days raise no second checkup alert", async () => {
  server.clock.advanceTime(DAY_MS);
  await server.runJob("send_checkup_alerts");
  server.clock.advanceTime(DAY_MS);
  assert.deepEqual(await runAndListTitles("send_checkup_alerts"), ["Some days have no country"]);
});

test("the checkup alerts again after it has been all clear", async () => {
  server.clock.advanceTime(DAY_MS);
  await server.runJob("send_checkup_alerts");
  await recordDay("2026-10-12", "GB");
  await server.runJob("send_checkup_alerts");
  server.clock.advanceTime(DAY_MS);
  assert.equal((await runAndListTitles("send_checkup_alerts")).length, 2);
});
