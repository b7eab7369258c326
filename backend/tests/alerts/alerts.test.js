import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { ALERT_TYPES } from "@bideworth/domain/alerts";
import { HOUR_MS } from "@bideworth/domain/calendar";
import { runInTransaction } from "../../src/database/queries.js";
import { insertAlert } from "../../src/repositories/settings/alertRepository.js";
import { deliverAlert } from "../../src/services/settings/alertDeliveryService.js";
import { sendAlert } from "../../src/services/settings/alertService.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();

let member;
beforeEach(async () => {
  member = await server.createMember();
});

function sendTestAlert(changes, dependencies = server.dependencies) {
  return sendAlert(dependencies, {
    userId: member.userId,
    type: "task",
    dedupeKey: "1",
    ...changes,
  });
}

/** Stores an alert without its delivery job, and returns deliverAlert's parameters. */
async function insertUndeliveredAlert(dedupeKey) {
  const { id } = await insertAlert(server.database, {
    userId: member.userId,
    type: "task",
    dedupeKey,
    textKey: "task",
    target: "advisor",
    createdAt: server.clock.getNow(),
  });
  return { alertId: id };
}

async function listAlerts() {
  return (await member.client.get("/alerts").expect(200)).body.alerts;
}

function countEmails() {
  return server.inbox.listEmails(member.email).length;
}

for (const disabledType of ALERT_TYPES) {
  test(`switching ${disabledType} off stops that type only`, async () => {
    await member.client
      .patch("/alert-preferences")
      .send({ [disabledType]: false })
      .expect(204);
    for (const type of ALERT_TYPES) await sendTestAlert({ type });
    assert.deepEqual(
      (await listAlerts()).map(({ type }) => type).reverse(),
      ALERT_TYPES.filter((type) => type !== disabledType),
    );
  });
}

test("a preference change keeps the other preferences", async () => {
  await member.client.patch("/alert-preferences").send({ task: false, checkup: false }).expect(204);
  await member.client.patch("/alert-preferences").send({ task: true }).expect(204);
  const { body } = await member.client.get("/alert-preferences").expect(200);
  assert.deepEqual(
    ALERT_TYPES.filter((type) => !body[type]),
    ["checkup"],
  );
});

test("an unknown alert type is rejected", async () => {
  await member.client.patch("/alert-preferences").send({ offers: false }).expect(400);
});

test("concurrent sends with one dedupe key raise one alert", async () => {
  await Promise.all(Array.from({ length: 10 }, () => sendTestAlert()));
  assert.equal((await listAlerts()).length, 1);
});

test("a rolled-back transaction raises no alert", async () => {
  const transaction = runInTransaction(server.database, async (database) => {
    await sendTestAlert({}, { ...server.dependencies, database });
    throw new Error("rollback");
  });
  await assert.rejects(transaction, /rollback/);
  assert.deepEqual(await listAlerts(), []);
});

test("only the given alerts are marked as read", async () => {
  await sendTestAlert();
  const [{ id }] = await listAlerts();
  await sendTestAlert({ dedupeKey: "2" });
  await member.client
    .post("/alerts/read")
    .send({ alertIds: [id] })
    .expect(204);
  assert.deepEqual(
    (await listAlerts()).map(({ isRead }) => isRead),
    [false, true],
  );
});

test("another member cannot mark an alert as read", async () => {
  await sendTestAlert();
  const [{ id }] = await listAlerts();
  const stranger = await server.createMember();
  await stranger.client
    .post("/alerts/read")
    .send({ alertIds: [id] })
    .expect(204);
  assert.equal((await listAlerts())[0].isRead, false);
});

test("an alert is e-mailed with a link to its target", async () => {
  await sendTestAlert({ target: "vault" });
  const email = await waitUntil(() => server.inbox.listEmails(member.email)[0]);
  assert.ok(email.html.includes(`href="${server.url}/open/vault"`));
});

test("a burst of alerts of one type sends one e-mail", async () => {
  const alerts = await Promise.all(["1", "2", "3"].map(insertUndeliveredAlert));
  await Promise.all(alerts.map((alert) => deliverAlert(server.dependencies, alert)));
  assert.equal(countEmails(), 1);
});

test("an alert an hour later is e-mailed again", async () => {
  await deliverAlert(server.dependencies, await insertUndeliveredAlert("1"));
  server.clock.advanceTime(HOUR_MS);
  await deliverAlert(server.dependencies, await insertUndeliveredAlert("2"));
  assert.equal(countEmails(), 2);
});

test("a retry sends the e-mail after a mail failure", async () => {
  const alert = await insertUndeliveredAlert("1");
  const mailer = { sendEmail: () => Promise.reject(new Error("SMTP failure")) };
  await assert.rejects(deliverAlert({ ...server.dependencies, mailer }, alert), /SMTP failure/);
  await deliverAlert(server.dependencies, alert);
  assert.equal(countEmails(), 1);
});
