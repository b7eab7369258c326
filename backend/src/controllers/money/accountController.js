import {
  accountChangesSchema,
  customRateSchema,
  manualAccountSchema,
} from "@bideworth/domain/money";
import { z } from "zod";
import {
  addManualAccount,
  changeAccount,
  listAccountsInView,
  removeManualAccount,
} from "../../services/money/accountService.js";
import { listConnections } from "../../services/money/connectionService.js";
import { saveCustomRate } from "../../services/money/exchangeRateService.js";

const accountParamsSchema = z.object({ accountId: z.uuid() });

export function addAccountRoutes(router, dependencies) {
  router.get("/accounts", async ({ userId }, response) => {
    response.json({
      accounts: await listAccountsInView(dependencies, { userId }),
      connections: await listConnections(dependencies, { userId }),
    });
  });

  router.post("/accounts", async ({ userId, today, body }, response) => {
    const account = manualAccountSchema.parse(body);
    response.status(201).json(await addManualAccount(dependencies, { userId, account, today }));
  });

  router.patch("/accounts/:accountId", async ({ userId, today, params, body }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    await changeAccount(dependencies, {
      userId,
      accountId,
      today,
      changes: accountChangesSchema.parse(body),
    });
    response.sendStatus(204);
  });

  router.delete("/accounts/:accountId", async ({ userId, params }, response) => {
    const { accountId } = accountParamsSchema.parse(params);
    await removeManualAccount(dependencies, { userId, accountId });
    response.sendStatus(204);
  });

  router.put("/custom-rates", async ({ userId, today, body }, response) => {
    await saveCustomRate(dependencies, { userId, today, customRate: customRateSchema.parse(body) });
    response.sendStatus(204);
  });
}
