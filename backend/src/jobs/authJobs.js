import { deleteExpiredLockouts } from "../services/auth/codeLockoutService.js";
import { deleteExpiredChallenges } from "../services/auth/emailChallengeService.js";
import { deleteExpiredRateLimits } from "../services/auth/rateLimitService.js";
import { SECURITY_NOTICE_JOB, sendSecurityNotice } from "../services/auth/securityNoticeService.js";
import { deleteExpiredTwoStepChallenges } from "../services/auth/signInStepService.js";
import {
  REVOKE_CONSENT_JOB,
  revokeDeletedUserConsent,
} from "../services/settings/userDeletionService.js";

const HOURLY = "10 * * * *";

export const AUTH_JOBS = [
  { name: "delete_expired_challenges", schedule: HOURLY, run: deleteExpiredChallenges },
  { name: "delete_expired_sign_ins", schedule: HOURLY, run: deleteExpiredTwoStepChallenges },
  { name: "delete_expired_lockouts", schedule: HOURLY, run: deleteExpiredLockouts },
  { name: "delete_expired_rate_limits", schedule: HOURLY, run: deleteExpiredRateLimits },
  { name: SECURITY_NOTICE_JOB, run: sendSecurityNotice },
  { name: REVOKE_CONSENT_JOB, run: revokeDeletedUserConsent },
];
