// Importing this module loads the border and time-zone data. Keep it off the app's start-up path.
export * from "./locationDay.js";
export * from "./photoScan.js";
