import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { builtInProvider } from "../../src/assistant/builtIn/builtInProvider.js";
import { createTools } from "../../src/assistant/tools/index.js";
import { FIRST_SET } from "./questionSets/firstSet.js";
import { FOURTH_SET } from "./questionSets/fourthSet.js";
import { GUIDE, QUESTION_DATE } from "./questionSets/labels.js";
import { QUALIFIER_SET } from "./questionSets/qualifierSet.js";
import { SECOND_SET } from "./questionSets/secondSet.js";
import { THIRD_SET } from "./questionSets/thirdSet.js";
import { WORDING_SET } from "./questionSets/wordingSet.js";

const QUESTION_SETS = {
  first: FIRST_SET,
  second: SECOND_SET,
  third: THIRD_SET,
  fourth: FOURTH_SET,
  qualifier: QUALIFIER_SET,
  wording: WORDING_SET,
};

/** Keeps the real schemas and the real guide, and stubs the tools that need a database. */
function createStubTools() {
  const { tools } = createTools({}, { attachments: [] });
  const run = async () => ({ text: "result", accounts: [] });
  const stubs = Object.entries(tools).map(([name, tool]) => [name, { ...tool, run }]);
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
  describe(`the ${setName} question set`, () => {
    for (const [text, ...expectedCalls] of questions) {
      const texts = [text].flat();
      test(texts.join(" / "), async () => {
        assert.equal(JSON.stringify(await getLastToolCalls(texts)), JSON.stringify(expectedCalls));
      });
    }
  });
}
