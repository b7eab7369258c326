import { beforeEach, mock } from "node:test";
import { linkFakeBank } from "@bideworth/dev-backend/seed/linkFakeBank.js";
import { TEST_DATE } from "./testTime.js";

const ACCOUNT = {
  accountNumber: "GB29THAM60161331924821",
  name: "Everyday",
  type: "current",
  currency: "GBP",
};

export function createTransaction(fields) {
  return {
    date: TEST_DATE,
    amount: "-3.80",
    description: "Corner Café",
    status: "booked",
    ...fields,
  };
}

/**
 * Makes every fake bank return one account with `bank.balance` and `bank.transactions`, or throw
 * `bank.errors[institutionId]`. `bank.reads` holds the parameters of each read. With `bank.isListed`
 * false, they return no account. `bank.onRead(read)` runs during each read.
 */
export function setUpScriptedBank(server) {
  const bank = {
    /** Returns a new member, with the connectionId and accountId of a first sync of `transactions`. */
    async createLinkedMember(transactions = [], memberOptions = {}) {
      bank.transactions = transactions;
      const member = await server.createMember(memberOptions);
      const connectionId = await bank.linkBank(member);
      const { accounts } = (await member.client.get("/accounts")).body;
      return { ...member, connectionId, accountId: accounts[0].id };
    },
    linkBank: ({ userId }, institutionId = "thames") =>
      linkFakeBank(server.dependencies, { userId, institutionId }),
    async refreshBanks({ client }, transactions = bank.transactions) {
      bank.transactions = transactions;
      await client.post("/connections/refresh").expect(204);
    },
  };

  beforeEach(() => {
    Object.assign(bank, {
      balance: "100.00",
      transactions: [],
      isListed: true,
      errors: {},
      reads: [],
      onRead: null,
    });
  });
  mock.method(server.dependencies.bankProvider, "fetchAccounts", async (read) => {
    bank.reads.push(read);
    await bank.onRead?.(read);
    if (bank.errors[read.institutionId]) throw bank.errors[read.institutionId];
    if (!bank.isListed) return [];
    return [{ ...ACCOUNT, balance: bank.balance, transactions: bank.transactions }];
  });
  return bank;
}

export async function fetchTransactions({ client }, query = {}) {
  const { body } = await client
    .get("/transactions")
    .query({ pageSize: 500, ...query })
    .expect(200);
  return body.transactions;
}

export async function fetchBody({ client }, path, query = {}) {
  return (await client.get(path).query(query).expect(200)).body;
}
