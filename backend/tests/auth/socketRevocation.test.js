import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { createAuthSteps, generateTotpCode } from "../support/authSteps.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { openSocket, waitForEvent } from "../support/socketClient.js";

const server = await setUpTestServer();
const { readLatestCode, requestLogin } = createAuthSteps(server);
const password = TEST_PASSWORD;
const newPassword = "Another7Horse";
const TIMEOUT_MS = 20000;

// Each function uses `member` to end `login`, another session of the same user.
const REVOCATIONS = {
  logout: (member, login) => server.createClient(login.token).post("/auth/logout"),
  "a logoutKey": ({ client }, { user }) =>
    client.post("/auth/revoke").send({ logoutKey: user.logoutKey }),
  "signing out other devices": ({ client }) => client.delete("/me/sessions"),
  "a password change": ({ client }) => client.put("/me/password").send({ password, newPassword }),
  "deleting the user": ({ client }) => client.post("/me/delete").send({ password }),
  "a password reset": async ({ client, email }) => {
    const { body } = await client.post("/auth/password-reset").send({ email, newPassword });
    await client.post("/auth/password-reset/verify").send({ ...body, code: readLatestCode(email) });
  },
  "turning two-step on": async ({ client }) => {
    const { body } = await client.post("/me/two-step").send({ password });
    await client.post("/me/two-step/verify").send({ code: generateTotpCode(server, body) });
  },
};

for (const [name, revokeLogin] of Object.entries(REVOCATIONS)) {
  test(`${name} disconnects the revoked session's socket`, { timeout: TIMEOUT_MS }, async () => {
    const member = await server.createMember();
    const login = (await requestLogin(member.email)).body;
    const disconnection = waitForEvent(await openSocket(server.url, login.token), "disconnect");
    await revokeLogin(member, login);
    assert.equal(await disconnection, "io server disconnect");
  });
}
