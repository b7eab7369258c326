export * from "./questions.js";
export * from "./suggestions.js";
