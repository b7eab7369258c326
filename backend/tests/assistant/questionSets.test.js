import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { builtInProvider } from "../../src/assistant/builtIn/builtInProvider.js";
import { createTools } from "../../src/assistant/tools/index.js";
import { GUIDE, QUESTION_DATE } from "./questionSets/labels.js";
import { ACCOUNT_QUESTIONS } from "./questionSets/accountQuestions.js";
import { CONVERSATION_QUESTIONS } from "./questionSets/conversationQuestions.js";
import { DAY_COUNT_QUESTIONS } from "./questionSets/dayCountQuestions.js";
import { DECLINED_QUESTIONS } from "./questionSets/declinedQuestions.js";
import { SPENDING_QUESTIONS } from "./questionSets/spendingQuestions.js";
import { TAX_QUESTIONS } from "./questionSets/taxQuestions.js";
import { TRIP_QUESTIONS } from "./questionSets/tripQuestions.js";

const QUESTION_SETS = {
  ACCOUNT_QUESTIONS,
  CONVERSATION_QUESTIONS,
  DAY_COUNT_QUESTIONS,
  DECLINED_QUESTIONS,
  SPENDING_QUESTIONS,
  TAX_QUESTIONS,
  TRIP_QUESTIONS,
};

/** Keeps the real schemas and the real guide, and stubs the tools that need a database. */
function createStubTools() {
  const { tools } = createTools({}, { attachments: [] });
  const runStub = async () => ({ text: "result", accounts: [] });
  const stubs = Object.entries(tools).map(([name, tool]) => [name, { ...tool, run: runStub }]);
  return { ...Object.fromEntries(stubs), searchTaxGuide: tools.searchTaxGuide };
}

async function getLastToolCalls(texts) {
  const history = [];
  for (const text of texts) {
    const answer = await builtInProvider.answerQuestion({
      text,
      history,
      today: QUESTION_DATE,
      attachments: [],
      tools: createStubTools(),
    });
    history.push({ role: "user", text }, { role: "assistant", ...answer });
  }
  return history.at(-1).toolCalls.map((call) => (call.name === GUIDE.name ? GUIDE : call));
}

for (const [setName, questions] of Object.entries(QUESTION_SETS)) {
  describe(setName, () => {
    for (const [text, ...expectedCalls] of questions) {
      const texts = [text].flat();
      test(texts.join(" / "), async () => {
        assert.equal(JSON.stringify(await getLastToolCalls(texts)), JSON.stringify(expectedCalls));
      });
    }
  });
}
