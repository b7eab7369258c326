import { isNearLimit } from "../limits.js";

/**
 * Returns what every evaluator returns. firstDate starts the current window, which dayCount, isNear
 * and isOver describe. maxDays is the last count that does not meet the test. firstMetDate can come
 * from an earlier window. isReachable is false when prior years rule the test out.
 */
export function createTestResult({ firstDate, dayCount, maxDays, firstMetDate }) {
  return {
    firstDate,
    dayCount,
    maxDays,
    firstMetDate,
    remainingDayCount: Math.max(0, maxDays - dayCount),
    isNear: isNearLimit(dayCount, maxDays),
    isOver: dayCount > maxDays,
    isReachable: true,
  };
}
