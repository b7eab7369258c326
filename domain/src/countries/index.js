export * from "./countries.js";
