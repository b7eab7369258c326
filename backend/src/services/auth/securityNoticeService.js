import { createSecurityNoticeEmail } from "../../emails/securityNoticeEmails.js";
import { sendEmail } from "../../emails/sendEmail.js";
import { findUser } from "../../repositories/auth/userRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";

export const SECURITY_NOTICE_JOB = "send_security_notice";

/**
 * Tells the user about a security event, at `email` or else their current address. A job sends it,
 * so a mail outage cannot block the change.
 */
export async function enqueueSecurityNotice({ database }, { userId, type, email }) {
  const recipient = email ?? (await findUser(database, userId)).email;
  await enqueueJob(database, {
    name: SECURITY_NOTICE_JOB,
    payload: { recipient, type },
    maxAttempts: 12,
  });
}

export async function sendSecurityNotice(dependencies, { recipient, type }) {
  await sendEmail(dependencies, recipient, createSecurityNoticeEmail(type, dependencies.config));
}
