export * from "./appLock.js";
export * from "./credentials.js";
export * from "./emailCode.js";
export * from "./twoStepCode.js";
