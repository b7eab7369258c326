import assert from "node:assert/strict";
import { test } from "node:test";
import { seedDatabase } from "@bideworth/dev-backend/seed/seedDatabase.js";
import { TEST_LOGINS, TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { listSuggestedQuestions } from "@bideworth/domain/assistant";
import { listDates } from "@bideworth/domain/calendar";
import { getCountryName } from "@bideworth/domain/countries";
import { formatMoney } from "@bideworth/domain/money";
import { HELP_TOPICS } from "@bideworth/domain/onboarding";
import { summarizeCountries, summarizeSchengen } from "@bideworth/domain/residency";
import { createTools } from "../../src/assistant/tools/index.js";
import { getAnswer } from "../support/assistantQuestions.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { TEST_DATE } from "../support/testTime.js";

const server = await setUpTestServer();
await seedDatabase(server.dependencies);
const client = await logIn(TEST_LOGINS.member);
const { body: home } = await client.get("/home");
const residency = { ...(await client.get("/residency")).body, today: TEST_DATE };

async function logIn({ email }) {
  const { body } = await server.anonymousClient
    .post("/auth/login")
    .send({ email, password: TEST_PASSWORD });
  return server.createClient(body.token);
}

async function assertAnswerIncludes(question, expectedText, askingClient = client) {
  const { text } = await getAnswer(askingClient, question);
  assert.ok(text.includes(expectedText), `Expected "${expectedText}" in "${text}"`);
}

async function createTraveller({ countryCode, firstDate, lastDate, limit }) {
  const member = await server.createMember({ plan: "expert" });
  for (const date of listDates(firstDate, lastDate)) {
    await member.client.put(`/days/${date}`).send({ countryCodes: [countryCode] });
  }
  if (limit) await member.client.put(`/residency/limits/${countryCode}`).send(limit).expect(204);
  return member.client;
}

test("net worth equals Home's", async () => {
  await assertAnswerIncludes("net worth", formatMoney(home.netWorth.total, home.netWorth.currency));
});

test("the Tax Checkup count equals Home's", async () => {
  await assertAnswerIncludes("tax checkup", `has ${home.taxCheckup.issueCount} issues`);
});

test("each charge that Home counts as flagged is listed", async () => {
  const { text } = await getAnswer(client, "any unexpected charges");
  assert.equal(text.match(/•/g).length, home.flaggedChargeCount);
});

test("each country's days equal the Residency tab's", async () => {
  const summaries = summarizeCountries(residency);
  assert.ok(summaries.length > 1);
  for (const { countryCode, dayCount, maxDays } of summaries) {
    await assertAnswerIncludes(
      `days in ${getCountryName(countryCode)}`,
      `: ${dayCount} of ${maxDays} days used`,
    );
  }
});

test("Schengen days equal the Schengen screen's", async () => {
  await assertAnswerIncludes("schengen days", `: ${summarizeSchengen(residency).dayCount} of 90`);
});

test("a tax-year question leads with the count from the country's own year start", async () => {
  const traveller = await createTraveller({
    countryCode: "GB",
    firstDate: "2026-04-01",
    lastDate: "2026-04-08",
  });
  await assertAnswerIncludes(
    "uk days this tax year",
    "on 3 days of the tax year 6 April 2026",
    traveller,
  );
});

test("a calendar-year question leads with that count when the limit uses another year", async () => {
  const traveller = await createTraveller({
    countryCode: "GB",
    firstDate: "2026-04-01",
    lastDate: "2026-04-08",
    limit: { maxDays: 90, yearStart: "04-06" },
  });
  await assertAnswerIncludes("uk days in 2026", "on 8 days of the calendar year", traveller);
});

test("a day count says how many days have no record", async () => {
  const traveller = await createTraveller({
    countryCode: "ES",
    firstDate: "2025-03-01",
    lastDate: "2025-03-05",
  });
  await assertAnswerIncludes(
    "days in spain in 2025",
    "No country is recorded for 360 past days",
    traveller,
  );
});

test("a trip over the limit names the day to leave", async () => {
  const traveller = await createTraveller({
    countryCode: "ES",
    firstDate: "2026-03-01",
    lastDate: "2026-03-05",
    limit: { maxDays: 10 },
  });
  await assertAnswerIncludes(
    "can i go to spain 1-20 november",
    "Leave by 5 November 2026",
    traveller,
  );
});

test("a year outside the recordable range is declined", async () => {
  await assertAnswerIncludes("days in spain in 1990", "more than 20 years back");
});

test("spending restates the merchant, the period and the number of payments", async () => {
  await assertAnswerIncludes(
    "spend at tesco last month",
    "Tesco, 1–30 September 2026: £121.50 in 4 payments.",
  );
});

for (const merchant of ["Caffè Nero", "caffe nero", "nero", "caffenero", "cafe nero"]) {
  test(`"${merchant}" finds Caffè Nero`, async () => {
    await assertAnswerIncludes(
      `spend at ${merchant} last month`,
      "Caffè Nero, 1–30 September 2026: £15.20",
    );
  });
}

test("an ordinary word in a merchant's name is kept", async () => {
  const { toolCalls } = await getAnswer(client, "how much did I spend on Just Eat");
  assert.equal(toolCalls[0].arguments.merchant, "just eat");
});

test("part of a word matches no merchant", async () => {
  await assertAnswerIncludes("spend at sport last month", "can’t find a merchant");
});

test("a balance question selects the named account", async () => {
  await assertAnswerIncludes("how much is in my savings", "Savings (Thames Bank): £64,200.00.");
});

test("a shared property is given at the member's share", async () => {
  await assertAnswerIncludes("what is my property worth", "€185,000.00, your 50% of €370,000.00");
});

test("an unknown account gets no figure", async () => {
  assert.doesNotMatch((await getAnswer(client, "what's my monzo balance")).text, /\d/);
});

test("accounts that a partner shares are left out", async () => {
  const { text } = await getAnswer(await logIn(TEST_LOGINS.partner), "my balances");
  assert.match(text, /Gift fund/);
  assert.doesNotMatch(text, /Everyday/);
});

test("a tool ignores a userId or ownerId in its arguments", async () => {
  const [asker, owner] = await Promise.all([server.createMember(), server.createMember()]);
  const account = { name: "Private", type: "savings", currency: "GBP", balance: "5.00" };
  await owner.client.post("/accounts").send(account).expect(201);
  const { tools } = createTools(server.dependencies, { userId: asker.userId, today: TEST_DATE });
  const result = await tools.getAccountBalances.run({
    userId: owner.userId,
    ownerId: owner.userId,
  });
  assert.deepEqual(result.accounts, []);
});

test("every suggested question is answered", async () => {
  const questions = HELP_TOPICS.flatMap((topic) =>
    listSuggestedQuestions({
      helpTopics: [topic],
      taxResidence: "US",
      moving: "no",
      moveCountry: "NL",
    }),
  );
  for (const question of new Set(questions)) {
    assert.equal((await getAnswer(client, question)).isDeclined, false, question);
  }
});
