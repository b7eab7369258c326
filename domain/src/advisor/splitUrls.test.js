import assert from "node:assert/strict";
import { test } from "node:test";
import { splitUrls } from "./splitUrls.js";

test("splitUrls leaves the sentence's punctuation out of a URL", () => {
  assert.deepEqual(splitUrls("Sign it (https://example.com/form?id=1)."), [
    { text: "Sign it (", isUrl: false },
    { text: "https://example.com/form?id=1", isUrl: true },
    { text: ").", isUrl: false },
  ]);
});

test("splitUrls treats other schemes as text", () => {
  const text = "bideworth://open/vault";
  assert.deepEqual(splitUrls(text), [{ text, isUrl: false }]);
});
