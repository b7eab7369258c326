export * from "./partnerShares.js";
