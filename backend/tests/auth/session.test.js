import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { DAY_MS } from "@bideworth/domain/calendar";
import { createAuthSteps } from "../support/authSteps.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const { requestLogin } = createAuthSteps(server);

/** Returns the client and session id of another device of the member. */
async function logInDevice({ email }, deviceName) {
  const { body } = await server.anonymousClient
    .post("/auth/login")
    .send({ email, password: TEST_PASSWORD, deviceName });
  const client = server.createClient(body.token);
  const [session] = await listSessions({ client });
  return { client, sessionId: session.id };
}

async function listSessions({ client }) {
  return (await client.get("/me/sessions").expect(200)).body.sessions;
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

test("a logoutKey revokes its session without the token", async () => {
  const { client } = await server.createMember();
  const { logoutKey } = (await client.get("/me")).body;
  await server.anonymousClient.post("/auth/revoke").send({ logoutKey }).expect(204);
  assert.equal((await client.get("/me")).body.code, "session_revoked");
});

test("a logoutKey reads no data", async () => {
  const { client } = await server.createMember();
  const { logoutKey } = (await client.get("/me")).body;
  assert.equal((await server.createClient(logoutKey).get("/me")).status, 401);
});

test("the device list names each session and puts the current one first", async () => {
  const member = await server.createMember();
  server.clock.advanceTime(1);
  await logInDevice(member, "Pixel 9");
  const sessions = await listSessions(member);
  assert.deepEqual(
    sessions.map(({ deviceName, isCurrent }) => [deviceName, isCurrent]),
    [
      [null, true],
      ["Pixel 9", false],
    ],
  );
});

test("an unusable deviceName does not block the login", async () => {
  const device = await logInDevice(await server.createMember(), "\0");
  assert.equal((await device.client.get("/me")).status, 200);
});

test("the device list omits expired sessions", async () => {
  const member = await server.createMember();
  server.clock.advanceTime(91 * DAY_MS);
  assert.equal((await listSessions(await logInDevice(member))).length, 1);
});

test("signing out a device revokes its token", async () => {
  const member = await server.createMember();
  const device = await logInDevice(member);
  await member.client.delete(`/me/sessions/${device.sessionId}`).expect(204);
  assert.equal((await device.client.get("/me")).body.code, "session_revoked");
});

test("a member cannot sign out another member's device", async () => {
  const device = await logInDevice(await server.createMember());
  const stranger = await server.createMember();
  await stranger.client.delete(`/me/sessions/${device.sessionId}`).expect(404);
  assert.equal((await device.client.get("/me")).status, 200);
});

test("signing out all other devices keeps only the current session", async () => {
  const member = await server.createMember();
  await logInDevice(member);
  await member.client.delete("/me/sessions").expect(204);
  const sessions = await listSessions(member);
  assert.deepEqual(
    sessions.map((session) => session.isCurrent),
    [true],
  );
});
