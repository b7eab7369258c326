export * from "./alertTypes.js";
