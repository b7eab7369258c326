import { MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { hash, verify } from "@node-rs/argon2";
import { findCredentialsByEmail } from "../../repositories/auth/userRepository.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimitService.js";
import { createSession } from "./sessionService.js";

const LOGINS_PER_EMAIL = { name: "logins_per_email", maxAttempts: 10, windowMs: 15 * MINUTE_MS };
const LOGINS_PER_IP_ADDRESS = {
  name: "logins_per_ip_address",
  maxAttempts: 300,
  windowMs: 15 * MINUTE_MS,
};

async function isPasswordCorrect(credentials, password) {
  if (credentials) return verify(credentials.passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal an unknown address.
  await hash(password);
  return false;
}

export async function logIn(dependencies, { email, password, ipAddress }) {
  await consumeRateLimit(dependencies, LOGINS_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(dependencies, LOGINS_PER_EMAIL, email);

  const credentials = await findCredentialsByEmail(dependencies.database, email);
  if (!(await isPasswordCorrect(credentials, password))) {
    throw new AppError("invalid_credentials", "email and password match no user");
  }
  await resetRateLimit(dependencies, LOGINS_PER_EMAIL, email);
  return createSession(dependencies, { userId: credentials.id });
}
