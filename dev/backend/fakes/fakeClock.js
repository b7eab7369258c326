/** Returns a clock that stands still until a test moves it. */
export function createFakeClock(initialTime) {
  let nowMs = Date.parse(initialTime);
  return {
    getNow: () => new Date(nowMs),
    setTime(time) {
      nowMs = Date.parse(time);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
