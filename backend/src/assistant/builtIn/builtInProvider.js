import { joinParagraphs } from "../answerText.js";
import { declineUnknownWords } from "./declines.js";
import { planAnswer } from "./planAnswer.js";

async function runDeclineStep({ declineText, searchesGuide, typedText }, tools) {
  if (searchesGuide) {
    const toolCall = { name: "searchTaxGuide", arguments: { query: typedText.trim() } };
    const result = await tools.searchTaxGuide.run(toolCall.arguments);
    if (!result.isDeclined) return { text: result.text, toolCall };
  }
  return { text: declineText, isDeclined: true };
}

async function runToolStep({ name, arguments: toolArguments, refineResult }, tools) {
  if (!tools[name].schema.safeParse(toolArguments).success) {
    return { text: declineUnknownWords([]).declineText, isDeclined: true };
  }
  const result = await tools[name].run(toolArguments);
  const { text, isDeclined } = refineResult && !result.isDeclined ? refineResult(result) : result;
  return { text, isDeclined, toolCall: { name, arguments: toolArguments } };
}

/** The answer provider that needs no model. isDeclined is true when no part was answered. */
export const builtInProvider = {
  async answerQuestion({ text, history, today, attachments, tools }) {
    const previousCall = history.at(-1)?.toolCalls?.at(-1);
    const results = [];
    for (const step of planAnswer(text, { today, attachments, previousCall })) {
      results.push(await (step.declineText ? runDeclineStep : runToolStep)(step, tools));
    }
    return {
      text: joinParagraphs(...new Set(results.map((result) => result.text))),
      toolCalls: results.flatMap((result) => result.toolCall ?? []),
      isDeclined: results.every((result) => result.isDeclined),
    };
  },
};
