import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { DAY_MS } from "@bideworth/domain/calendar";
import { assertFeature } from "../../src/services/plans/entitlementService.js";
import { grantPlan } from "../../src/services/plans/subscriptionService.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const COMMAND_PATH = path.join(import.meta.dirname, "../../src/commands/grantPlan.js");

const server = await setUpTestServer();

async function getActivePlan({ client }) {
  return (await client.get("/subscription").expect(200)).body.activePlan;
}

function runGrantCommand(...commandArguments) {
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env: { DATABASE_URL: server.environment.DATABASE_URL },
  });
}

test("onboarding starts a Starter trial that ends after 14 days", async () => {
  const member = await server.createMember();
  server.clock.advanceTime(14 * DAY_MS - 1);
  assert.equal(await getActivePlan(member), "starter");
  server.clock.advanceTime(1);
  assert.equal(await getActivePlan(member), "none");
});

test("saving the onboarding answers again does not restart the trial", async () => {
  const member = await server.createMember();
  server.clock.advanceTime(14 * DAY_MS);
  const { body: answers } = await member.client.get("/onboarding").expect(200);
  await member.client.put("/onboarding").send(answers).expect(204);
  assert.equal(await getActivePlan(member), "none");
});

test("assertFeature names the plan that a feature needs", async () => {
  const { userId } = await server.createMember({ plan: "advanced" });
  await assert.rejects(assertFeature(server.dependencies, { userId, feature: "advisor" }), {
    code: "plan_required",
    details: { feature: "advisor", requiredPlan: "expert" },
  });
});

test("a member with no plan still reads their data and records days", async () => {
  const { client } = await server.createMember({ plan: "none" });
  assert.ok((await client.put("/days/2026-10-11").send({ countryCodes: ["ES"] })).ok);
  await client.get("/home").expect(200);
  assert.equal((await client.get("/residency").expect(200)).body.dayRecords.length, 1);
});

test("with no checkout address, plans cannot be bought", async () => {
  const { client } = await server.createMember();
  assert.equal((await client.get("/plans").expect(200)).body.hasCheckout, false);
  await client.post("/billing/checkout").send({ plan: "expert", period: "yearly" }).expect(409);
});

test("with no billing secret, the webhook accepts nothing", async () => {
  const { body } = await server.anonymousClient.post("/billing/webhook").send({}).expect(400);
  assert.equal(body.code, "signature_invalid");
});

test("a purchased plan returns when a timed grant ends", async () => {
  const member = await server.createMember({ plan: "starter" });
  await grantPlan(server.dependencies, { userId: member.userId, plan: "expert", dayCount: 2 });
  assert.equal(await getActivePlan(member), "expert");
  server.clock.advanceTime(2 * DAY_MS);
  assert.equal(await getActivePlan(member), "starter");
});

test("granting the plan none removes a grant", async () => {
  const member = await server.createMember({ plan: "none" });
  await grantPlan(server.dependencies, { userId: member.userId, plan: "expert" });
  await grantPlan(server.dependencies, { userId: member.userId, plan: "none" });
  assert.equal(await getActivePlan(member), "none");
});

test("the operator command grants a plan", async () => {
  const member = await server.createMember();
  await runGrantCommand(member.email, "Expert");
  assert.equal(await getActivePlan(member), "expert");
});

test("the operator command prints its usage for an unknown plan", async () => {
  await assert.rejects(runGrantCommand("alex@example.com", "gold"), { code: 1, stderr: /^Usage/ });
});

test("the dev route sets a plan", async () => {
  const member = await server.createMember();
  await server.anonymousClient
    .post("/dev/subscriptions")
    .send({ email: member.email, plan: "advanced" })
    .expect(204);
  assert.equal(await getActivePlan(member), "advanced");
});
