import { AppError } from "@bideworth/domain/errors";
import { createNoAccountEmail, createResetCodeEmail } from "../../emails/authEmails.js";
import { findCredentialsByEmail } from "../../repositories/auth/userRepository.js";
import { runUserTransaction } from "./authTransaction.js";
import { confirmChallenge, resendCode, startChallenge } from "./emailChallengeService.js";
import { resetLoginLimits } from "./loginService.js";
import { completeFirstStep } from "./signInStepService.js";

const RESET_CHALLENGE = {
  purpose: "password_reset",
  needsRegisteredEmail: true,
  createCodeEmail: createResetCodeEmail,
  createIneligibleEmail: createNoAccountEmail,
};

export async function startPasswordReset(dependencies, { email, newPassword, ipAddress }) {
  const challengeFields = { email, password: newPassword, ipAddress };
  return { resetToken: await startChallenge(dependencies, RESET_CHALLENGE, challengeFields) };
}

export async function resendResetCode(dependencies, { resetToken, ipAddress }) {
  await resendCode(dependencies, RESET_CHALLENGE, { token: resetToken, ipAddress });
}

/** Returns `{ token, user }`, or `{ twoStepToken }` when a second step is needed. */
export async function confirmPasswordReset(
  dependencies,
  { resetToken: token, code, deviceName, ipAddress },
) {
  const challenge = await confirmChallenge(dependencies, RESET_CHALLENGE, { token, code });
  const user = await findCredentialsByEmail(dependencies.database, challenge.email);
  if (!user) throw new AppError("challenge_expired", "email no longer belongs to a user");

  await resetLoginLimits(dependencies, { email: challenge.email, ipAddress });
  return runUserTransaction(dependencies, user.id, (transaction) =>
    completeFirstStep(transaction, {
      userId: user.id,
      newPasswordHash: challenge.passwordHash,
      deviceName,
    }),
  );
}
