import { listResidencyIssues } from "@bideworth/domain/home";
import {
  assertCountryCode,
  assertRecordablePeriod,
  getRequiredHistory,
  getUkTaxYear,
  isSchengenVisitor,
  listResidencyWarnings,
} from "@bideworth/domain/residency";
import { LRUCache } from "lru-cache";
import { listDayRecords } from "../../repositories/residency/dayRepository.js";
import { deleteLimit, upsertLimit } from "../../repositories/residency/limitRepository.js";
import {
  findResidencySettings,
  listRequiredDayRecords,
  upsertSchengenPreference,
  upsertUkTies,
} from "../../repositories/residency/ruleInputRepository.js";
import { assertFeature } from "../plans/entitlementService.js";

const MAX_CACHED_RESULT_COUNT = 20000;

// A key holds every input or its version, so an entry is never stale, whichever process wrote the days.
const issuesCache = new LRUCache({ max: MAX_CACHED_RESULT_COUNT });

function createResidency(settings, dayRecords) {
  const { limits, ukTies, trackingStartDate, taxResidence } = settings;
  const isSchengenShown =
    settings.isSchengenShown ?? (taxResidence !== null && isSchengenVisitor(settings));
  return { dayRecords, limits, ukTies, trackingStartDate, taxResidence, isSchengenShown };
}

/** Returns every input of the residency rules. The phone evaluates them, so that it works offline. */
export async function getResidency({ database }, { userId }) {
  const [settings, dayRecords] = await Promise.all([
    findResidencySettings(database, userId),
    listDayRecords(database, { userId }),
  ]);
  return createResidency(settings, dayRecords);
}

/** Like getResidency, with only the records that decide today's statuses. */
async function getCurrentResidency(database, { userId, today, settings }) {
  const dayRecords = await listRequiredDayRecords(database, {
    userId,
    ...getRequiredHistory(today),
  });
  return { ...createResidency(settings, dayRecords), today };
}

/** `settings` is the findResidencySettings row, which Home reads with its other inputs. */
export async function getResidencyIssues({ database }, { userId, today, settings }) {
  const inputs = { userId, today, settings };
  const cacheKey = JSON.stringify(inputs);
  const issues =
    issuesCache.get(cacheKey) ?? listResidencyIssues(await getCurrentResidency(database, inputs));
  issuesCache.set(cacheKey, issues);
  return issues;
}

/** Returns `[{ dedupeKey }]` for the countries and Schengen, with one key per status and period. */
export async function getResidencyWarnings({ database }, { userId, today }) {
  const settings = await findResidencySettings(database, userId);
  return listResidencyWarnings(await getCurrentResidency(database, { userId, today, settings }));
}

export async function saveLimit(dependencies, { userId, countryCode, limit }) {
  assertCountryCode(countryCode);
  await assertFeature(dependencies, { userId, feature: "residency" });
  await upsertLimit(dependencies.database, { ...limit, userId, countryCode });
}

export async function resetLimit({ database }, { userId, countryCode }) {
  assertCountryCode(countryCode);
  await deleteLimit(database, { userId, countryCode });
}

export async function saveUkTies({ database }, { userId, startYear, answers, today }) {
  assertRecordablePeriod(getUkTaxYear(startYear), today);
  await upsertUkTies(database, { userId, startYear, answers });
}

export async function saveSchengenPreference({ database }, { userId, isShown }) {
  await upsertSchengenPreference(database, { userId, isShown });
}
