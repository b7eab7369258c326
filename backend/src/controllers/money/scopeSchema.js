import { ACCOUNT_OWNERS } from "@bideworth/domain/money";
import { z } from "zod";

/** Ids are compared as text, so they are lower-cased as PostgreSQL returns them. */
export const idSchema = z.uuid().toLowerCase();

/** The query parameters of every money read: a partner's ownerId, and an owner tag. */
export const scopeSchema = z.object({ ownerId: idSchema, owner: z.enum(ACCOUNT_OWNERS) }).partial();
