import assert from "node:assert/strict";
import { test } from "node:test";
import { parseSharePct } from "./properties.js";

for (const [text, expected] of [
  ["50", 50],
  [" 50 % ", 50],
  ["100,0", 100],
  ["33.3", null],
  ["0", null],
  ["101", null],
  ["", null],
]) {
  test(`parseSharePct reads "${text}" as ${expected}`, () => {
    assert.equal(parseSharePct(text), expected);
  });
}
