import { getCountryPhrase } from "../residency/index.js";

const MAX_SUGGESTION_COUNT = 5;
const DEFAULT_TOPICS = ["net_worth", "residency", "tax"];

/** Returns questions for a member's onboarding answers: the move, then help topics, then defaults. */
export function listSuggestedQuestions({ helpTopics, taxResidence, moving, moveCountry }) {
  const questionsByTopic = {
    moving: [
      `How does ${getCountryPhrase(moveCountry ?? taxResidence)} count days?`,
      "What tax is due when leaving a country?",
    ],
    residency: [`How many days do I have left in ${getCountryPhrase(taxResidence)}?`],
    net_worth: ["What is my net worth?", "How much did I spend last month?"],
    tax: ["What is in my Tax Checkup?", "What is double taxation?"],
    property: ["What is my property worth?"],
    advisor: ["Do I have any open tasks?"],
  };
  const topics = [...(moving === "no" ? [] : ["moving"]), ...helpTopics, ...DEFAULT_TOPICS];
  const questions = new Set(topics.flatMap((topic) => questionsByTopic[topic]));
  return [...questions].slice(0, MAX_SUGGESTION_COUNT);
}
