import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { TEST_DATE } from "../support/testTime.js";

const server = await setUpTestServer();
const ANSWERS = {
  citizenships: ["US", "IE"],
  taxResidence: "AE",
  helpTopics: ["tax"],
  moving: "yes",
  moveCountry: "ES",
  moveDate: "2027-01-01",
};

test("saved answers are read back unchanged", async () => {
  const { client } = await server.createMember();
  await client.put("/onboarding").send(ANSWERS).expect(204);
  assert.deepEqual((await client.get("/onboarding")).body, ANSWERS);
});

test("baseCurrency starts from the tax residence", async () => {
  const { client } = await server.createMember({ answers: ANSWERS });
  assert.equal((await client.get("/me")).body.baseCurrency, "AED");
});

test("saving answers again keeps trackingStartDate", async () => {
  const { client } = await server.createMember();
  server.clock.advanceTime(5 * DAY_MS);
  await client.put("/onboarding").send(ANSWERS).expect(204);
  assert.equal((await client.get("/me")).body.trackingStartDate, TEST_DATE);
});

test("helpTopics may hold a topic that the app does not offer", async () => {
  const { client } = await server.createMember();
  await client
    .put("/onboarding")
    .send({ ...ANSWERS, helpTopics: ["pensions"] })
    .expect(204);
  assert.deepEqual((await client.get("/onboarding")).body.helpTopics, ["pensions"]);
});
