// tool: { description, schema, run(dependencies, { userId, today, attachments, ...arguments }) }
// result: { text, link?, isDeclined?, ...figures }. link: { screen, params? } or { url }.
import { MAX_YEARS_AHEAD, MAX_YEARS_BACK } from "@bideworth/domain/residency";
import { DAY_COUNT_TOOLS } from "./dayCountTools.js";
import { DOCUMENT_TOOLS } from "./documentTools.js";
import { MONEY_TOOLS } from "./moneyTools.js";
import { RESIDENCY_TOOLS } from "./residencyTools.js";
import { SPENDING_TOOLS } from "./spendingTools.js";

const TOOLS = {
  ...MONEY_TOOLS,
  ...SPENDING_TOOLS,
  ...DAY_COUNT_TOOLS,
  ...RESIDENCY_TOOLS,
  ...DOCUMENT_TOOLS,
};

const DECLINE_TEXTS_BY_ERROR_CODE = {
  date_too_early: `I can’t count days more than ${MAX_YEARS_BACK} years back.`,
  date_too_late: `I can’t count days more than ${MAX_YEARS_AHEAD} years ahead.`,
  date_invalid: "I can’t count days for that date.",
  date_range_reversed: "That trip ends before it starts.",
};

function declineDateError(error) {
  const text = DECLINE_TEXTS_BY_ERROR_CODE[error.code];
  if (!text) throw error;
  return { text, isDeclined: true };
}

/**
 * Binds the read-only tools to `context`, which no argument can override. listLinks returns the
 * distinct links of the results so far.
 */
export function createTools(dependencies, context) {
  const linksByJson = new Map();

  function bindTool({ description, schema, run }) {
    async function runTool(toolArguments = {}) {
      const parameters = { ...schema.parse(toolArguments), ...context };
      const { link, ...result } = await run(dependencies, parameters).catch(declineDateError);
      if (link) linksByJson.set(JSON.stringify(link), link);
      return result;
    }
    return { description, schema, run: runTool };
  }

  return {
    tools: Object.fromEntries(Object.entries(TOOLS).map(([name, tool]) => [name, bindTool(tool)])),
    listLinks: () => [...linksByJson.values()],
  };
}
