export * from "./appLinks.js";
