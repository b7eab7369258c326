import { TEST_DATE, TEST_TIME } from "../../support/testTime.js";

export function createBerlinBalance(balanceType, amount, { currency = "EUR", ...fields } = {}) {
  return { balanceType, balanceAmount: { currency, amount }, ...fields };
}

export function createBerlinTransaction(amount, { currency = "EUR", ...fields } = {}) {
  return { bookingDate: TEST_DATE, transactionAmount: { currency, amount }, ...fields };
}

export function createBerlinAccount(fields) {
  return {
    resourceId: "account-1",
    iban: "DE89370400440532013000",
    name: "Everyday",
    currency: "EUR",
    cashAccountType: "CACC",
    balances: [createBerlinBalance("interimBooked", "3000.00")],
    transactions: {},
    ...fields,
  };
}

export function createBerlinCard(fields) {
  return {
    resourceId: "card-1",
    maskedPan: "411111******1111",
    name: "Card",
    currency: "EUR",
    creditLimit: { currency: "EUR", amount: "4000" },
    balances: [createBerlinBalance("interimBooked", "-1200.00")],
    transactions: {},
    ...fields,
  };
}

function createUkAmount(signedAmount, currency) {
  return {
    Amount: { Amount: signedAmount.replace("-", ""), Currency: currency },
    CreditDebitIndicator: signedAmount.startsWith("-") ? "Debit" : "Credit",
  };
}

export function createUkBalance(type, signedAmount, { currency = "GBP", ...fields } = {}) {
  return { Type: type, DateTime: TEST_TIME, ...createUkAmount(signedAmount, currency), ...fields };
}

export function createUkTransaction(signedAmount, { currency = "GBP", ...fields } = {}) {
  return {
    Status: "BOOK",
    BookingDateTime: `${TEST_DATE}T00:00:00Z`,
    ...createUkAmount(signedAmount, currency),
    ...fields,
  };
}

export function createUkAccount(fields) {
  return {
    AccountId: "account-1",
    AccountTypeCode: "CACC",
    Nickname: "Everyday",
    Account: [{ SchemeName: "UK.OBIE.SortCodeAccountNumber", Identification: "60161331926819" }],
    balances: [createUkBalance("ITBD", "3000.00")],
    transactions: [],
    ...fields,
  };
}

export function createUkCard(fields) {
  return createUkAccount({
    AccountId: "card-1",
    AccountTypeCode: "CARD",
    Nickname: "Card",
    Account: [{ SchemeName: "UK.OBIE.PAN", Identification: "************1111" }],
    balances: [createUkBalance("ITBD", "-1200.00")],
    ...fields,
  });
}

/**
 * Gives both standards' banks the same current account.
 * row: { amount, id?, date?, description?, isPending? }
 */
export function setCurrentAccount(bank, { balance = "3000.00", rows = [] } = {}) {
  const listBerlinRows = (isPending) =>
    rows
      .filter((row) => Boolean(row.isPending) === isPending)
      .map(({ id, date = TEST_DATE, amount, description }) =>
        createBerlinTransaction(amount, {
          transactionId: id,
          bookingDate: date,
          remittanceInformationUnstructured: description,
        }),
      );
  const ukRows = rows.map(({ id, date = TEST_DATE, amount, description, isPending }) =>
    createUkTransaction(amount, {
      TransactionId: id,
      BookingDateTime: `${date}T00:00:00Z`,
      TransactionInformation: description,
      Status: isPending ? "PDNG" : "BOOK",
    }),
  );
  bank.berlinAccounts = [
    createBerlinAccount({
      balances: [createBerlinBalance("interimBooked", balance)],
      transactions: { booked: listBerlinRows(false), pending: listBerlinRows(true) },
    }),
  ];
  bank.ukAccounts = [
    createUkAccount({ balances: [createUkBalance("ITBD", balance)], transactions: ukRows }),
  ];
}
