import { addMonths, getUtcDate } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { getAssistantQuota } from "@bideworth/domain/plans";
import {
  countQuestions,
  incrementQuestionCount,
} from "../../repositories/assistant/usageRepository.js";
import { getActivePlan } from "../plans/entitlementService.js";

function createQuotaError({ limit, monthStart, resetDate }) {
  return new AppError(
    "assistant_quota_exceeded",
    `questionCount since ${monthStart} has reached limit ${limit}`,
    { limit, resetDate },
  );
}

/** Returns the quota of the current UTC month. limit and remainingCount are null when unlimited. */
export async function getQuota(dependencies, { userId }) {
  const monthStart = `${getUtcDate(dependencies.clock.getNow()).slice(0, 7)}-01`;
  const [plan, questionCount] = await Promise.all([
    getActivePlan(dependencies, { userId }),
    countQuestions(dependencies.database, { userId, monthStart }),
  ]);
  const limit = getAssistantQuota(plan);
  return {
    limit,
    remainingCount: limit === null ? null : Math.max(0, limit - questionCount),
    monthStart,
    resetDate: addMonths(monthStart, 1),
  };
}

export function assertQuotaAvailable(quota) {
  if (quota.remainingCount === 0) throw createQuotaError(quota);
}

/** Counts one question. Call it in the transaction that stores the answer, so a failure is free. */
export async function consumeQuota(database, { userId, quota }) {
  const isCounted = await incrementQuestionCount(database, { ...quota, userId });
  if (!isCounted) throw createQuotaError(quota);
}
