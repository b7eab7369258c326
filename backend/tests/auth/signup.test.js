import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const { anonymousClient, clock } = server;
const password = "Correct7Horse";

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function readLatestCode(email) {
  return /\b\d{6}\b/.exec(server.inbox.listEmails(email)[0].text)?.[0];
}

async function startSignup(email = createEmail()) {
  const { body } = await anonymousClient.post("/auth/signup").send({ email, password }).expect(200);
  return { email, signupToken: body.signupToken, code: readLatestCode(email) };
}

function submitCode({ signupToken, code }) {
  return anonymousClient.post("/auth/verify").send({ signupToken, code });
}

function submitWrongCodes(signup, attemptCount) {
  const code = signup.code === "000000" ? "000001" : "000000";
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode({ ...signup, code })));
}

function requestResend({ signupToken }, email) {
  return anonymousClient.post("/auth/resend").send({ signupToken, email });
}

test("the e-mailed code creates a user with a session", async () => {
  const signup = await startSignup();
  const { token } = (await submitCode(signup)).body;
  assert.equal((await server.createClient(token).get("/me")).body.email, signup.email);
});

test("a weak password is rejected", async () => {
  const { body } = await anonymousClient
    .post("/auth/signup")
    .send({ email: createEmail(), password: "abc" });
  assert.equal(body.details.issues[0].field, "password");
});

test("a signupToken reads no data", async () => {
  const { signupToken } = await startSignup();
  assert.equal((await server.createClient(signupToken).get("/home")).status, 401);
});

test("a code works once", async () => {
  const signup = await startSignup();
  await submitCode(signup).expect(200);
  assert.equal((await submitCode(signup)).body.code, "challenge_expired");
});

test("a code expires after 10 minutes", async () => {
  const signup = await startSignup();
  clock.advanceTime(10 * MINUTE_MS);
  assert.equal((await submitCode(signup)).body.code, "code_expired");
});

test("resend is refused within 60 seconds", async () => {
  const signup = await startSignup();
  clock.advanceTime(MINUTE_MS - 1);
  assert.equal((await requestResend(signup)).body.code, "resend_too_soon");
});

test("fifty concurrent wrong codes get five attempts", async () => {
  const responses = await submitWrongCodes(await startSignup(), 50);
  const errorCodes = responses.map(({ body }) => body.code).sort();
  assert.deepEqual(errorCodes, [
    ...Array(4).fill("code_incorrect"),
    ...Array(46).fill("code_locked"),
  ]);
});

test("a lockout blocks the correct code", async () => {
  const signup = await startSignup();
  await submitWrongCodes(signup, 5);
  assert.equal((await submitCode(signup)).body.code, "code_locked");
});

test("a lockout blocks a change of address", async () => {
  const signup = await startSignup();
  await submitWrongCodes(signup, 5);
  assert.equal((await requestResend(signup, createEmail())).body.code, "code_locked");
});

test("a code resent after the lockout works", async () => {
  const signup = await startSignup();
  await submitWrongCodes(signup, 5);
  clock.advanceTime(10 * MINUTE_MS);
  await requestResend(signup).expect(204);
  assert.equal((await submitCode({ ...signup, code: readLatestCode(signup.email) })).status, 200);
});

test("wrong codes count across a change of address", async () => {
  const signup = await startSignup();
  const email = createEmail();
  await submitWrongCodes(signup, 4);
  await requestResend(signup, email).expect(204);
  const [response] = await submitWrongCodes({ ...signup, code: readLatestCode(email) }, 1);
  assert.equal(response.body.code, "code_locked");
});

test("a registered address is sent a notice instead of a code", async () => {
  const { email } = await server.createMember();
  await startSignup(email);
  assert.equal(server.inbox.listEmails(email)[0].subject, "You already have a Bideworth account");
});
