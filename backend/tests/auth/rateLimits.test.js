import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { createEmail } from "../support/authSteps.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer({ environment: { TRUSTED_PROXY_COUNT: "1" } });

function requestLogin({ email, ipAddress, password = TEST_PASSWORD }) {
  return server.anonymousClient
    .post("/auth/login")
    .set("X-Forwarded-For", ipAddress)
    .send({ email, password });
}

function failLogins(login, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => requestLogin({ ...login, password: "wrong" })),
  );
}

function requestSignup(email) {
  return server.anonymousClient.post("/auth/signup").send({ email, password: TEST_PASSWORD });
}

test("login is rate limited after ten wrong passwords", async () => {
  const login = { email: (await server.createMember()).email, ipAddress: "192.0.2.1" };
  await failLogins(login, 10);
  assert.equal((await requestLogin(login)).body.code, "rate_limited");
});

test("wrong passwords from one network do not block the member on another", async () => {
  const { email } = await server.createMember();
  await failLogins({ email, ipAddress: "192.0.2.2" }, 60);
  assert.equal((await requestLogin({ email, ipAddress: "192.0.2.3" })).status, 200);
});

test("one client's wrong passwords do not block another member on the same network", async () => {
  const { email } = await server.createMember();
  await failLogins({ email: createEmail(), ipAddress: "192.0.2.4" }, 300);
  assert.equal((await requestLogin({ email, ipAddress: "192.0.2.4" })).status, 200);
});

test("fifty wrong passwords across networks block login on every network", async () => {
  const { email } = await server.createMember();
  for (const hostNumber of [11, 12, 13, 14, 15]) {
    await failLogins({ email, ipAddress: `192.0.2.${hostNumber}` }, 10);
  }
  assert.equal((await requestLogin({ email, ipAddress: "192.0.2.16" })).body.code, "rate_limited");
});

test("a ninth code for one address within an hour is rate limited", async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 8 }, () => requestSignup(email).expect(200)));
  assert.equal((await requestSignup(email)).body.code, "rate_limited");
});

test("twenty people on one network can sign up at once", async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => requestSignup(createEmail())),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    Array(20).fill(200),
  );
});
