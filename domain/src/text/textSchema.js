import { z } from "zod";

/** Returns a schema for trimmed, non-empty text. NUL is rejected because PostgreSQL cannot store it. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "Text must not contain NUL");
}
