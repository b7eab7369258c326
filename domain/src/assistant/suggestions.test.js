import assert from "node:assert/strict";
import { test } from "node:test";
import { listSuggestedQuestions } from "./suggestions.js";

const ANSWERS = { helpTopics: [], taxResidence: "GB", moving: "no", moveCountry: null };

test("a planned move comes first, with its country", () => {
  const [question] = listSuggestedQuestions({ ...ANSWERS, moving: "yes", moveCountry: "PT" });
  assert.equal(question, "How does Portugal count days?");
});

test("help topics come before the defaults", () => {
  const [question] = listSuggestedQuestions({ ...ANSWERS, helpTopics: ["property"] });
  assert.equal(question, "What is my property worth?");
});

test("a topic that is also a default is suggested once", () => {
  const questions = listSuggestedQuestions({ ...ANSWERS, helpTopics: ["net_worth"] });
  assert.equal(new Set(questions).size, 5);
});
