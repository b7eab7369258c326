import assert from "node:assert/strict";
import { test } from "node:test";
import { codeSchema, extractCode } from "./emailCode.js";

for (const [description, text] of Object.entries({
  "with spaces": " 482 913\n",
  "in Arabic digits": "٤٨٢٩١٣",
  "in Persian digits": "۴۸۲۹۱۳",
  "in full-width digits": "４８２９１３",
  "pasted after two typed digits": "48482913",
  "pasted with the e-mail's text": "482913 Enter this code in the app within 10 minutes.",
})) {
  test(`extractCode reads a code ${description}`, () => {
    assert.equal(extractCode(text), "482913");
  });
}

test("extractCode keeps an incomplete code", () => {
  assert.equal(extractCode("048"), "048");
});

test("codeSchema rejects seven digits", () => {
  assert.equal(codeSchema.safeParse("4829135").success, false);
});
