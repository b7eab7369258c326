import { deleteChallengesForEmail } from "../../repositories/auth/emailChallengeRepository.js";
import { findUser } from "../../repositories/auth/userRepository.js";
import { deleteUser, listBankConsents } from "../../repositories/settings/userDataRepository.js";
import { listGivenShares } from "../../repositories/sharing/shareRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { decryptJson } from "../../utils/encryption.js";
import { runUserTransaction } from "../auth/authTransaction.js";
import { assertPassword } from "../auth/passwordService.js";
import { enqueueSecurityNotice } from "../auth/securityNoticeService.js";
import { revokeUserSessions } from "../auth/sessionService.js";
import { endShare } from "../sharing/shareService.js";

export const REVOKE_CONSENT_JOB = "revoke_deleted_user_consent";

// The consent has already ended, or its bank is no longer configured.
const FINAL_ERROR_CODES = ["consent_expired", "consent_rejected", "not_found"];

/**
 * Deletes the user and all their data. Stored files and bank consents are outside the database, so
 * jobs that commit with the deletion remove them. A trigger on `files` enqueues the former.
 */
export async function eraseUser(dependencies, { userId, password }) {
  const { email } = await findUser(dependencies.database, userId);
  await assertPassword(dependencies, { userId, password });
  // Ending a share also clears the viewer's screen, which a cascade would not.
  for (const share of await listGivenShares(dependencies.database, userId)) {
    await endShare(dependencies, { userId, shareId: share.id });
  }

  await runUserTransaction(dependencies, userId, async (transaction) => {
    const { database } = transaction;
    for (const consent of await listBankConsents(database, userId)) {
      await enqueueJob(database, { name: REVOKE_CONSENT_JOB, payload: consent, maxAttempts: 12 });
    }
    await revokeUserSessions(transaction, { userId });
    await deleteChallengesForEmail(database, email);
    await deleteUser(database, userId);
    await enqueueSecurityNotice(transaction, { email, type: "account_deleted" });
  });
}

/** Throws while the bank is unreachable, so that the job is retried. */
export async function revokeDeletedUserConsent({ config, bankProvider }, consent) {
  const credentials = decryptJson(config.encryptionKey, Buffer.from(consent.credentials, "base64"));
  try {
    await bankProvider.revokeConsent({ institutionId: consent.institutionId, credentials });
  } catch (error) {
    if (!FINAL_ERROR_CODES.includes(error.code)) throw error;
  }
}
