import { z } from "zod";
import { countryCodeSchema } from "../countries/index.js";
import { createTextSchema } from "../text/index.js";
import { amountSchema, MAX_ACCOUNT_NAME_LENGTH } from "./accounts.js";
import { currencySchema } from "./currencies.js";

export const PROPERTY_TYPES = ["home", "rental", "land", "other"];

const nameSchema = createTextSchema(MAX_ACCOUNT_NAME_LENGTH);
const sharePctSchema = z.int().min(1).max(100);
const positiveAmountSchema = amountSchema.refine(
  (amount) => Number(amount) > 0,
  "Expected an amount above 0",
);

/** The mortgage is in the property's currency. */
export const propertySchema = z.object({
  name: nameSchema,
  propertyType: z.enum(PROPERTY_TYPES),
  country: countryCodeSchema,
  currency: currencySchema,
  value: positiveAmountSchema,
  sharePct: sharePctSchema,
  mortgage: z
    .object({ name: nameSchema, amountOwed: positiveAmountSchema, sharePct: sharePctSchema })
    .nullish(),
});

/** Returns the whole percentage from 1 to 100 that text holds, such as "50" or "50 %", or null. */
export function parseSharePct(text) {
  const digits = /^\s*(\d{1,3})(?:[.,]0*)?\s*%?\s*$/.exec(text.normalize("NFKC"))?.[1];
  return sharePctSchema.safeParse(Number(digits)).data ?? null;
}
