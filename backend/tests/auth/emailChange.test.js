import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { createAuthSteps, createEmail } from "../support/authSteps.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const { readLatestCode, requestLogin, waitForEmail } = createAuthSteps(server);

function requestChange({ client }, email, password = TEST_PASSWORD) {
  return client.post("/me/email").send({ email, password });
}

async function startChange(newEmail = createEmail()) {
  const member = await server.createMember();
  const { body } = await requestChange(member, newEmail).expect(200);
  return { member, newEmail, changeToken: body.changeToken };
}

function confirmChange({ member, newEmail, changeToken }) {
  return member.client
    .post("/me/email/verify")
    .send({ changeToken, code: readLatestCode(newEmail) });
}

test("after a confirmed change only the new address logs in", async () => {
  const change = await startChange();
  await confirmChange(change).expect(204);
  assert.equal((await requestLogin(change.newEmail)).status, 200);
  assert.equal((await requestLogin(change.member.email)).status, 400);
});

test("an unconfirmed change keeps the current address", async () => {
  const { member } = await startChange();
  assert.equal((await member.client.get("/me")).body.email, member.email);
});

test("a change rejects a wrong password", async () => {
  const { body } = await requestChange(await server.createMember(), createEmail(), "wrong");
  assert.equal(body.code, "password_incorrect");
});

test("a change rejects the current address", async () => {
  const member = await server.createMember();
  assert.equal((await requestChange(member, member.email)).body.code, "email_unchanged");
});

test("the previous address is told about the change", async () => {
  const change = await startChange();
  await confirmChange(change);
  const { text } = await waitForEmail(change.member.email, "Your Bideworth e-mail was changed");
  assert.match(text, /no longer signs in/);
});

test("a registered address is sent a notice instead of a code", async () => {
  const { email } = await server.createMember();
  await startChange(email);
  const [{ subject }] = server.inbox.listEmails(email);
  assert.equal(subject, "This address already has a Bideworth account");
});

test("a change fails when the address was registered meanwhile", async () => {
  const change = await startChange();
  await server.createMember({ email: change.newEmail });
  assert.equal((await confirmChange(change)).body.code, "challenge_expired");
});

test("another member cannot use the changeToken", async () => {
  const change = await startChange();
  const { body } = await confirmChange({ ...change, member: await server.createMember() });
  assert.equal(body.code, "challenge_expired");
});

test("a resent code works", async () => {
  const change = await startChange();
  server.clock.advanceTime(11 * MINUTE_MS);
  await change.member.client.post("/me/email/resend").send({ changeToken: change.changeToken });
  assert.equal((await confirmChange(change)).status, 204);
});
