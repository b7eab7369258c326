import { z } from "zod";
import { currencySchema } from "../money/index.js";
import { createTextSchema } from "../text/index.js";

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const profileChangesSchema = z
  .object({
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
    baseCurrency: currencySchema,
    tourSeen: z.boolean(),
  })
  .partial();
