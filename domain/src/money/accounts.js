import { z } from "zod";
import { createTextSchema } from "../text/index.js";
import { currencySchema } from "./currencies.js";

export const ACCOUNT_OWNERS = ["me", "partner", "business"];
export const MANUAL_ACCOUNT_TYPES = ["current", "savings", "investment", "card", "loan"];
export const MAX_ACCOUNT_NAME_LENGTH = 80;

export const amountSchema = z
  .string()
  .regex(/^-?\d{1,13}(\.\d{1,4})?$/, "Expected a decimal string");

const editableFields = {
  name: createTextSchema(MAX_ACCOUNT_NAME_LENGTH),
  balance: amountSchema,
  owner: z.enum(ACCOUNT_OWNERS),
};

export const manualAccountSchema = z.object({
  ...editableFields,
  owner: editableFields.owner.default("me"),
  type: z.enum(MANUAL_ACCOUNT_TYPES),
  currency: currencySchema,
});

export const accountChangesSchema = z.object({ ...editableFields, hidden: z.boolean() }).partial();

export function isDebtType(accountType) {
  return accountType === "card" || accountType === "loan";
}

/** Returns true when the account appears in lists and totals. */
export function isAccountInView(account) {
  return !account.mergedIntoId && !account.hidden;
}

/** Returns true for the member's own bank account that no connection updates any more. */
export function isDisconnectedAccount({ institutionId, connectionId }) {
  return Boolean(institutionId) && !connectionId;
}
