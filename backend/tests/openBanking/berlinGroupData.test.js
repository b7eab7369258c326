import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_DATE } from "../support/testTime.js";
import { sendBerlinError } from "./loopbackBank/berlinGroupApi.js";
import {
  createBerlinAccount,
  createBerlinBalance as createBalance,
  createBerlinCard,
  createBerlinTransaction as createTransaction,
} from "./support/fixtures.js";
import { setUpBank } from "./support/setUpBank.js";

const { bank, linkConsent, logEntries } = await setUpBank();

const UNUSABLE_BALANCE_ERROR = { code: "bank_unavailable", message: /no usable balance/ };
const MULTI_CURRENCY_FIELDS = {
  currency: "XXX",
  balances: [
    createBalance("closingBooked", "500"),
    createBalance("closingBooked", "9000", { currency: "JPY" }),
  ],
  transactions: {
    booked: [createTransaction("-5"), createTransaction("-700", { currency: "JPY" })],
  },
};

async function fetchAccounts({ accounts = [], cards = [] }) {
  bank.berlinAccounts = accounts.map(createBerlinAccount);
  bank.berlinCardAccounts = cards.map(createBerlinCard);
  return (await linkConsent("berlin-redirect")).fetchAccounts();
}

const fetchAccount = async (fields) => (await fetchAccounts({ accounts: [fields] }))[0];
const fetchCard = async (fields) => (await fetchAccounts({ cards: [fields] }))[0];
const fetchRows = async (transactions) => (await fetchAccount({ transactions })).transactions;

test("the booked balance is preferred to the available and expected ones", async () => {
  const balances = [
    createBalance("interimAvailable", "1500"),
    createBalance("expected", "480"),
    createBalance("closingBooked", "500"),
  ];
  assert.equal((await fetchAccount({ balances })).balance, "500.00");
});

test("the newest of two closing balances is used", async () => {
  const balances = [
    createBalance("closingBooked", "100", { referenceDate: "2026-10-10" }),
    createBalance("closingBooked", "200", { referenceDate: "2026-10-11" }),
  ];
  assert.equal((await fetchAccount({ balances })).balance, "200.00");
});

test("today's expected balance is preferred to last month's closing balance", async () => {
  const balances = [
    createBalance("closingBooked", "5000", { referenceDate: "2026-09-30" }),
    createBalance("expected", "120", { referenceDate: TEST_DATE }),
  ];
  assert.equal((await fetchAccount({ balances })).balance, "120.00");
});

test("a balance that includes an unstated overdraft fails the read", async () => {
  const balances = [createBalance("interimAvailable", "1500", { creditLimitIncluded: true })];
  await assert.rejects(fetchAccount({ balances }), UNUSABLE_BALANCE_ERROR);
});

test("3,300 available of a 4,000 limit is 700 owed", async () => {
  const balances = [createBalance("interimAvailable", "3300", { creditLimitIncluded: true })];
  assert.equal((await fetchCard({ balances })).balance, "-700.00");
});

test("a card's unmarked positive available balance is not counted as money", async () => {
  const balances = [
    createBalance("interimAvailable", "3300"),
    createBalance("closingBooked", "-700"),
  ];
  assert.equal((await fetchCard({ balances })).balance, "-700.00");
});

test("a card's debt includes spending that is not yet invoiced", async () => {
  const balances = [createBalance("closingBooked", "-700"), createBalance("nonInvoiced", "-50.25")];
  assert.equal((await fetchCard({ balances })).balance, "-750.25");
});

test("debitAccounting inverts a card's balance and rows", async () => {
  const card = await fetchCard({
    debitAccounting: true,
    balances: [createBalance("interimBooked", "700")],
    transactions: { booked: [createTransaction("25.50"), createTransaction("-100")] },
  });
  assert.deepEqual(
    [card.balance, ...card.transactions.map(({ amount }) => amount)],
    ["-700.00", "-25.50", "100.00"],
  );
});

test("an overpaid card is positive", async () => {
  assert.equal(
    (await fetchCard({ balances: [createBalance("interimBooked", "40")] })).balance,
    "40.00",
  );
});

test("a multi-currency account becomes one account for each currency", async () => {
  const accounts = await fetchAccounts({ accounts: [MULTI_CURRENCY_FIELDS] });
  assert.deepEqual(
    accounts.map(({ name, balance, transactions }) => [
      name,
      balance,
      transactions.map(({ amount }) => amount),
    ]),
    [
      ["Everyday EUR", "500.00", ["-5.00"]],
      ["Everyday JPY", "9000", ["-700"]],
    ],
  );
});

test("a currency that is also listed as a sub-account is counted once", async () => {
  const accounts = await fetchAccounts({
    accounts: [MULTI_CURRENCY_FIELDS, { resourceId: "euro" }],
  });
  assert.deepEqual(
    accounts.map(({ currency }) => currency),
    ["EUR", "JPY"],
  );
});

test("a converted balance on a single-currency account is not a second account", async () => {
  const accounts = await fetchAccounts({
    accounts: [{ balances: MULTI_CURRENCY_FIELDS.balances }],
  });
  assert.deepEqual(
    accounts.map(({ currency }) => currency),
    ["EUR"],
  );
});

test("two cards with one masked number get different account numbers", async () => {
  const [firstCard, secondCard] = await fetchAccounts({ cards: [{}, { resourceId: "card-2" }] });
  assert.notEqual(firstCard.accountNumber, secondCard.accountNumber);
});

test("a deleted account is left out", async () => {
  const accounts = await fetchAccounts({
    accounts: [{}, { resourceId: "closed", status: "deleted" }],
  });
  assert.equal(accounts.length, 1);
});

test("a business savings account keeps its type and owner", async () => {
  const { type, owner } = await fetchAccount({ cashAccountType: "SVGS", usage: "ORGA" });
  assert.deepEqual([type, owner], ["savings", "business"]);
});

test("a bank without card endpoints returns its accounts", async () => {
  bank.interceptRequests(/card-accounts/, (request, response) => response.sendStatus(404));
  assert.equal((await fetchAccount({})).balance, "3000.00");
});

test("a failing card endpoint fails the read instead of hiding the debt", async () => {
  bank.interceptRequests(/card-accounts/, (request, response) => response.sendStatus(500));
  await assert.rejects(fetchAccount({}), { code: "bank_unavailable" });
});

test("a bank without pending rows returns its booked rows", async () => {
  bank.interceptRequests(/transactions/, ({ query }, response, next) =>
    query.bookingStatus === "both"
      ? sendBerlinError(response, 400, "PARAMETER_NOT_SUPPORTED")
      : next(),
  );
  assert.equal((await fetchRows({ booked: [createTransaction("-5")] })).length, 1);
});

test("the merchant is the creditor of a debit and the debtor of a credit", async () => {
  const parties = { creditorName: "Creditor", debtorName: "Debtor" };
  const rows = await fetchRows({
    booked: [createTransaction("-5", parties), createTransaction("5", parties)],
  });
  assert.deepEqual(
    rows.map(({ merchant }) => merchant),
    ["Creditor", "Debtor"],
  );
});

test("a row without a booking date takes its value date", async () => {
  const booked = [createTransaction("-5", { bookingDate: undefined, valueDate: "2026-10-09" })];
  assert.equal((await fetchRows({ booked }))[0].date, "2026-10-09");
});

test("a pending row with only an amount is dated today", async () => {
  const [{ date, status }] = await fetchRows({
    pending: [createTransaction("-5", { bookingDate: undefined })],
  });
  assert.deepEqual([date, status], [TEST_DATE, "pending"]);
});

test("a booked row without any date is left out and logged", async () => {
  const rows = await fetchRows({ booked: [createTransaction("-5", { bookingDate: undefined })] });
  assert.deepEqual([rows, logEntries[0].rowCount], [[], 1]);
});

test("a report that is only a download link fails the read", async () => {
  bank.interceptRequests(/transactions/, (request, response) =>
    response.json({ _links: { download: { href: "/v1/report" } } }),
  );
  await assert.rejects(fetchAccount({}), { message: /download link/ });
});
