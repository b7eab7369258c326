import assert from "node:assert/strict";
import { test } from "node:test";
import { fetchBody } from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

const PROPERTY = {
  name: "Flat",
  propertyType: "home",
  country: "GB",
  currency: "GBP",
  value: "400000",
  sharePct: 50,
  mortgage: { name: "Flat mortgage", amountOwed: "100000", sharePct: 25 },
};

async function createMemberWithProperty(fields) {
  const member = await server.createMember();
  const { body } = await member.client
    .post("/properties")
    .send({ ...PROPERTY, ...fields })
    .expect(201);
  return { ...member, accountId: body.id };
}

async function fetchTotal(member, query) {
  return (await fetchBody(member, "/home", query)).netWorth.total;
}

test("a property and its mortgage each count by their own share", async () => {
  assert.equal(await fetchTotal(await createMemberWithProperty()), "175000.00");
});

test("editing a property keeps one mortgage", async () => {
  const member = await createMemberWithProperty();
  await member.client
    .put(`/properties/${member.accountId}`)
    .send({ ...PROPERTY, sharePct: 100 })
    .expect(204);
  assert.equal(await fetchTotal(member), "375000.00");
});

test("saving a property without its mortgage deletes the mortgage", async () => {
  const member = await createMemberWithProperty();
  await member.client
    .put(`/properties/${member.accountId}`)
    .send({ ...PROPERTY, mortgage: null })
    .expect(204);
  assert.equal(await fetchTotal(member), "200000.00");
});

test("deleting a property deletes its mortgage", async () => {
  const member = await createMemberWithProperty();
  await member.client.delete(`/accounts/${member.accountId}`).expect(204);
  assert.deepEqual((await fetchBody(member, "/accounts")).accounts, []);
});

test("a mortgage follows its property's owner", async () => {
  const member = await createMemberWithProperty();
  await member.client.patch(`/accounts/${member.accountId}`).send({ owner: "business" });
  assert.equal(await fetchTotal(member, { owner: "business" }), "175000.00");
});

test("a mortgage added later takes its property's owner", async () => {
  const member = await createMemberWithProperty({ mortgage: null });
  await member.client.patch(`/accounts/${member.accountId}`).send({ owner: "business" });
  await member.client.put(`/properties/${member.accountId}`).send(PROPERTY).expect(204);
  assert.equal(await fetchTotal(member, { owner: "business" }), "175000.00");
});

test("hiding a property hides its mortgage", async () => {
  const member = await createMemberWithProperty();
  await member.client.patch(`/accounts/${member.accountId}`).send({ hidden: true });
  assert.equal(await fetchTotal(member), "0.00");
});

for (const changes of [
  { sharePct: 0 },
  { sharePct: 101 },
  { value: "-1" },
  { value: "NaN" },
  { country: "XX" },
]) {
  test(`a property with ${JSON.stringify(changes)} gets invalid_request`, async () => {
    const { client } = await server.createMember();
    assert.equal(
      (await client.post("/properties").send({ ...PROPERTY, ...changes })).body.code,
      "invalid_request",
    );
  });
}

test("adding a property needs a plan", async () => {
  const { client } = await server.createMember({ plan: "none" });
  assert.equal((await client.post("/properties").send(PROPERTY)).body.code, "plan_required");
});
