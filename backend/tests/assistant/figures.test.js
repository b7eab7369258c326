import assert from "node:assert/strict";
import { test } from "node:test";
import { seedDatabase } from "@bideworth/dev-backend/seed/seedDatabase.js";
import { TEST_LOGINS, TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { listSuggestedQuestions } from "@bideworth/domain/assistant";
import { getCountryName } from "@bideworth/domain/countries";
import { formatMoney } from "@bideworth/domain/money";
import { HELP_TOPICS } from "@bideworth/domain/onboarding";
import { summarizeCountries, summarizeSchengen } from "@bideworth/domain/residency";
import { createTools } from "../../src/assistant/tools/index.js";
import { assertAnswerIncludes, getAnswer } from "../support/assistantQuestions.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { createEuroCsv, createImporter } from "../support/statementImports.js";
import { TEST_DATE } from "../support/testTime.js";

const JUNE_EURO_CSV = createEuroCsv(
  "2026-06-01,Bakery,-1.00,99.00",
  "2026-06-08,Cinema,-9.00,90.00",
);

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

test("net worth equals Home's", async () => {
  await assertAnswerIncludes(
    client,
    "net worth",
    formatMoney(home.netWorth.total, home.netWorth.currency),
  );
});

test("the Tax Checkup count equals Home's", async () => {
  await assertAnswerIncludes(client, "tax checkup", `has ${home.taxCheckup.issueCount} issues`);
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
      client,
      `days in ${getCountryName(countryCode)}`,
      `: ${dayCount} of ${maxDays} days used`,
    );
  }
});

test("Schengen days equal the Schengen screen's", async () => {
  await assertAnswerIncludes(
    client,
    "schengen days",
    `: ${summarizeSchengen(residency).dayCount} of 90`,
  );
});

test("spending restates the merchant, the period and the number of payments", async () => {
  await assertAnswerIncludes(
    client,
    "spend at tesco last month",
    "Tesco, 1–30 September 2026: £121.50 in 4 payments.",
  );
});

for (const merchant of ["Caffè Nero", "caffe nero", "nero", "caffenero", "cafe nero"]) {
  test(`"${merchant}" finds Caffè Nero`, async () => {
    await assertAnswerIncludes(
      client,
      `spend at ${merchant} last month`,
      "Caffè Nero, 1–30 September 2026: £15.20",
    );
  });
}

test("an ordinary word in a merchant's name is kept", async () => {
  const { toolCalls } = await getAnswer(client, "how much did I spend on Just Eat");
  assert.equal(toolCalls[0].arguments.merchant, "just eat");
});

test("both initials of a merchant's name must match", async () => {
  const importer = await createImporter(server, { plan: "advanced" });
  await importer.importFile(
    createEuroCsv("2026-06-01,M&S,-1.00,99.00", "2026-06-08,H&M,-9.00,90.00"),
  );
  await assertAnswerIncludes(importer.client, "spend at M&S in june", "€1.00 in 1 payment.");
});

test("spending in two currencies has a total in the base currency", async () => {
  const importer = await createImporter(server, { plan: "advanced" });
  await importer.importFile(JUNE_EURO_CSV);
  await importer.importFile(JUNE_EURO_CSV.replace("EUR", "GBP"));
  await assertAnswerIncludes(importer.client, "spending in june", "about £18.00 in all");
});

test("spending in a currency with no rate has no converted total", async () => {
  const importer = await createImporter(server, { plan: "advanced" });
  await importer.importFile(JUNE_EURO_CSV.replace("EUR", "THB"));
  await assertAnswerIncludes(importer.client, "spending in june", "no exchange rate for THB");
});

test("part of a word matches no merchant", async () => {
  await assertAnswerIncludes(client, "spend at sport last month", "can’t find a merchant");
});

test("a balance question selects the named account", async () => {
  await assertAnswerIncludes(
    client,
    "how much is in my savings",
    "Savings (Thames Bank): £64,200.00.",
  );
});

test("a shared property is given at the member's share", async () => {
  await assertAnswerIncludes(
    client,
    "what is my property worth",
    "€185,000.00, your 50% of €370,000.00",
  );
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
