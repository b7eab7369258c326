import assert from "node:assert/strict";
import { test } from "node:test";
import { buildWaveform, formatClipDuration } from "./voiceNotes.js";

test("buildWaveform keeps a short peak of a long recording", () => {
  const levels = Array(3000).fill(0.1).with(2999, 0.9);
  assert.deepEqual(buildWaveform(levels).slice(-2), [10, 90]);
});

test("buildWaveform fills every bar from fewer levels than bars", () => {
  assert.deepEqual(buildWaveform([0.5]), Array(20).fill(50));
});

test("formatClipDuration pads the seconds", () => {
  assert.equal(formatClipDuration(62.8), "1:02");
});
