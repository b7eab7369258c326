import { isIn, iso1A2Code } from "@rapideditor/country-coder";
import { findGridCell } from "./gridGeometry.js";
import { LAND_GRID_ROWS } from "./landGrid.generated.js";

const CRIMEA_WIKIDATA_ID = "Q7835";

/** country-coder also returns codes that ISO 3166-1 only reserves. */
const ISO_CODES_BY_RESERVED_CODE = {
  AC: "SH",
  CP: "FR",
  CQ: "GG",
  DG: "IO",
  EA: "ES",
  FX: "FR",
  IC: "ES",
  TA: "SH",
};

/** country-coder's borders are simplified at sea, where they enclose a third of the open ocean. */
function isNearLand(position) {
  const { rowIndex, columnIndex } = findGridCell(position);
  const crossedBoundaries = LAND_GRID_ROWS[rowIndex].filter((column) => column <= columnIndex);
  return crossedBoundaries.length % 2 === 1;
}

/** country-coder gives the north and the buffer zone no code, and the British bases GB. */
function isOnCyprus({ latitude, longitude }) {
  return latitude > 34.4 && latitude < 35.8 && longitude > 32.1 && longitude < 34.7;
}

/** Returns the ISO 3166-1 code at position, or null at sea and on unclaimed land. */
export function findCountryCode(position) {
  if (!isNearLand(position)) return null;
  if (isOnCyprus(position)) return "CY";
  // country-coder's polygons exclude their eastern edge.
  const point = [position.longitude === 180 ? -180 : position.longitude, position.latitude];
  const code = iso1A2Code(point, { level: "territory" });
  // country-coder follows control on the ground, and ISO 3166 lists Crimea under UA.
  if (code === "RU" && isIn(point, CRIMEA_WIKIDATA_ID)) return "UA";
  return ISO_CODES_BY_RESERVED_CODE[code] ?? code;
}
