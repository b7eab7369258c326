import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { createTestAdvisor } from "../support/advisorThreads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const COMMAND_PATH = path.join(import.meta.dirname, "../../src/commands/advisor.js");

const server = await setUpTestServer();

async function runAdvisorCommand(...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [COMMAND_PATH, ...commandArguments],
    {
      env: { DATABASE_URL: server.environment.DATABASE_URL },
    },
  );
  return JSON.parse(stdout);
}

const getProfile = (token) => server.createClient(token).get("/advisor-api/me");

test("create prints a working token", async () => {
  const { advisorId, token } = await runAdvisorCommand("create", "Jörg Weiß", "Weiß & Co");
  await getProfile(token).expect(200, {
    id: advisorId,
    displayName: "Jörg Weiß",
    firm: "Weiß & Co",
  });
});

test("issue-token prints a working token for an existing advisor", async () => {
  const { advisorId } = await createTestAdvisor(server);
  const { token } = await runAdvisorCommand("issue-token", advisorId);
  assert.equal((await getProfile(token)).body.id, advisorId);
});

test("revoke-token ends the token's access", async () => {
  const { tokenId, token } = await createTestAdvisor(server);
  await runAdvisorCommand("revoke-token", tokenId);
  await getProfile(token).expect(401);
});

test("an unknown tokenId fails with its cause", async () => {
  await assert.rejects(runAdvisorCommand("revoke-token", randomUUID()), {
    code: 1,
    stderr: /^No token has tokenId/,
  });
});
