import { deleteChallengesForEmail } from "../../repositories/auth/emailChallengeRepository.js";
import { findUser } from "../../repositories/auth/userRepository.js";
import { deleteUser, listBankConsents } from "../../repositories/settings/userDataRepository.js";
import { listGivenShares } from "../../repositories/sharing/shareRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { runUserTransaction } from "../auth/authTransaction.js";
import { assertPassword } from "../auth/passwordService.js";
import { enqueueSecurityNotice } from "../auth/securityNoticeService.js";
import { revokeUserSessions } from "../auth/sessionService.js";
import { revokeBankConsent } from "../money/bankConsentService.js";
import { endShare } from "../sharing/shareService.js";

export const REVOKE_CONSENT_JOB = "revoke_deleted_user_consent";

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
      await enqueueJob(database, { name: REVOKE_CONSENT_JOB, payload: consent });
    }
    await revokeUserSessions(transaction, { userId });
    await deleteChallengesForEmail(database, email);
    await deleteUser(database, userId);
    await enqueueSecurityNotice(transaction, { email, type: "account_deleted" });
  });
}

export async function revokeDeletedUserConsent(dependencies, consent) {
  const credentials = Buffer.from(consent.credentials, "base64");
  await revokeBankConsent(dependencies, { ...consent, credentials });
}
