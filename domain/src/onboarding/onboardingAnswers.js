import { z } from "zod";
import { isCalendarDate } from "../calendar/index.js";
import { countryCodeSchema } from "../countries/index.js";
import { createTextSchema } from "../text/index.js";

/** The topics that the app offers. The API stores any text. */
export const HELP_TOPICS = ["residency", "net_worth", "tax", "moving", "property", "advisor"];
export const MOVING_OPTIONS = ["yes", "no", "unsure"];

export const onboardingAnswersSchema = z
  .object({
    citizenships: z.array(countryCodeSchema).min(1).max(20),
    taxResidence: countryCodeSchema,
    helpTopics: z.array(createTextSchema(100)).max(20),
    moving: z.enum(MOVING_OPTIONS),
    moveCountry: countryCodeSchema.nullable().default(null),
    moveDate: z.string().refine(isCalendarDate, "Expected YYYY-MM-DD").nullable().default(null),
  })
  .transform((answers) =>
    answers.moving === "no" ? { ...answers, moveCountry: null, moveDate: null } : answers,
  );
