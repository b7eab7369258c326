/** Positions for tests. */
export const POSITIONS = {
  brussels: { latitude: 50.8467, longitude: 4.3525 },
  frankfurt: { latitude: 50.1106, longitude: 8.6822 },
  hendaye: { latitude: 43.3686, longitude: -1.7644 },
  irun: { latitude: 43.3378, longitude: -1.7888 },
  london: { latitude: 51.5072, longitude: -0.1276 },
  losAngeles: { latitude: 34.0522, longitude: -118.2437 },
  madrid: { latitude: 40.4168, longitude: -3.7038 },
  paris: { latitude: 48.8566, longitude: 2.3522 },
  rome: { latitude: 41.8902, longitude: 12.4922 },
  singapore: { latitude: 1.3644, longitude: 103.9915 },
  tokyo: { latitude: 35.6762, longitude: 139.6503 },
};

export function createFix(city, time, fields = {}) {
  return { ...POSITIONS[city], timestampMs: Date.parse(time), ...fields };
}
