export * from "./alertTypes.js";
export * from "./stateAlerts.js";
