import { listResidencyIssues } from "@bideworth/domain/home";
import { assertCountryCode } from "@bideworth/domain/residency";
import { findUser } from "../../repositories/auth/userRepository.js";
import { listDayRecords } from "../../repositories/residency/dayRepository.js";
import {
  deleteLimit,
  listLimits,
  upsertLimit,
} from "../../repositories/residency/limitRepository.js";

/** Returns every input of the residency rules. The phone evaluates them, so that it works offline. */
export async function getResidency({ database }, { userId }) {
  const [{ trackingStartDate }, dayRecords, limits] = await Promise.all([
    findUser(database, userId),
    listDayRecords(database, { userId }),
    listLimits(database, userId),
  ]);
  return { dayRecords, limits, trackingStartDate };
}

export async function getResidencyIssues(dependencies, { userId, today }) {
  return listResidencyIssues({ ...(await getResidency(dependencies, { userId })), today });
}

/** Returns `[{ dedupeKey }]`, with one key per subject, status and period. */
export async function getResidencyWarnings(dependencies, { userId, today }) {
  const issues = await getResidencyIssues(dependencies, { userId, today });
  return issues
    .filter((issue) => issue.summary)
    .map(({ summary }) => ({
      dedupeKey: `${summary.countryCode}:${summary.status}:${summary.firstDate}`,
    }));
}

export async function saveLimit({ database }, { userId, countryCode, limit }) {
  assertCountryCode(countryCode);
  await upsertLimit(database, { ...limit, userId, countryCode });
}

export async function resetLimit({ database }, { userId, countryCode }) {
  assertCountryCode(countryCode);
  await deleteLimit(database, { userId, countryCode });
}
