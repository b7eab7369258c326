import { randomUUID } from "node:crypto";
import { linkFakeBank } from "@bideworth/dev-backend/seed/linkFakeBank.js";
import { uploadStatement } from "../../support/statementFiles.js";
import { EARLY_JUNE_CSV, NEW_ACCOUNT } from "../../support/statementImports.js";

const ACCOUNT = { name: "Savings", type: "savings", currency: "EUR", balance: "10", owner: "me" };
const PROPERTY = {
  name: "Flat",
  propertyType: "home",
  country: "ES",
  currency: "EUR",
  value: "300000",
  sharePct: 50,
  mortgage: { name: "Mortgage", amountOwed: "1000", sharePct: 50 },
};
const RATE = { currency: "VND", anchorCurrency: "EUR", unitsPerAnchor: "27000" };
const PAIR = { keptAccountId: ":keptAccountId" };
const SCOPE = { ownerId: ":ownerId", owner: "me" };
const SEARCH = {
  ...SCOPE,
  accountId: ":accountId",
  query: "fee",
  isFlaggedOnly: "false",
  cursor: `2027-01-01_${randomUUID()}`,
  pageSize: "10",
};
const CHOICES = { defaultTarget: NEW_ACCOUNT };
const STATEMENT = {
  file: EARLY_JUNE_CSV,
  body: { fileName: "June.csv", importId: ":newId", choices: CHOICES },
};

export async function createAccount({ owner }) {
  const { body } = await owner.client.post("/accounts").send(ACCOUNT).expect(201);
  return { accountId: body.id };
}

async function createProperty({ owner }) {
  const { body } = await owner.client.post("/properties").send(PROPERTY).expect(201);
  return { accountId: body.id };
}

async function startConsent({ owner }) {
  const { body } = await owner.client.post("/connections/start").send({ institutionId: "alpen" });
  return { connectionId: body.connectionId, callbackUrl: body.consentUrl };
}

async function linkBank({ server, owner: { userId, client } }, institutionId = "alpen") {
  const connectionId = await linkFakeBank(server.dependencies, { userId, institutionId });
  const { accounts } = (await client.get("/accounts")).body;
  return { connectionId, keptAccountId: accounts[0].id, accountId: accounts.at(-1).id };
}

const linkDuplicates = (context) => linkBank(context, "lumiere");

async function mergeDuplicates(context) {
  const pair = await linkDuplicates(context);
  await context.owner.client.post(`/accounts/${pair.accountId}/merge`).send(pair).expect(204);
  return pair;
}

async function flagCharge(context) {
  const { accountId } = await linkBank(context);
  const { rows } = await context.server.database.query(
    `UPDATE transactions SET flag_reason = 'new_merchant', review = 'pending', has_open_action = true
     WHERE account_id = $1 RETURNING id`,
    [accountId],
  );
  return { transactionId: rows[0].id };
}

async function importStatement({ owner }) {
  const { body } = await uploadStatement(
    owner.client,
    "/statement-imports",
    EARLY_JUNE_CSV,
    CHOICES,
  );
  return { importId: body.id };
}

// prettier-ignore
export const MONEY_ROWS = {
  "GET /home": { access: "sharedRead", fixture: createAccount, query: SCOPE },
  "GET /net-worth": { access: "sharedRead", query: { ...SCOPE, range: "quarter" } },
  "PUT /custom-rates": { access: "member", body: RATE },
  "GET /accounts": { access: "sharedRead", fixture: createAccount, query: SCOPE },
  "POST /accounts": { access: "member", plan: "starter", body: ACCOUNT },
  "PATCH /accounts/:accountId": { access: "sharedWrite", fixture: createAccount, body: { ...ACCOUNT, hidden: true } },
  "DELETE /accounts/:accountId": { access: "sharedWrite", fixture: createAccount },
  "POST /accounts/:accountId/merge": { access: "sharedWrite", fixture: linkDuplicates, body: PAIR },
  "DELETE /accounts/:accountId/merge": { access: "sharedWrite", fixture: mergeDuplicates },
  "POST /accounts/:accountId/distinct": { access: "sharedWrite", fixture: linkDuplicates, body: PAIR },
  "POST /properties": { access: "member", plan: "starter", body: PROPERTY },
  "PUT /properties/:accountId": { access: "sharedWrite", fixture: createProperty, body: { ...PROPERTY, value: "1" } },
  "GET /transactions": { access: "sharedRead", fixture: linkBank, query: SEARCH },
  "PUT /transactions/:transactionId/review": { access: "sharedWrite", fixture: flagCharge, body: { review: "known" } },
  "DELETE /transactions/:transactionId/action": { access: "sharedWrite", fixture: flagCharge },
  "GET /institutions": { access: "member" },
  "GET /connections/callback": { access: "public", query: { state: "state", code: "code" } },
  "POST /connections/start": { access: "owner", plan: "starter", fixture: linkBank, body: { connectionId: ":connectionId", institutionId: "alpen" } },
  "POST /connections/:connectionId/complete": { access: "owner", fixture: startConsent, body: { callbackUrl: ":callbackUrl" } },
  "GET /connections/:connectionId/status": { access: "owner", fixture: linkBank },
  "POST /connections/refresh": { access: "member", plan: "starter", fixture: linkBank },
  "DELETE /connections/:connectionId": { access: "owner", fixture: linkBank },
  "POST /statement-imports/preview": { access: "member", plan: "starter", ...STATEMENT },
  "POST /statement-imports": { access: "member", plan: "starter", ...STATEMENT },
  "GET /statement-imports": { access: "member", fixture: importStatement },
  "DELETE /statement-imports/:importId": { access: "owner", fixture: importStatement },
};
