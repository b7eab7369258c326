export * from "./accounts.js";
export * from "./connections.js";
export * from "./currencies.js";
export * from "./exchangeRates.js";
export * from "./formatMoney.js";
export * from "./netWorth.js";
export * from "./parseAmount.js";
export * from "./transactionMatching.js";
