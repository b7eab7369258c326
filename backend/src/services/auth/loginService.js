import { MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { hash, verify } from "@node-rs/argon2";
import { findCredentialsByEmail } from "../../repositories/auth/userRepository.js";
import { getNetworkKey } from "../../utils/networkKey.js";
import { runUserTransaction } from "./authTransaction.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimitService.js";
import { completeFirstStep } from "./signInStepService.js";

const windowMs = 15 * MINUTE_MS;
const LOGINS_PER_CLIENT = { name: "logins_per_client", maxAttempts: 10, windowMs };
const LOGINS_PER_NETWORK = { name: "logins_per_network", maxAttempts: 300, windowMs };
const LOGINS_PER_EMAIL = { name: "logins_per_email", maxAttempts: 50, windowMs };

async function isPasswordCorrect(credentials, password) {
  if (credentials) return verify(credentials.passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal an unknown address.
  await hash(password);
  return false;
}

function createCredentialsError() {
  return new AppError("invalid_credentials", "email and password match no user");
}

/** A client is one e-mail address on one network. */
function getClientKey({ email, ipAddress }) {
  return `${email} ${getNetworkKey(ipAddress)}`;
}

/** The client's limit comes first, so one client cannot use up the two limits that others share. */
async function consumeLoginLimits(dependencies, { email, ipAddress }) {
  await consumeRateLimit(dependencies, LOGINS_PER_CLIENT, getClientKey({ email, ipAddress }));
  await consumeRateLimit(dependencies, LOGINS_PER_NETWORK, getNetworkKey(ipAddress));
  await consumeRateLimit(dependencies, LOGINS_PER_EMAIL, email);
}

export async function resetLoginLimits(dependencies, { email, ipAddress }) {
  await resetRateLimit(dependencies, LOGINS_PER_CLIENT, getClientKey({ email, ipAddress }));
  await resetRateLimit(dependencies, LOGINS_PER_EMAIL, email);
}

/** Returns `{ token, user }`, or `{ twoStepToken }` when a second step is needed. */
export async function logIn(dependencies, { email, password, deviceName, ipAddress }) {
  await consumeLoginLimits(dependencies, { email, ipAddress });

  const credentials = await findCredentialsByEmail(dependencies.database, email);
  if (!(await isPasswordCorrect(credentials, password))) throw createCredentialsError();

  return runUserTransaction(dependencies, credentials.id, async (transaction) => {
    // The password may have been replaced while it was being verified.
    const currentCredentials = await findCredentialsByEmail(transaction.database, email);
    if (currentCredentials?.passwordHash !== credentials.passwordHash)
      throw createCredentialsError();
    await resetLoginLimits(transaction, { email, ipAddress });
    return completeFirstStep(transaction, { userId: credentials.id, deviceName });
  });
}
