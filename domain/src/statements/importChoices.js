import { z } from "zod";
import { amountSchema, currencySchema, manualAccountSchema } from "../money/index.js";

const columnIndexSchema = z.int().nonnegative();

// Each key is the `type` of the question that it answers, and an option of parseStatement.
const answersSchema = z
  .object({
    dateOrder: z.enum(["day_first", "month_first", "year_first"]),
    decimalSeparator: z.enum([".", ","]),
    purchaseSign: z.enum(["negative", "positive"]),
    creditSign: z.enum(["negative", "positive"]),
    balanceSign: z.enum(["owed", "credit"]),
    feeMode: z.enum(["separate", "included"]),
    dateColumn: columnIndexSchema,
    amountColumn: columnIndexSchema,
  })
  .partial();

// A target is the account that receives rows: an existing one, or the fields of a new one.
const targetSchema = z.union([
  z.object({ accountId: z.uuid() }),
  z.object({
    name: manualAccountSchema.shape.name,
    type: manualAccountSchema.shape.type,
    currency: currencySchema.optional(),
    balance: amountSchema.optional(),
  }),
]);

/**
 * Everything that the user has decided about one file. `targets` is keyed by the index of the
 * account in the file. `defaultTarget` was chosen before the file's accounts were known.
 */
export const importChoicesSchema = z.object({
  answers: answersSchema.default({}),
  targets: z.record(z.string(), targetSchema).default({}),
  defaultTarget: targetSchema.optional(),
  usesSavedAnswers: z.boolean().default(true),
});

/** Returns a copy of choices in which value answers question. */
export function answerQuestion(choices, { type, accountIndex }, value) {
  const setTarget = (target) => ({
    ...choices,
    targets: { ...choices.targets, [accountIndex]: target },
  });

  if (type === "account") {
    return accountIndex === undefined ? { ...choices, defaultTarget: value } : setTarget(value);
  }
  if (type === "currency" || type === "balance") {
    const target = choices.targets?.[accountIndex] ?? choices.defaultTarget;
    return setTarget({ ...target, [type]: value });
  }
  return { ...choices, answers: { ...choices.answers, [type]: value } };
}
