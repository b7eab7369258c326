/** Evaluates the border and time-zone data on first use, so that app start-up does not. */
export function loadLocationModule() {
  return require("@bideworth/domain/location");
}
