export * from "./taxCheckup.js";
