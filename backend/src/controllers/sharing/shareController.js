import { sharedAccountsSchema, shareInviteSchema } from "@bideworth/domain/sharing";
import { z } from "zod";
import {
  acceptShare,
  changeSharedAccounts,
  endShare,
  invitePartner,
  listShares,
} from "../../services/sharing/shareService.js";
import { idSchema } from "../money/scopeSchema.js";

const shareParamsSchema = z.object({ shareId: idSchema });

export function addShareRoutes(router, dependencies) {
  router.get("/partner-shares", async ({ userId }, response) => {
    response.json(await listShares(dependencies, { userId }));
  });

  router.post("/partner-shares", async ({ userId, body }, response) => {
    const invite = shareInviteSchema.parse(body);
    response.status(201).json(await invitePartner(dependencies, { ...invite, userId }));
  });

  router.post("/partner-shares/:shareId/accept", async ({ userId, params }, response) => {
    const { shareId } = shareParamsSchema.parse(params);
    await acceptShare(dependencies, { userId, shareId });
    response.sendStatus(204);
  });

  router.put("/partner-shares/:shareId/accounts", async ({ userId, params, body }, response) => {
    const { shareId } = shareParamsSchema.parse(params);
    const { accountIds } = sharedAccountsSchema.parse(body);
    await changeSharedAccounts(dependencies, { userId, shareId, accountIds });
    response.sendStatus(204);
  });

  router.delete("/partner-shares/:shareId", async ({ userId, params }, response) => {
    const { shareId } = shareParamsSchema.parse(params);
    await endShare(dependencies, { userId, shareId });
    response.sendStatus(204);
  });
}
