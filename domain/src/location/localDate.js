import lookUpTimeZone from "@photostructure/tz-lookup";
import moment from "moment-timezone";
import { getUtcDate, MINUTE_MS } from "../calendar/index.js";

/** Offsets in degrees of [latitude, longitude], nearest first. */
const SEARCH_OFFSETS = [0.1, 0.25, 0.5].flatMap((distance) => [
  [0, distance],
  [0, -distance],
  [distance, 0],
  [-distance, 0],
]);

export function isValidPosition({ latitude, longitude }) {
  return (
    Number.isFinite(latitude) &&
    Number.isFinite(longitude) &&
    Math.abs(latitude) <= 90 &&
    Math.abs(longitude) <= 180
  );
}

/** tz-lookup is coarse, so near a border it can name the neighbour's zone. Prefers the country's own. */
function findTimeZone({ latitude, longitude, countryCode }) {
  const zoneName = lookUpTimeZone(latitude, longitude);
  const countryZoneNames = moment.tz.zonesForCountry(countryCode) ?? [zoneName];
  if (countryZoneNames.includes(zoneName)) return zoneName;
  if (countryZoneNames.length === 1) return countryZoneNames[0];

  const nearbyZoneNames = SEARCH_OFFSETS.map(([latitudeOffset, longitudeOffset]) => ({
    latitude: latitude + latitudeOffset,
    longitude: longitude + longitudeOffset,
  }))
    .filter(isValidPosition)
    .map((position) => lookUpTimeZone(position.latitude, position.longitude));
  return nearbyZoneNames.find((name) => countryZoneNames.includes(name)) ?? zoneName;
}

/** Returns the calendar date that clocks at a position in countryCode showed at timestampMs. */
export function findLocalDate({ latitude, longitude, countryCode, timestampMs }) {
  const zone = moment.tz.zone(findTimeZone({ latitude, longitude, countryCode }));
  // utcOffset is in minutes west of Greenwich.
  return getUtcDate(new Date(timestampMs - zone.utcOffset(timestampMs) * MINUTE_MS));
}
