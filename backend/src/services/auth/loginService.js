import { MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { hash, verify } from "@node-rs/argon2";
import { findCredentialsByEmail } from "../../repositories/auth/userRepository.js";
import { runUserTransaction } from "./authTransaction.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimitService.js";
import { completeFirstStep } from "./signInStepService.js";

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

function createCredentialsError() {
  return new AppError("invalid_credentials", "email and password match no user");
}

export async function resetLoginLimit(dependencies, email) {
  await resetRateLimit(dependencies, LOGINS_PER_EMAIL, email);
}

/** Returns `{ token, user }`, or `{ twoStepToken }` when a second step is needed. */
export async function logIn(dependencies, { email, password, deviceName, ipAddress }) {
  await consumeRateLimit(dependencies, LOGINS_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(dependencies, LOGINS_PER_EMAIL, email);

  const credentials = await findCredentialsByEmail(dependencies.database, email);
  if (!(await isPasswordCorrect(credentials, password))) throw createCredentialsError();

  return runUserTransaction(dependencies, credentials.id, async (transaction) => {
    // The password may have been replaced while it was being verified.
    const currentCredentials = await findCredentialsByEmail(transaction.database, email);
    if (currentCredentials?.passwordHash !== credentials.passwordHash)
      throw createCredentialsError();
    await resetLoginLimit(transaction, email);
    return completeFirstStep(transaction, { userId: credentials.id, deviceName });
  });
}
