import assert from "node:assert/strict";
import { test } from "node:test";
import { hasOnlySourcedFigures } from "./languageModelFigures.js";

const SOURCE_TEXTS = [
  "Tesco, 1–31 December: £1,200.00 in 9 payments",
  "Card: −£350.25. Spain: 120 days.",
];

for (const answerText of [
  "You spent £1200 at Tesco between 1 and 31 December.",
  "Your card is at -£350.25.",
  "2. Spain: 120 days\n3. Tesco: 9 payments",
  "Which one do you mean?",
]) {
  test(`hasOnlySourcedFigures accepts ${JSON.stringify(answerText)}`, () => {
    assert.equal(hasOnlySourcedFigures(answerText, SOURCE_TEXTS), true);
  });
}

for (const [description, answerText] of Object.entries({
  "a calculated figure": "You have 63 days left.",
  "a rounded amount": "Your card is at −£350.",
  "another currency": "You spent €1,200.00.",
  "a dropped sign": "Your card holds £350.25.",
  "a day count as an amount": "You spent 120 pounds.",
  "an abbreviated amount": "You are worth 120k.",
  "a number in words": "You have sixty days left.",
})) {
  test(`hasOnlySourcedFigures rejects ${description}`, () => {
    assert.equal(hasOnlySourcedFigures(answerText, SOURCE_TEXTS), false);
  });
}
