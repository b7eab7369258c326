export * from "./importChoices.js";
export * from "./statementLimits.js";
