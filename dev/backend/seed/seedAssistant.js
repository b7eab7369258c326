import { builtInProvider } from "@bideworth/backend/src/assistant/builtIn/builtInProvider.js";
import { askQuestion } from "@bideworth/backend/src/services/assistant/questionService.js";

const QUESTIONS = [
  "What is my net worth?",
  "How much did I spend at Tesco last month?",
  "How many days did I spend in Spain last year?",
];

/** Uses the built-in provider, so that seeding never calls a configured language model. */
export async function seedAssistant(dependencies, { userIds, today }) {
  for (const text of QUESTIONS) {
    await askQuestion(
      { ...dependencies, answerProvider: builtInProvider },
      { userId: userIds.member, today, text },
    );
  }
}
