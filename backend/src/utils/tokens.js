import { createHash, randomBytes } from "node:crypto";

export function createToken() {
  return randomBytes(32).toString("base64url");
}

/** Tokens are stored only as hashes, so a copy of the database grants no access. */
export function hashToken(token) {
  return createHash("sha256").update(token).digest();
}

/** Returns the token of an `Authorization: Bearer` header, or "" when there is none. */
export function readBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.get("Authorization"))?.[1] ?? "";
}
