import { findCountryCode } from "./countryLookup.js";
import { findLocalDate, isValidPosition } from "./localDate.js";

// 360 km/h is above the fastest train that crosses a border, and 6,000 m above the highest road.
const MAX_GROUND_SPEED_METERS_PER_SECOND = 100;
const MAX_GROUND_ALTITUDE_METERS = 6000;
const MAX_TIMESTAMP_MS = Date.UTC(2999, 0, 1);

/** Cameras without a fix or a clock write zeros. */
function hasUsableMetadata({ latitude, longitude, timestampMs }) {
  const hasPosition =
    isValidPosition({ latitude, longitude }) && (latitude !== 0 || longitude !== 0);
  return hasPosition && timestampMs > 0 && timestampMs < MAX_TIMESTAMP_MS;
}

/**
 * Returns `{ countryCode, date }`, where date is the local date at that position, or null at sea
 * and for missing or impossible values.
 */
export function resolveLocationDay({ latitude, longitude, timestampMs }) {
  if (!hasUsableMetadata({ latitude, longitude, timestampMs })) return null;
  const countryCode = findCountryCode({ latitude, longitude });
  if (!countryCode) return null;
  return { countryCode, date: findLocalDate({ latitude, longitude, countryCode, timestampMs }) };
}

function isAirborne({ speedMetersPerSecond, altitudeMeters }) {
  return (
    speedMetersPerSecond > MAX_GROUND_SPEED_METERS_PER_SECOND ||
    altitudeMeters > MAX_GROUND_ALTITUDE_METERS
  );
}

/**
 * Reduces a fix to the observation `{ countryCode, date, timestampMs }`, or to null at sea or in
 * flight. fix: `{ latitude, longitude, timestampMs, speedMetersPerSecond?, altitudeMeters? }`.
 */
export function resolveObservation(fix) {
  const locationDay = isAirborne(fix) ? null : resolveLocationDay(fix);
  return locationDay && { ...locationDay, timestampMs: fix.timestampMs };
}
