import { isCalendarDate } from "@bideworth/domain/calendar";
import { z } from "zod";
import {
  finishTransactionAction,
  reviewTransaction,
  searchTransactions,
} from "../../services/money/transactionService.js";
import { idSchema, scopeSchema } from "./scopeSchema.js";

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 500;
const MAX_QUERY_LENGTH = 100;

const cursorSchema = z
  .string()
  .transform((text) => text.split("_"))
  .pipe(z.tuple([z.string().refine(isCalendarDate, "Expected a YYYY-MM-DD date"), idSchema]))
  .transform(([date, id]) => ({ date, id }));

const searchQuerySchema = scopeSchema.extend({
  accountId: idSchema.optional(),
  query: z
    .string()
    .max(MAX_QUERY_LENGTH)
    .transform((text) => text.replaceAll("\0", ""))
    .optional(),
  isFlaggedOnly: z.stringbool().optional(),
  cursor: cursorSchema.optional(),
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
const transactionParamsSchema = z.object({ transactionId: idSchema });
const reviewBodySchema = z.object({ review: z.enum(["known", "not_me"]) });

export function addTransactionRoutes(router, dependencies) {
  router.get("/transactions", async ({ userId, query }, response) => {
    response.json(
      await searchTransactions(dependencies, { ...searchQuerySchema.parse(query), userId }),
    );
  });

  router.put("/transactions/:transactionId/review", async ({ userId, params, body }, response) => {
    const { transactionId } = transactionParamsSchema.parse(params);
    const { review } = reviewBodySchema.parse(body);
    await reviewTransaction(dependencies, { userId, transactionId, review });
    response.sendStatus(204);
  });

  router.delete("/transactions/:transactionId/action", async ({ userId, params }, response) => {
    const { transactionId } = transactionParamsSchema.parse(params);
    await finishTransactionAction(dependencies, { userId, transactionId });
    response.sendStatus(204);
  });
}
