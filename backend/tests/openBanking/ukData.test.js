import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createUkAccount,
  createUkBalance,
  createUkCard,
  createUkTransaction,
} from "./support/fixtures.js";
import { setUpBank } from "./support/setUpBank.js";

const { bank, linkConsent } = await setUpBank();

function createCreditLine(type, amount, isIncluded) {
  return { Type: type, Included: isIncluded, Amount: { Amount: amount, Currency: "GBP" } };
}

async function fetchAccounts(...accounts) {
  bank.ukAccounts = accounts;
  return (await linkConsent("uk-tls")).fetchAccounts();
}

async function fetchBalances(account) {
  return (await fetchAccounts(account)).map(({ currency, balance }) => `${currency} ${balance}`);
}

async function fetchRows(...transactions) {
  return (await fetchAccounts(createUkAccount({ transactions })))[0].transactions;
}

test("the booked balance is preferred to the available one", async () => {
  const balances = [createUkBalance("ITAV", "450.00"), createUkBalance("CLBD", "-50.00")];
  assert.deepEqual(await fetchBalances(createUkAccount({ balances })), ["GBP -50.00"]);
});

test("an included overdraft is subtracted", async () => {
  const CreditLine = [createCreditLine("Pre-Agreed", "1000.00", true)];
  const balances = [createUkBalance("ITAV", "1230.00", { CreditLine })];
  assert.deepEqual(await fetchBalances(createUkAccount({ balances })), ["GBP 230.00"]);
});

test("an overdraft that is not included changes nothing", async () => {
  const CreditLine = [createCreditLine("Pre-Agreed", "1000.00", false)];
  const balances = [createUkBalance("ITAV", "230.00", { CreditLine })];
  assert.deepEqual(await fetchBalances(createUkAccount({ balances })), ["GBP 230.00"]);
});

test("3,300 available of a 4,000 limit is 700 owed", async () => {
  const CreditLine = [
    createCreditLine("Credit", "4000", true),
    createCreditLine("Available", "3300", true),
  ];
  const balances = [createUkBalance("ITAV", "3300.00", { CreditLine })];
  assert.deepEqual(await fetchBalances(createUkCard({ balances })), ["GBP -700.00"]);
});

test("a card's unused credit is not counted as money", async () => {
  const CreditLine = [createCreditLine("Available", "3300", false)];
  const balances = [
    createUkBalance("ITAV", "3300.00", { CreditLine }),
    createUkBalance("CLBD", "-700.00", { DateTime: "2026-09-20T00:00:00Z" }),
  ];
  assert.deepEqual(await fetchBalances(createUkCard({ balances })), ["GBP -700.00"]);
});

test("a card with only an unexplained available balance fails the read", async () => {
  const card = createUkCard({ balances: [createUkBalance("ITAV", "3300.00")] });
  await assert.rejects(fetchAccounts(card), {
    code: "bank_unavailable",
    message: /no usable balance/,
  });
});

test("a card's balance today is preferred to its last statement's", async () => {
  const balances = [
    createUkBalance("CLBD", "-200.00", { DateTime: "2026-09-20T00:00:00Z" }),
    createUkBalance("XPCD", "-700.00"),
  ];
  assert.deepEqual(await fetchBalances(createUkCard({ balances })), ["GBP -700.00"]);
});

test("a debit that also has a minus sign stays negative", async () => {
  const balance = createUkBalance("ITBD", "-254.00", {
    Amount: { Amount: "-254.00", Currency: "GBP" },
  });
  bank.interceptRequests(/balances/, (request, response) =>
    response.json({ Data: { Balance: [balance] } }),
  );
  assert.deepEqual(await fetchBalances(createUkAccount()), ["GBP -254.00"]);
});

test("balances in two currencies become two accounts", async () => {
  const balances = [
    createUkBalance("ITBD", "10"),
    createUkBalance("ITBD", "20", { currency: "USD" }),
  ];
  assert.deepEqual(await fetchBalances(createUkAccount({ balances })), ["GBP 10.00", "USD 20.00"]);
});

test("a wallet's holdings are read in their own currencies", async () => {
  const balances = [
    createUkBalance("CLAV", "100"),
    createUkBalance("CLAV", "320", { LocalAmount: { Amount: "400", Currency: "USD" } }),
  ];
  assert.deepEqual(await fetchBalances(createUkAccount({ balances })), [
    "GBP 100.00",
    "USD 400.00",
  ]);
});

test("a balance's local-currency equivalent is not counted again", async () => {
  const balances = [
    createUkBalance("ITBD", "400", { currency: "USD" }),
    createUkBalance("ITBD", "320", { Amount: { Amount: "320", Currency: "GBP", SubType: "LCUR" } }),
  ];
  assert.deepEqual(await fetchBalances(createUkAccount({ balances })), ["USD 400.00"]);
});

test("accounts that share a number are told apart by roll number, on every page", async () => {
  const [identifier] = createUkAccount().Account;
  const accounts = await fetchAccounts(
    ...["R1", "R2", "R3"].map((rollNumber) =>
      createUkAccount({
        AccountId: `id-${rollNumber}`,
        Account: [{ ...identifier, SecondaryIdentification: rollNumber }],
      }),
    ),
  );
  assert.deepEqual(
    accounts.map(({ accountNumber }) => accountNumber),
    ["60161331926819/R1", "60161331926819/R2", "60161331926819/R3"],
  );
});

test("an account that was switched to another bank is left out", async () => {
  assert.deepEqual(
    await fetchAccounts(createUkAccount({ SwitchStatus: "UK.CASS.SwitchCompleted" })),
    [],
  );
});

test("only booked and pending rows are read", async () => {
  const statuses = ["BOOK", "PDNG", "RJCT", "FUTR", "INFO"];
  const rows = await fetchRows(...statuses.map((Status) => createUkTransaction("-5", { Status })));
  assert.deepEqual(
    rows.map(({ status }) => status),
    ["booked", "pending"],
  );
});

for (const [BookingDateTime, expectedDate] of [
  ["2026-06-30T23:00:00Z", "2026-07-01"],
  ["2026-01-31T23:00:00Z", "2026-01-31"],
  ["2026-07-01T00:00:00+01:00", "2026-07-01"],
]) {
  test(`a row booked at ${BookingDateTime} is dated ${expectedDate}`, async () => {
    assert.equal(
      (await fetchRows(createUkTransaction("-5", { BookingDateTime })))[0].date,
      expectedDate,
    );
  });
}

test("a row without an id that repeats to the second on the next page is read once", async () => {
  bank.pageSize = 1;
  const row = createUkTransaction("-3.80", { BookingDateTime: "2026-10-01T08:14:27Z" });
  assert.equal((await fetchRows(row, row)).length, 1);
});

test("a row's merchant and description are read", async () => {
  const fields = {
    TransactionInformation: "CRNR CAFE 0231",
    MerchantDetails: { MerchantName: "Corner Café" },
  };
  const [{ merchant, description }] = await fetchRows(createUkTransaction("-3.80", fields));
  assert.deepEqual([merchant, description], ["Corner Café", "CRNR CAFE 0231"]);
});
