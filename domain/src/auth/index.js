export * from "./credentials.js";
export * from "./emailCode.js";
