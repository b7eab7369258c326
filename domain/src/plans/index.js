export * from "./entitlements.js";
export * from "./subscription.js";
