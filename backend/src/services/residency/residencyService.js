import { listResidencyIssues } from "@bideworth/domain/home";
import {
  assertCountryCode,
  assertRecordablePeriod,
  getRequiredHistory,
  getUkTaxYear,
  isSchengenVisitor,
  listResidencyWarnings,
} from "@bideworth/domain/residency";
import { listDayRecords } from "../../repositories/residency/dayRepository.js";
import {
  deleteLimit,
  listLimits,
  upsertLimit,
} from "../../repositories/residency/limitRepository.js";
import {
  findResidencyProfile,
  listRequiredDayRecords,
  listUkTies,
  upsertSchengenPreference,
  upsertUkTies,
} from "../../repositories/residency/ruleInputRepository.js";
import { assertFeature } from "../plans/entitlementService.js";

async function getResidencySettings(database, userId) {
  const [profile, limits, ukTies] = await Promise.all([
    findResidencyProfile(database, userId),
    listLimits(database, userId),
    listUkTies(database, userId),
  ]);
  const { trackingStartDate, taxResidence } = profile;
  const isSchengenShown =
    profile.isSchengenShown ?? (taxResidence !== null && isSchengenVisitor(profile));
  return { limits, ukTies, trackingStartDate, taxResidence, isSchengenShown };
}

/** Returns every input of the residency rules. The phone evaluates them, so that it works offline. */
export async function getResidency({ database }, { userId }) {
  const [dayRecords, settings] = await Promise.all([
    listDayRecords(database, { userId }),
    getResidencySettings(database, userId),
  ]);
  return { dayRecords, ...settings };
}

/** Like getResidency, with only the records that decide today's statuses. */
async function getCurrentResidency({ database }, { userId, today }) {
  const [dayRecords, settings] = await Promise.all([
    listRequiredDayRecords(database, { userId, ...getRequiredHistory(today) }),
    getResidencySettings(database, userId),
  ]);
  return { dayRecords, ...settings, today };
}

export async function getResidencyIssues(dependencies, { userId, today }) {
  return listResidencyIssues(await getCurrentResidency(dependencies, { userId, today }));
}

/** Returns `[{ dedupeKey }]` for the countries and Schengen, with one key per status and period. */
export async function getResidencyWarnings(dependencies, { userId, today }) {
  return listResidencyWarnings(await getCurrentResidency(dependencies, { userId, today }));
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
