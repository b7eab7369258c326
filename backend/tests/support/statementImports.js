import { uploadStatement } from "./statementFiles.js";

export const NEW_ACCOUNT = { name: "Everyday", type: "current" };

/** Returns a new member with shortcuts for the statement import API. Takes createMember's options. */
export async function createImporter(server, options) {
  const member = await server.createMember(options);
  const { client, userId } = member;
  return {
    ...member,
    async previewFile(text, choices) {
      return (
        await uploadStatement(client, "/statement-imports/preview", text, choices).expect(200)
      ).body;
    },
    /** Imports into accountId, or into a new account. Returns the import's id and first account. */
    async importFile(text, { accountId, answers } = {}) {
      const choices = { defaultTarget: accountId ? { accountId } : NEW_ACCOUNT, answers };
      const { body } = await uploadStatement(client, "/statement-imports", text, choices).expect(
        201,
      );
      return { importId: body.id, ...body.accounts[0] };
    },
    undoImport: ({ importId }) => client.delete(`/statement-imports/${importId}`),
    async addAccount(fields) {
      const account = { ...NEW_ACCOUNT, currency: "EUR", balance: "50.00", ...fields };
      return (await client.post("/accounts").send(account).expect(201)).body.id;
    },
    async listBalances() {
      return (await client.get("/accounts")).body.accounts.map(({ balance }) => balance);
    },
    /** Returns `[date, balance]` for each daily balance, oldest first. */
    async listDailyBalances() {
      const { rows } = await server.database.query(
        `SELECT date, daily_balances.balance FROM daily_balances
         JOIN accounts ON accounts.id = account_id WHERE user_id = $1 ORDER BY date`,
        [userId],
      );
      return rows.map(({ date, balance }) => [date, balance]);
    },
    async listTransactions() {
      const { rows } = await server.database.query(
        `SELECT date, status, flag_reason FROM transactions JOIN accounts ON accounts.id = account_id
         WHERE user_id = $1 ORDER BY date`,
        [userId],
      );
      return rows;
    },
  };
}

/** Returns a CSV statement in euros. Each row is "date,description,amount,balance". */
export function createEuroCsv(...rows) {
  return ["Date,Description,Amount (EUR),Balance", ...rows].join("\n");
}

export const EARLY_JUNE_CSV = createEuroCsv(
  "2026-06-01,Bakery,-1.00,99.00",
  "2026-06-08,Cinema,-9.00,90.00",
);
export const MID_JUNE_CSV = createEuroCsv(
  "2026-06-08,Cinema,-9.00,90.00",
  "2026-06-15,Ferry,-20.00,70.00",
);
