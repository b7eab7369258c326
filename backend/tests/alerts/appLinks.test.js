import assert from "node:assert/strict";
import { test } from "node:test";
import { LINK_TARGETS } from "@bideworth/domain/links";
import { setUpTestServer } from "../support/setUpTestServer.js";

const APPLE_APP_ID = "ABCDE12345.app.bideworth";
const FINGERPRINTS = ["AB", "CD"].map((byte) => Array(32).fill(byte).join(":"));

const { anonymousClient } = await setUpTestServer({
  environment: {
    APPLE_APP_ID,
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(", ").toLowerCase(),
  },
});

for (const target of LINK_TARGETS) {
  test(`the ${target} link shows a page that opens the app`, async () => {
    const { text } = await anonymousClient.get(`/open/${target}`).expect(200);
    assert.ok(text.includes(`href="bideworth://open/${target}"`));
  });
}

test("an unknown link target is a 404", async () => {
  await anonymousClient.get("/open/elsewhere").expect(404);
});

test("the iOS association file names the app and the link paths", async () => {
  await anonymousClient
    .get("/.well-known/apple-app-site-association")
    .expect("Content-Type", /json/)
    .expect(200, {
      applinks: { details: [{ appIDs: [APPLE_APP_ID], components: [{ "/": "/open/*" }] }] },
    });
});

test("the Android association file names the package and its certificates", async () => {
  const { body } = await anonymousClient.get("/.well-known/assetlinks.json").expect(200);
  assert.deepEqual(body[0].target, {
    namespace: "android_app",
    package_name: "app.bideworth",
    sha256_cert_fingerprints: FINGERPRINTS,
  });
});
