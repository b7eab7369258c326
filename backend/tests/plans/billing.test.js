import assert from "node:assert/strict";
import { createHmac, randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { TEST_TIME } from "../support/testTime.js";
import { waitUntil } from "../support/waitUntil.js";

const SECRET = "a-billing-secret-that-only-tests-use";
const NOW_SECONDS = Date.parse(TEST_TIME) / 1000;

const server = await setUpTestServer({
  environment: {
    BILLING_SECRET: SECRET,
    BILLING_CHECKOUT_URL: "https://shop.example/pay?from=app",
  },
});

let member;
beforeEach(async () => {
  member = await server.createMember();
});

function signText(text, secret = SECRET) {
  return createHmac("sha256", secret).update(text).digest("hex");
}

function createEvent(changes) {
  return {
    id: randomUUID(),
    occurredAt: TEST_TIME,
    userId: member.userId,
    plan: "advanced",
    period: "monthly",
    status: "active",
    renewsAt: "2026-11-12T10:00:00Z",
    ...changes,
  };
}

function postEvent(event, { secret, timestamp = NOW_SECONDS, signedEvent = event } = {}) {
  // The indentation proves that the signature covers the bytes sent and not re-serialized JSON.
  const serializeEvent = (value) => JSON.stringify(value, null, 2);
  return server.anonymousClient
    .post("/billing/webhook")
    .type("json")
    .set("X-Billing-Timestamp", String(timestamp))
    .set("X-Billing-Signature", signText(`${timestamp}.${serializeEvent(signedEvent)}`, secret))
    .send(serializeEvent(event));
}

async function getActivePlan() {
  return (await member.client.get("/subscription").expect(200)).body.activePlan;
}

function requestCheckout() {
  return member.client.post("/billing/checkout").send({ plan: "expert", period: "yearly" });
}

test("the checkout address carries a signed reference to the member and plan", async () => {
  const { url } = (await requestCheckout().expect(200)).body;
  const [payload, signature] = new URL(url).searchParams.get("reference").split(".");
  assert.ok(url.startsWith("https://shop.example/pay?from=app&"));
  assert.equal(signature, signText(payload));
  assert.deepEqual(JSON.parse(Buffer.from(payload, "base64url")), {
    userId: member.userId,
    plan: "expert",
    period: "yearly",
    returnUrl: "bideworth://checkout",
    expiresAt: "2026-10-12T11:00:00.000Z",
  });
});

test("a client cannot set its own plan", async () => {
  await requestCheckout().expect(200);
  await member.client.patch("/me").send({ displayName: "Alex", plan: "expert" });
  await member.client.put("/subscription").send({ plan: "expert" }).expect(404);
  await member.client.post("/billing/webhook").send(createEvent()).expect(400);
  assert.equal(await getActivePlan(), "starter");
});

test("a member billed by an app store cannot start a checkout", async () => {
  await postEvent(createEvent({ source: "app_store" })).expect(200);
  assert.equal((await requestCheckout().expect(409)).body.code, "plan_managed_elsewhere");
});

test("a signed event sets the plan", async () => {
  await postEvent(createEvent()).expect(200, { isApplied: true });
  assert.equal(await getActivePlan(), "advanced");
});

test("a Starter purchase replaces the Starter trial", async () => {
  await postEvent(createEvent({ plan: "starter", occurredAt: "2026-10-01T00:00:00Z" })).expect(200);
  assert.equal((await member.client.get("/subscription")).body.source, "web");
});

test("a purchase on the website finds the member by e-mail in any case", async () => {
  await postEvent(createEvent({ userId: undefined, email: member.email.toUpperCase() })).expect(
    200,
  );
  assert.equal(await getActivePlan(), "advanced");
});

test("an event for an unknown member is a 404, so the website can retry it", async () => {
  await postEvent(createEvent({ userId: randomUUID() })).expect(404);
});

test("a replayed event changes nothing", async () => {
  const purchase = createEvent();
  await postEvent(purchase).expect(200);
  await postEvent(createEvent({ plan: "expert" })).expect(200);
  await postEvent(purchase).expect(200, { isApplied: false });
  assert.equal(await getActivePlan(), "expert");
});

test("an out-of-order event changes nothing", async () => {
  await postEvent(createEvent()).expect(200);
  const olderEvent = createEvent({ status: "expired", occurredAt: "2026-10-12T11:59:59+02:00" });
  await postEvent(olderEvent).expect(200, { isApplied: false });
  assert.equal(await getActivePlan(), "advanced");
});

test("concurrent copies of an event apply once", async () => {
  const event = createEvent();
  const responses = await Promise.all(Array.from({ length: 20 }, () => postEvent(event)));
  assert.equal(responses.filter(({ body }) => body.isApplied).length, 1);
});

test("the latest of concurrent events wins", async () => {
  const olderEvents = Array.from({ length: 9 }, (_, hour) =>
    createEvent({ status: "expired", occurredAt: `2026-10-12T0${hour}:00:00Z` }),
  );
  await Promise.all([createEvent(), ...olderEvents].map((event) => postEvent(event).expect(200)));
  assert.equal(await getActivePlan(), "advanced");
});

test("the expiry of one source leaves another source's plan active", async () => {
  await postEvent(createEvent()).expect(200);
  await postEvent(createEvent({ source: "app_store", status: "expired" })).expect(200);
  assert.equal(await getActivePlan(), "advanced");
});

for (const [description, options] of [
  ["another secret", { secret: "another-secret" }],
  ["another body", { signedEvent: {} }],
  ["an old timestamp", { timestamp: NOW_SECONDS - 301 }],
  ["a malformed timestamp", { timestamp: "now" }],
]) {
  test(`an event signed with ${description} changes nothing`, async () => {
    const { body } = await postEvent(createEvent(), options).expect(400);
    assert.equal(body.code, "signature_invalid");
    assert.equal(await getActivePlan(), "starter");
  });
}

test("a webhook request with no body is a 400", async () => {
  await server.anonymousClient.post("/billing/webhook").expect(400);
});

test("an event dated in the future is rejected", async () => {
  const { body } = await postEvent(createEvent({ occurredAt: "2027-01-01T00:00:00Z" })).expect(400);
  assert.match(body.message, /occurredAt .* is in the future/);
});

test("a failed payment is e-mailed with a link to Plans", async () => {
  await postEvent(createEvent({ status: "grace", renewsAt: TEST_TIME })).expect(200);
  const email = await waitUntil(() => server.inbox.listEmails(member.email)[0]);
  assert.equal(email.subject, "Your Bideworth payment didn’t go through");
  assert.ok(email.text.includes(`${server.url}/open/plans`));
});
