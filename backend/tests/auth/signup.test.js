import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { createAppLink } from "../../src/emails/appLinks.js";
import { createAuthSteps, createEmail } from "../support/authSteps.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const { anonymousClient, clock } = server;
const { readLatestCode } = createAuthSteps(server);
const password = "Correct7Horse";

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

test("the response to a confirmed code includes the profile", async () => {
  const signup = await startSignup();
  const { token, user } = (await submitCode(signup)).body;
  assert.deepEqual(user, (await server.createClient(token).get("/me")).body);
});

test("the code e-mail links to Code Entry", async () => {
  const { email } = await startSignup();
  const [{ text }] = server.inbox.listEmails(email);
  assert.ok(text.includes(createAppLink(server.dependencies.config, "code")));
});

test("a lockout blocks a new sign-up for the same address", async () => {
  const signup = await startSignup();
  await submitWrongCodes(signup, 5);
  const { body } = await anonymousClient
    .post("/auth/signup")
    .send({ email: signup.email, password });
  assert.equal(body.code, "code_locked");
});

test("wrong codes count across sign-ups for the same address", async () => {
  const firstSignup = await startSignup();
  await submitWrongCodes(firstSignup, 4);
  const [response] = await submitWrongCodes(await startSignup(firstSignup.email), 1);
  assert.equal(response.body.code, "code_locked");
});

test("a code from before a lockout does not work after it", async () => {
  const signup = await startSignup();
  await submitWrongCodes(signup, 5);
  clock.advanceTime(10 * MINUTE_MS);
  assert.equal((await submitCode(signup)).body.code, "code_expired");
});

test("a code does not confirm another address", async () => {
  const signup = await startSignup();
  const { email: registeredEmail } = await server.createMember();
  await requestResend(signup, registeredEmail).expect(204);
  assert.equal((await submitCode(signup)).body.code, "code_incorrect");
});

test("a wrong code gets the same response for a registered and a new address", async () => {
  const { email } = await server.createMember();
  const [registeredResponse] = await submitWrongCodes(await startSignup(email), 1);
  const [newResponse] = await submitWrongCodes(await startSignup(), 1);
  assert.deepEqual(registeredResponse.body, newResponse.body);
});

test("concurrent resends send one e-mail", async () => {
  const signup = await startSignup();
  clock.advanceTime(MINUTE_MS);
  await Promise.all(Array.from({ length: 5 }, () => requestResend(signup)));
  assert.equal(server.inbox.listEmails(signup.email).length, 2);
});

test("the previous code still works when a resend cannot be delivered", async (context) => {
  const signup = await startSignup();
  context.mock.method(server.dependencies.mailer, "sendEmail", () => {
    throw new AppError("mail_unavailable", "SMTP delivery failed");
  });
  context.mock.method(server.dependencies.logger, "error", () => {});
  await requestResend(signup, createEmail()).expect(503);
  assert.equal((await submitCode(signup)).body.user.email, signup.email);
});
