import { accountChangesSchema, manualAccountSchema, propertySchema } from "@bideworth/domain/money";
import { z } from "zod";
import { getAccountOverview } from "../../services/money/accountOverviewService.js";
import {
  addManualAccount,
  changeAccount,
  removeManualAccount,
} from "../../services/money/accountService.js";
import {
  markAccountsDistinct,
  mergeAccounts,
  undoMerge,
} from "../../services/money/mergeService.js";
import { saveProperty } from "../../services/money/propertyService.js";
import { idSchema, scopeSchema } from "./scopeSchema.js";

const accountParamsSchema = z.object({ accountId: idSchema });
const pairBodySchema = z.object({ keptAccountId: idSchema });
const mergeBodySchema = pairBodySchema.extend({ allowsWiderSharing: z.boolean().default(false) });

export function addAccountRoutes(router, dependencies) {
  router.get("/accounts", async ({ userId, query }, response) => {
    response.json(await getAccountOverview(dependencies, { ...scopeSchema.parse(query), userId }));
  });

  router.post("/accounts", async ({ userId, today, body }, response) => {
    const account = manualAccountSchema.parse(body);
    response.status(201).json(await addManualAccount(dependencies, { userId, account, today }));
  });

  router.patch("/accounts/:accountId", async ({ userId, today, params, body }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    const changes = accountChangesSchema.parse(body);
    await changeAccount(dependencies, { userId, accountId, changes, today });
    response.sendStatus(204);
  });

  router.delete("/accounts/:accountId", async ({ userId, params }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    await removeManualAccount(dependencies, { userId, accountId });
    response.sendStatus(204);
  });
}

export function addMergeRoutes(router, dependencies) {
  router.post("/accounts/:accountId/merge", async ({ userId, params, body }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    await mergeAccounts(dependencies, { ...mergeBodySchema.parse(body), userId, accountId });
    response.sendStatus(204);
  });

  router.delete("/accounts/:accountId/merge", async ({ userId, params }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    await undoMerge(dependencies, { userId, accountId });
    response.sendStatus(204);
  });

  router.post("/accounts/:accountId/distinct", async ({ userId, params, body }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    await markAccountsDistinct(dependencies, { ...pairBodySchema.parse(body), userId, accountId });
    response.sendStatus(204);
  });
}

export function addPropertyRoutes(router, dependencies) {
  router.post("/properties", async ({ userId, today, body }, response) => {
    const property = propertySchema.parse(body);
    response.status(201).json(await saveProperty(dependencies, { userId, property, today }));
  });

  router.put("/properties/:accountId", async ({ userId, today, params, body }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    const property = propertySchema.parse(body);
    await saveProperty(dependencies, { userId, accountId, property, today });
    response.sendStatus(204);
  });
}
