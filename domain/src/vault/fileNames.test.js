import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addFileExtension, sanitizeFileName } from "./fileNames.js";

for (const [description, name, expectedName] of [
  ["keeps accents, spaces and brackets", "März 2026 (1).pdf", "März 2026 (1).pdf"],
  ["composes the decomposed accents of Apple file systems", "Ma\u0308rz.pdf", "März.pdf"],
  ["replaces path separators", "Tax 2025/26\\final.pdf", "Tax 2025-26-final.pdf"],
  ["removes line breaks", "first\r\nsecond.pdf", "firstsecond.pdf"],
  ["removes direction overrides", "scan\u202egnp.pdf", "scangnp.pdf"],
  ["replaces the parent directory's name", "..", "Document"],
  [
    "shortens a long name and keeps its extension",
    `${"税".repeat(300)}.pdf`,
    `${"税".repeat(80)}.pdf`,
  ],
]) {
  test(`sanitizeFileName ${description}`, () => {
    assert.equal(sanitizeFileName(name), expectedName);
  });
}

test("sanitizeFileName always returns one visible path segment", () => {
  const isPathSegment = (name) => /^[^./\\][^/\\]*$/.test(sanitizeFileName(name));
  fc.assert(fc.property(fc.string({ unit: "binary-ascii" }), isPathSegment), { seed: 1 });
});

for (const [description, name, expectedName] of [
  ["keeps a matching extension in any case", "Scan.JPEG", "Scan.JPEG"],
  ["adds a missing extension", "Scan", "Scan.jpg"],
  ["replaces the extension of another type", "IMG_0042.HEIC", "IMG_0042.jpg"],
  ["keeps a date that resembles an extension", "Ticket 03.2026", "Ticket 03.2026.jpg"],
]) {
  test(`addFileExtension ${description}`, () => {
    assert.equal(addFileExtension(name, "image/jpeg"), expectedName);
  });
}
