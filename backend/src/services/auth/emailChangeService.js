import { AppError } from "@bideworth/domain/errors";
import { createAddressInUseEmail, createEmailChangeCodeEmail } from "../../emails/authEmails.js";
import { deleteChallengesForEmail } from "../../repositories/auth/emailChallengeRepository.js";
import { findUser, updateEmail } from "../../repositories/auth/userRepository.js";
import { runUserTransaction } from "./authTransaction.js";
import { confirmChallenge, resendCode, startChallenge } from "./emailChallengeService.js";
import { assertPassword } from "./passwordService.js";
import { enqueueSecurityNotice } from "./securityNoticeService.js";

const EMAIL_CHANGE_CHALLENGE = {
  purpose: "email_change",
  needsRegisteredEmail: false,
  createCodeEmail: createEmailChangeCodeEmail,
  createIneligibleEmail: createAddressInUseEmail,
};

/** Sends a code to the new address. The current address stays in use until it is confirmed. */
export async function startEmailChange(dependencies, { userId, email, password, ipAddress }) {
  const user = await findUser(dependencies.database, userId);
  if (email === user.email)
    throw new AppError("email_unchanged", "email equals the current address");
  await assertPassword(dependencies, { userId, password });
  const challengeFields = { userId, email, ipAddress };
  return {
    changeToken: await startChallenge(dependencies, EMAIL_CHANGE_CHALLENGE, challengeFields),
  };
}

export async function resendEmailChangeCode(dependencies, { userId, changeToken, ipAddress }) {
  await resendCode(dependencies, EMAIL_CHANGE_CHALLENGE, { token: changeToken, userId, ipAddress });
}

export async function confirmEmailChange(dependencies, { userId, changeToken: token, code }) {
  const { email } = await confirmChallenge(dependencies, EMAIL_CHANGE_CHALLENGE, {
    token,
    userId,
    code,
  });
  await runUserTransaction(dependencies, userId, async (transaction) => {
    const { database } = transaction;
    const { email: previousEmail } = await findUser(database, userId);
    if (!(await updateEmail(database, { userId, email }))) {
      throw new AppError("challenge_expired", "Another user registered this email first");
    }
    await deleteChallengesForEmail(database, previousEmail);
    await enqueueSecurityNotice(transaction, { email: previousEmail, type: "email_changed" });
  });
}
