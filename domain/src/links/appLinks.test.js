import assert from "node:assert/strict";
import { test } from "node:test";
import { parseLinkTarget } from "./appLinks.js";

for (const [url, expectedTarget] of [
  ["https://api.example.com/open/accounts", "accounts"],
  ["bideworth://open/vault", "vault"],
  ["https://api.example.com/open/Residency/?utm_source=mail#top", "residency"],
  ["https://api.example.com/open/unknown", null],
  ["https://api.example.com/?next=/open/vault", null],
  ["bideworth://bank-consent?state=1", null],
]) {
  test(`parseLinkTarget returns ${expectedTarget} for ${url}`, () => {
    assert.equal(parseLinkTarget(url), expectedTarget);
  });
}
