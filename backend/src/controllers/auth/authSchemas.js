import { passwordSchema } from "@bideworth/domain/auth";
import { createTextSchema } from "@bideworth/domain/text";
import { z } from "zod";

export const tokenSchema = z.string().min(1).max(200);

/** deviceName only labels a session, so an unusable one is dropped instead of blocking the sign-in. */
export const signInBodySchema = z.object({
  deviceName: createTextSchema(100).catch(null).optional(),
});

export const passwordBodySchema = z.object({ password: passwordSchema });
