import assert from "node:assert/strict";
import { test } from "node:test";
import { removeRuledLines } from "./bitmaps.js";

function hasInkAfterRemoval(width, height) {
  return removeRuledLines({ data: Buffer.alloc(width * height), width, height }).data.includes(0);
}

test("removeRuledLines erases a horizontal rule", () => {
  assert.equal(hasInkAfterRemoval(500, 3), false);
});

test("removeRuledLines erases a vertical rule", () => {
  assert.equal(hasInkAfterRemoval(3, 500), false);
});

test("removeRuledLines keeps a minus sign", () => {
  assert.equal(hasInkAfterRemoval(20, 3), true);
});
