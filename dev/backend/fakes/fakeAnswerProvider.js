export const CANNED_QUESTION = "Is this the canned question?";

/** Answers CANNED_QUESTION and declines any other. It runs no tool. */
export function createFakeAnswerProvider() {
  return {
    async answerQuestion({ text }) {
      const isDeclined = text !== CANNED_QUESTION;
      return { text: isDeclined ? "I can’t answer that." : "Yes.", toolCalls: [], isDeclined };
    },
  };
}
