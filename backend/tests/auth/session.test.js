import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { DAY_MS } from "@bideworth/domain/calendar";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

function requestLogin(email, password = TEST_PASSWORD) {
  return server.anonymousClient.post("/auth/login").send({ email, password });
}

test("login ignores the address's case and surrounding spaces", async () => {
  const { email } = await server.createMember();
  assert.equal((await requestLogin(` ${email.toUpperCase()} `)).status, 200);
});

test("a wrong password is a 400, not a 401", async () => {
  const { email } = await server.createMember();
  assert.equal((await requestLogin(email, "wrong")).status, 400);
});

test("a wrong password and an unknown address get the same response", async () => {
  const { email } = await server.createMember();
  assert.deepEqual(
    (await requestLogin(email, "wrong")).body,
    (await requestLogin("nobody@example.com")).body,
  );
});

test("login is rate limited after ten wrong passwords", async () => {
  const { email } = await server.createMember();
  await Promise.all(Array.from({ length: 10 }, () => requestLogin(email, "wrong")));
  assert.equal((await requestLogin(email)).body.code, "rate_limited");
});

test("logout revokes the token", async () => {
  const { client } = await server.createMember();
  await client.post("/auth/logout").expect(204);
  assert.equal((await client.get("/me")).body.code, "session_revoked");
});

test("a session expires after 90 idle days", async () => {
  const { client } = await server.createMember();
  server.clock.advanceTime(91 * DAY_MS);
  assert.equal((await client.get("/me")).body.code, "session_expired");
});

test("a request extends its session", async () => {
  const { client } = await server.createMember();
  server.clock.advanceTime(60 * DAY_MS);
  await client.get("/me").expect(200);
  server.clock.advanceTime(60 * DAY_MS);
  assert.equal((await client.get("/me")).status, 200);
});
