export const WAVEFORM_BAR_COUNT = 20;
export const MAX_WAVEFORM_LEVEL = 100;

/** Reduces microphone levels from 0 to 1 to WAVEFORM_BAR_COUNT peaks from 0 to MAX_WAVEFORM_LEVEL. */
export function buildWaveform(levels) {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const barLevels = levels.slice(
      Math.floor(index * levelsPerBar),
      Math.ceil((index + 1) * levelsPerBar),
    );
    return Math.round(Math.max(0, ...barLevels) * MAX_WAVEFORM_LEVEL);
  });
}

/** Formats 62 as "1:02". */
export function formatClipDuration(durationSec) {
  const seconds = String(Math.floor(durationSec % 60)).padStart(2, "0");
  return `${Math.floor(durationSec / 60)}:${seconds}`;
}
