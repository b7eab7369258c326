import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { createAuthSteps, createEmail, generateTotpCode } from "../support/authSteps.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const { anonymousClient } = server;
const { createTwoStepMember, readLatestCode, requestLogin, waitForEmail } = createAuthSteps(server);
const newPassword = "Another7Horse";

async function startReset(email) {
  const { body } = await anonymousClient
    .post("/auth/password-reset")
    .send({ email, newPassword })
    .expect(200);
  return { resetToken: body.resetToken, code: readLatestCode(email) };
}

function confirmReset(reset) {
  return anonymousClient.post("/auth/password-reset/verify").send(reset);
}

function changePassword({ client }, changes) {
  return client.put("/me/password").send({ password: TEST_PASSWORD, newPassword, ...changes });
}

function verifyPassword({ client }, password) {
  return client.post("/me/password/verify").send({ password });
}

function exhaustLoginLimit(email) {
  return Promise.all(Array.from({ length: 10 }, () => requestLogin(email, "wrong")));
}

test("a confirmed reset replaces the password", async () => {
  const { email } = await server.createMember();
  await confirmReset(await startReset(email)).expect(200);
  assert.equal((await requestLogin(email, newPassword)).status, 200);
  assert.equal((await requestLogin(email)).status, 400);
});

test("an unconfirmed reset leaves the password unchanged", async () => {
  const { email } = await server.createMember();
  await startReset(email);
  assert.equal((await requestLogin(email)).status, 200);
});

test("a reset revokes every earlier session", async () => {
  const { client, email } = await server.createMember();
  await confirmReset(await startReset(email));
  assert.equal((await client.get("/me")).body.code, "session_revoked");
});

test("a reset lifts the login rate limit", async () => {
  const { email } = await server.createMember();
  await exhaustLoginLimit(email);
  await confirmReset(await startReset(email));
  assert.equal((await requestLogin(email, newPassword)).status, 200);
});

test("a resent reset code works", async () => {
  const { email } = await server.createMember();
  const { resetToken } = await startReset(email);
  server.clock.advanceTime(11 * MINUTE_MS);
  await anonymousClient.post("/auth/password-reset/resend").send({ resetToken }).expect(204);
  assert.equal((await confirmReset({ resetToken, code: readLatestCode(email) })).status, 200);
});

test("a wrong reset code gets the same response for a registered and an unknown address", async () => {
  const registeredReset = await startReset((await server.createMember()).email);
  const unknownReset = await startReset(createEmail());
  const code = registeredReset.code === "000000" ? "000001" : "000000";
  assert.deepEqual(
    (await confirmReset({ ...registeredReset, code })).body,
    (await confirmReset({ ...unknownReset, code })).body,
  );
});

test("a reset code does not confirm a sign-up", async () => {
  const { resetToken, code } = await startReset((await server.createMember()).email);
  const { body } = await anonymousClient
    .post("/auth/verify")
    .send({ signupToken: resetToken, code });
  assert.equal(body.code, "challenge_expired");
});

test("with two-step on, the e-mailed code alone changes nothing", async () => {
  const { client, email } = await createTwoStepMember();
  await confirmReset(await startReset(email)).expect(200);
  assert.equal((await requestLogin(email, newPassword)).status, 400);
  assert.equal((await client.get("/me")).status, 200);
});

test("with two-step on, the second step completes a reset", async () => {
  const member = await createTwoStepMember();
  const { twoStepToken } = (await confirmReset(await startReset(member.email))).body;
  const code = generateTotpCode(server, member);
  await anonymousClient.post("/auth/totp").send({ twoStepToken, code }).expect(200);
  assert.equal((await requestLogin(member.email, newPassword)).status, 200);
});

test("a password change replaces the password", async () => {
  const member = await server.createMember();
  await changePassword(member).expect(204);
  assert.equal((await requestLogin(member.email, newPassword)).status, 200);
});

test("a password change rejects a wrong current password", async () => {
  const { body } = await changePassword(await server.createMember(), { password: "wrong" });
  assert.equal(body.code, "password_incorrect");
});

test("a password change rejects a weak new password", async () => {
  const { body } = await changePassword(await server.createMember(), { newPassword: "abc" });
  assert.equal(body.details.issues[0].field, "newPassword");
});

test("a password change revokes only the other sessions", async () => {
  const member = await server.createMember();
  const otherClient = server.createClient((await requestLogin(member.email)).body.token);
  await changePassword(member);
  assert.equal((await otherClient.get("/me")).status, 401);
  assert.equal((await member.client.get("/me")).status, 200);
});

test("a password change voids a pending reset", async () => {
  const member = await server.createMember();
  const reset = await startReset(member.email);
  await changePassword(member);
  assert.equal((await confirmReset(reset)).body.code, "challenge_expired");
});

test("a password change is reported by e-mail", async () => {
  const member = await server.createMember();
  await changePassword(member);
  const { text } = await waitForEmail(member.email, "Your Bideworth password was changed");
  assert.match(text, /If this wasn’t you/);
});

test("password checks are rate limited after ten wrong passwords", async () => {
  const member = await server.createMember();
  await Promise.all(Array.from({ length: 10 }, () => verifyPassword(member, "wrong")));
  assert.equal((await verifyPassword(member, TEST_PASSWORD)).body.code, "rate_limited");
});

test("a stranger's failed logins do not block a member's password check", async () => {
  const member = await server.createMember();
  await exhaustLoginLimit(member.email);
  assert.equal((await verifyPassword(member, TEST_PASSWORD)).status, 204);
});
