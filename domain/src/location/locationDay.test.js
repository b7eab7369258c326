import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isCalendarDate } from "../calendar/index.js";
import { isCountryCode } from "../countries/index.js";
import { resolveLocationDay } from "./locationDay.js";

const timestampMs = Date.parse("2025-07-01T12:00Z");

const COUNTRY_CASES = [
  ["Jersey", 49.1858, -2.11, "JE"],
  ["Gibraltar", 36.1408, -5.3536, "GI"],
  ["Hong Kong", 22.2793, 114.1628, "HK"],
  ["Puerto Rico", 18.4655, -66.1057, "PR"],
  ["Réunion", -20.8789, 55.4481, "RE"],
  ["Monaco", 43.7384, 7.4246, "MC"],
  ["Kosovo", 42.6629, 21.1655, "XK"],
  ["Tenerife", 28.4636, -16.2518, "ES"],
  ["Ceuta", 35.8894, -5.3213, "ES"],
  ["Sark", 49.4306, -2.3611, "GG"],
  ["Ascension", -7.9286, -14.4119, "SH"],
  ["Tristan da Cunha", -37.0675, -12.3111, "SH"],
  ["Diego Garcia", -7.3133, 72.4111, "IO"],
  ["Nicosia", 35.1753, 33.3642, "CY"],
  ["Kyrenia", 35.3403, 33.3192, "CY"],
  ["Akrotiri", 34.6006, 32.9561, "CY"],
  ["Simferopol", 44.9521, 34.1024, "UA"],
  ["Folegandros", 36.6279, 24.9202, "GR"],
  ["Pitcairn", -25.0667, -130.1, "PN"],
  ["Taveuni, on the antimeridian", -16.85, 180, "FJ"],
  ["the middle of the Atlantic", 35, -40, null],
  ["the Bay of Biscay", 45.5, -5, null],
  ["the middle of the North Sea", 56, 2, null],
  ["open sea in French Polynesia", -12.5, -145, null],
];

for (const [name, latitude, longitude, expectedCode] of COUNTRY_CASES) {
  test(`resolveLocationDay gives ${expectedCode} for ${name}`, () => {
    const locationDay = resolveLocationDay({ latitude, longitude, timestampMs });
    assert.equal(locationDay && locationDay.countryCode, expectedCode);
  });
}

const DATE_CASES = [
  ["Badajoz, beside the Portuguese border", 38.8794, -6.9707, "2025-01-01T23:30Z", "2025-01-02"],
  ["Elvas, beside the Spanish border", 38.8815, -7.1628, "2025-01-01T23:30Z", "2025-01-01"],
  ["Kiritimati, at UTC+14", 1.9833, -157.475, "2025-01-01T10:00Z", "2025-01-02"],
  ["Santiago, before its clock change", -33.4489, -70.6693, "2025-09-07T03:59Z", "2025-09-06"],
  ["Santiago, after its clock change", -33.4489, -70.6693, "2025-09-08T03:00Z", "2025-09-08"],
];

for (const [name, latitude, longitude, time, expectedDate] of DATE_CASES) {
  test(`resolveLocationDay gives the local date in ${name}`, () => {
    const { date } = resolveLocationDay({ latitude, longitude, timestampMs: Date.parse(time) });
    assert.equal(date, expectedDate);
  });
}

const UNUSABLE_CASES = [
  ["position 0, 0", { latitude: 0, longitude: 0 }],
  ["latitude 91", { latitude: 91 }],
  ["a null longitude", { longitude: null }],
  ["a NaN latitude", { latitude: NaN }],
  ["timestampMs 0", { timestampMs: 0 }],
  ["a missing timestampMs", { timestampMs: undefined }],
  ["a timestamp in microseconds", { timestampMs: timestampMs * 1000 }],
];

for (const [name, fields] of UNUSABLE_CASES) {
  test(`resolveLocationDay returns null for ${name}`, () => {
    assert.equal(resolveLocationDay({ latitude: 48, longitude: 2, timestampMs, ...fields }), null);
  });
}

test("any position resolves to null, or to a known country and a calendar date", () => {
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
  const property = fc.property(createDegrees(90), createDegrees(180), (latitude, longitude) => {
    const day = resolveLocationDay({ latitude, longitude, timestampMs });
    return day === null || (isCountryCode(day.countryCode) && isCalendarDate(day.date));
  });
  fc.assert(property, { seed: 3, numRuns: 20000 });
});
