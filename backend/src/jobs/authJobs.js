import { deleteExpiredChallenges } from "../services/auth/emailChallengeService.js";
import { deleteExpiredRateLimits } from "../services/auth/rateLimitService.js";

export const AUTH_JOBS = [
  { name: "delete_expired_challenges", schedule: "10 * * * *", run: deleteExpiredChallenges },
  { name: "delete_expired_rate_limits", schedule: "10 * * * *", run: deleteExpiredRateLimits },
];
