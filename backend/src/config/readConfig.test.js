import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "./readConfig.js";

test("readConfig names every missing variable", () => {
  assert.throws(() => readConfig({}), /DATABASE_URL is not set\nPUBLIC_URL is not set\nSMTP_URL/);
});

test("readConfig rejects a short ENCRYPTION_KEY without printing it", () => {
  assert.throws(() => readConfig({ ENCRYPTION_KEY: "c2hvcnQ=" }, ["encryptionKey"]), {
    message: "ENCRYPTION_KEY is invalid: Expected 32 bytes in base64",
  });
});

test("readConfig treats an empty variable as unset", () => {
  assert.deepEqual(readConfig({ PORT: "" }, ["port"]), { port: 4000 });
});

test("readConfig rejects a checkout address without a secret", () => {
  const environment = { BILLING_CHECKOUT_URL: "https://shop.example/checkout" };
  assert.throws(() => readConfig(environment, ["billingCheckoutUrl", "billingSecret"]), {
    message: "BILLING_CHECKOUT_URL requires BILLING_SECRET",
  });
});
