import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createAuthSteps } from "@bideworth/backend/tests/support/authSteps.js";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";
import { createDeployment } from "./deployment.js";
import { CREDENTIALS, runMemberJourney } from "./memberJourney.js";

const deployment = await createDeployment();
let member;

before(async () => {
  await deployment.runScript("migrate");
  await deployment.startServer();
  member = await runMemberJourney(deployment);
});

after(() => deployment.remove());

async function askAssistant(text) {
  const { body } = await member.client.post("/assistant/turns").send({ text });
  return body.answer.text;
}

test("Home converts the imported balance at the feed's rate", async () => {
  const { body } = await member.client.get("/home").expect(200);
  assert.equal(body.netWorth.total, "72.00");
});

test("Residency holds the days of the trip", async () => {
  const { body } = await member.client.get("/residency").expect(200);
  assert.equal(body.dayRecords.length, 10);
});

test("the assistant counts the days of the trip", async () => {
  assert.match(await askAssistant("How many days was I in Spain in 2026?"), /\b10\b/);
});

test("the assistant adds up the imported payments", async () => {
  assert.match(await askAssistant("What did I spend at Cinema in June 2026?"), /€9\.00/);
});

test("no test login exists", async () => {
  const [{ email }] = Object.values(TEST_LOGINS);
  const { body } = await createAuthSteps(deployment).requestLogin(email);
  assert.equal(body.code, "invalid_credentials");
});

test("no development route exists", async () => {
  await member.client.get("/dev/emails").expect(404);
});

test("the log holds no personal data", () => {
  assert.match(deployment.getServerLog(), /statement-imports/);
  for (const value of [CREDENTIALS.email, CREDENTIALS.password, member.token, "Cinema", "Spain"])
    assert.equal(deployment.getServerLog().includes(value), false, `The log contains ${value}`);
});
