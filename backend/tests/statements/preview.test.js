import assert from "node:assert/strict";
import { test } from "node:test";
import { answerQuestion } from "@bideworth/domain/statements";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { createMt940 } from "../support/statementFiles.js";
import {
  createEuroCsv,
  createImporter,
  EARLY_JUNE_CSV,
  MID_JUNE_CSV,
  NEW_ACCOUNT,
} from "../support/statementImports.js";

const server = await setUpTestServer();
const AMBIGUOUS_DATE_CSV = createEuroCsv("01/02/2026,Shop,-1.00,9.00");

test("a preview gives the period, the new and known rows and the closing balance", async () => {
  const member = await createImporter(server);
  const { accountId } = await member.importFile(EARLY_JUNE_CSV);
  const { accounts } = await member.previewFile(MID_JUNE_CSV, { defaultTarget: { accountId } });
  const [{ firstDate, lastDate, addedCount, knownCount, closingBalance }] = accounts;
  assert.deepEqual(
    [firstDate, lastDate, addedCount, knownCount, closingBalance],
    ["2026-06-08", "2026-06-15", 1, 1, "70.00"],
  );
});

test("a preview creates no account", async () => {
  const member = await createImporter(server);
  await member.previewFile(MID_JUNE_CSV, { defaultTarget: NEW_ACCOUNT });
  assert.deepEqual(await member.listBalances(), []);
});

test("a preview reports balances that do not add up", async () => {
  const member = await createImporter(server);
  const text = createMt940([":61:260301D4,NTRF"]);
  const { accounts } = await member.previewFile(text, { defaultTarget: NEW_ACCOUNT });
  assert.equal(accounts[0].hasBalanceMismatch, true);
});

test("open points are asked one at a time, starting with the account", async () => {
  const member = await createImporter(server);
  const answers = {
    account: NEW_ACCOUNT,
    dateOrder: "day_first",
    purchaseSign: "positive",
    currency: "AED",
    balance: "10.00",
  };
  let choices = {};
  for (const [expectedType, value] of Object.entries(answers)) {
    const { question } = await member.previewFile("01/02/2026,Shop,4.00", choices);
    assert.equal(question.type, expectedType);
    choices = answerQuestion(choices, question, value);
  }
  assert.equal((await member.previewFile("01/02/2026,Shop,4.00", choices)).question, undefined);
});

test("a positive balance on a card is a question when the rows do not explain it", async () => {
  const member = await createImporter(server);
  const defaultTarget = { name: "Visa", type: "card" };
  const text = createEuroCsv("2026-06-01,Shop,-1.00,500.00");
  const choices = { defaultTarget, answers: { purchaseSign: "negative" } };
  assert.equal((await member.previewFile(text, choices)).question.type, "balanceSign");
});

const MOSTLY_NEGATIVE_CSV = `Date,Description,Amount
2026-06-14,DIRECTPAY FULL BALANCE,-412.00
2026-06-15,CASHBACK BONUS,-5.00
2026-06-16,STREAMING PLAN,15.49`;

test("mostly negative amounts are a question for a card", async () => {
  const member = await createImporter(server);
  const defaultTarget = { accountId: await member.addAccount({ type: "card" }) };
  const { question } = await member.previewFile(MOSTLY_NEGATIVE_CSV, { defaultTarget });
  assert.equal(question.type, "purchaseSign");
});

test("mostly negative amounts are money out of a current account", async () => {
  const member = await createImporter(server);
  const defaultTarget = { accountId: await member.addAccount({ type: "current" }) };
  const { accounts } = await member.previewFile(MOSTLY_NEGATIVE_CSV, { defaultTarget });
  assert.equal(accounts[0].latestTransactions.at(-1).amount, "-412.00");
});

test("an account in another currency is not offered", async () => {
  const member = await createImporter(server);
  const defaultTarget = { accountId: await member.addAccount({ currency: "GBP" }) };
  const { question } = await member.previewFile(MID_JUNE_CSV, { defaultTarget });
  assert.deepEqual([question.type, question.accounts], ["account", []]);
});

test("the account that took the same account number before is suggested", async () => {
  const member = await createImporter(server);
  const { accountId } = await member.importFile(createMt940([]));
  assert.equal((await member.previewFile(createMt940([]))).question.suggestedAccountId, accountId);
});

async function importWithMonthFirst() {
  const member = await createImporter(server);
  const result = await member.importFile(AMBIGUOUS_DATE_CSV, {
    accountId: await member.addAccount(),
    answers: { dateOrder: "month_first" },
  });
  return { member, result, defaultTarget: { accountId: result.accountId } };
}

test("an answer is remembered for the account", async () => {
  const { member, defaultTarget } = await importWithMonthFirst();
  const { accounts } = await member.previewFile(AMBIGUOUS_DATE_CSV, { defaultTarget });
  assert.equal(accounts[0].firstDate, "2026-01-02");
});

test("an answer does not apply to another account", async () => {
  const { member } = await importWithMonthFirst();
  const { question } = await member.previewFile(AMBIGUOUS_DATE_CSV, { defaultTarget: NEW_ACCOUNT });
  assert.equal(question.type, "dateOrder");
});

test("an answer does not apply to a file with other columns", async () => {
  const { member, defaultTarget } = await importWithMonthFirst();
  const { question } = await member.previewFile("Fecha,Importe\n01/02/2026,-1", { defaultTarget });
  assert.equal(question.type, "dateOrder");
});

test("usesSavedAnswers false asks again", async () => {
  const { member, defaultTarget } = await importWithMonthFirst();
  const choices = { defaultTarget, usesSavedAnswers: false };
  assert.equal((await member.previewFile(AMBIGUOUS_DATE_CSV, choices)).question.type, "dateOrder");
});

test("undoing an import forgets its answers", async () => {
  const { member, result, defaultTarget } = await importWithMonthFirst();
  await member.undoImport(result).expect(200);
  const { question } = await member.previewFile(AMBIGUOUS_DATE_CSV, { defaultTarget });
  assert.equal(question.type, "dateOrder");
});
