export * from "./checkout.js";
export * from "./entitlements.js";
export * from "./subscription.js";
