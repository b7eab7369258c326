import { builtInProvider } from "../assistant/builtIn/builtInProvider.js";
import { createLanguageModelProvider } from "./languageModelProvider.js";

export function createAnswerProvider(config) {
  return config.languageModelUrl ? createLanguageModelProvider(config) : builtInProvider;
}
