import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { MINUTE_MS, SECOND_MS } from "@bideworth/domain/calendar";
import { decryptJson } from "../../src/utils/encryption.js";
import { createAuthSteps, generateTotpCode } from "../support/authSteps.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const { anonymousClient, clock } = server;
const { createTwoStepMember, requestLogin, waitForEmail } = createAuthSteps(server);
const password = TEST_PASSWORD;
// Six characters make it an authenticator code, and no authenticator shows letters.
const WRONG_CODE = "ABCDEF";

async function startLogin({ email }) {
  return (await requestLogin(email).expect(200)).body.twoStepToken;
}

function submitCode(twoStepToken, code) {
  return anonymousClient.post("/auth/totp").send({ twoStepToken, code });
}

async function logInWithCode(member, code = generateTotpCode(server, member)) {
  return submitCode(await startLogin(member), code);
}

async function submitWrongCodes(member, attemptCount) {
  const twoStepToken = await startLogin(member);
  return Promise.all(
    Array.from({ length: attemptCount }, () => submitCode(twoStepToken, WRONG_CODE)),
  );
}

async function countConcurrentSuccesses(member, code) {
  const responses = await Promise.all([1, 2, 3].map(() => logInWithCode(member, code)));
  return responses.filter((response) => response.ok).length;
}

test("setup returns a key URI with the issuer, address and secret", async () => {
  const { client } = await server.createMember({ email: "robin@example.com" });
  const { secret, otpauthUrl } = (await client.post("/me/two-step").send({ password })).body;
  assert.equal(
    otpauthUrl,
    `otpauth://totp/Bideworth:robin%40example.com?issuer=Bideworth&secret=${secret}&algorithm=SHA1&digits=6&period=30`,
  );
});

test("an unconfirmed setup leaves login unchanged", async () => {
  const { client, email } = await server.createMember();
  await client.post("/me/two-step").send({ password }).expect(200);
  assert.equal((await requestLogin(email)).body.user.twoStepOn, false);
});

test("a second setup cannot replace a confirmed secret", async () => {
  const { client } = await createTwoStepMember();
  assert.equal((await client.post("/me/two-step").send({ password })).body.code, "two_step_on");
});

test("confirming setup revokes the other sessions", async () => {
  const { client, email } = await server.createMember();
  const otherClient = server.createClient((await requestLogin(email)).body.token);
  const { body: setup } = await client.post("/me/two-step").send({ password });
  await client.post("/me/two-step/verify").send({ code: generateTotpCode(server, setup) });
  assert.equal((await otherClient.get("/me")).status, 401);
});

test("the secret is stored encrypted", async () => {
  const { userId, secret } = await createTwoStepMember();
  const { rows } = await server.database.query(
    "SELECT encrypted_secret FROM authenticators WHERE user_id = $1",
    [userId],
  );
  assert.equal(rows[0].encrypted_secret.includes(secret), false);
  assert.equal(
    decryptJson(server.dependencies.config.encryptionKey, rows[0].encrypted_secret),
    secret,
  );
});

test("the password alone returns only a twoStepToken", async () => {
  const { email } = await createTwoStepMember();
  assert.deepEqual(Object.keys((await requestLogin(email)).body), ["twoStepToken"]);
});

test("a twoStepToken reads no data", async () => {
  const twoStepToken = await startLogin(await createTwoStepMember());
  assert.equal((await server.createClient(twoStepToken).get("/me")).status, 401);
});

test("an authenticator code completes the login", async () => {
  const member = await createTwoStepMember();
  const { token } = (await logInWithCode(member)).body;
  assert.equal((await server.createClient(token).get("/me")).body.email, member.email);
});

for (const [ageSeconds, expectedStatus] of [
  [30, 200],
  [60, 400],
]) {
  test(`a code from ${ageSeconds} seconds ago gets status ${expectedStatus}`, async () => {
    const member = await createTwoStepMember();
    const code = generateTotpCode(server, member);
    clock.advanceTime(ageSeconds * SECOND_MS);
    assert.equal((await logInWithCode(member, code)).status, expectedStatus);
  });
}

test("an authenticator code works once among concurrent logins", async () => {
  const member = await createTwoStepMember();
  assert.equal(await countConcurrentSuccesses(member, generateTotpCode(server, member)), 1);
});

test("a recovery code works once among concurrent logins", async () => {
  const member = await createTwoStepMember();
  assert.equal(await countConcurrentSuccesses(member, member.recoveryCodes[0]), 1);
});

test("using one of the ten recovery codes leaves nine", async () => {
  const member = await createTwoStepMember();
  const { body } = await logInWithCode(member, member.recoveryCodes[0].toLowerCase());
  assert.equal(body.user.recoveryCodeCount, 9);
});

test("new recovery codes void the old ones", async () => {
  const member = await createTwoStepMember();
  await member.client.post("/me/two-step/recovery-codes").send({ password }).expect(200);
  assert.equal((await logInWithCode(member, member.recoveryCodes[0])).body.code, "code_incorrect");
});

test("a twoStepToken works once", async () => {
  const member = await createTwoStepMember();
  const twoStepToken = await startLogin(member);
  await submitCode(twoStepToken, member.recoveryCodes[0]).expect(200);
  const { body } = await submitCode(twoStepToken, member.recoveryCodes[1]);
  assert.equal(body.code, "challenge_expired");
});

test("a twoStepToken expires after 20 minutes", async () => {
  const member = await createTwoStepMember();
  const twoStepToken = await startLogin(member);
  clock.advanceTime(20 * MINUTE_MS);
  const { body } = await submitCode(twoStepToken, member.recoveryCodes[0]);
  assert.equal(body.code, "challenge_expired");
});

test("a password change voids a pending twoStepToken", async () => {
  const member = await createTwoStepMember();
  const twoStepToken = await startLogin(member);
  await member.client.put("/me/password").send({ password, newPassword: "Another7Horse" });
  assert.equal((await submitCode(twoStepToken, member.recoveryCodes[0])).status, 400);
});

test("fifty concurrent wrong codes get five attempts", async () => {
  const responses = await submitWrongCodes(await createTwoStepMember(), 50);
  const expectedCodes = [...Array(4).fill("code_incorrect"), ...Array(46).fill("code_locked")];
  assert.deepEqual(responses.map(({ body }) => body.code).sort(), expectedCodes);
});

test("a new login does not lift a lockout", async () => {
  const member = await createTwoStepMember();
  await submitWrongCodes(member, 5);
  assert.equal((await logInWithCode(member)).body.code, "code_locked");
});

test("a lockout ends after 10 minutes", async () => {
  const member = await createTwoStepMember();
  await submitWrongCodes(member, 5);
  clock.advanceTime(10 * MINUTE_MS);
  assert.equal((await logInWithCode(member)).status, 200);
});

test("a lockout warns the member by e-mail", async () => {
  const member = await createTwoStepMember();
  await submitWrongCodes(member, 5);
  const { text } = await waitForEmail(member.email, "We blocked a sign-in to Bideworth");
  assert.match(text, /has your password/);
});

test("after 25 wrong codes in a day only a recovery code works", async () => {
  const member = await createTwoStepMember();
  for (let lockoutIndex = 0; lockoutIndex < 5; lockoutIndex += 1) {
    await submitWrongCodes(member, 5);
    clock.advanceTime(10 * MINUTE_MS);
  }
  assert.equal((await logInWithCode(member)).body.code, "rate_limited");
  assert.equal((await logInWithCode(member, member.recoveryCodes[0])).status, 200);
});

test("after two-step is turned off the password alone logs in", async () => {
  const { client, email } = await createTwoStepMember();
  await client.post("/me/two-step/disable").send({ password }).expect(204);
  assert.equal((await requestLogin(email)).body.user.twoStepOn, false);
});

for (const path of ["/me/two-step", "/me/two-step/recovery-codes", "/me/two-step/disable"]) {
  test(`POST ${path} rejects a wrong password`, async () => {
    const { client } = await server.createMember();
    const { body } = await client.post(path).send({ password: "wrong" });
    assert.equal(body.code, "password_incorrect");
  });
}
