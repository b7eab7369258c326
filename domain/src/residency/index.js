export * from "./dayRecords.js";
export * from "./dayTracking.js";
export * from "./dayValidation.js";
export * from "./limits.js";
export * from "./residencySummary.js";
export * from "./stays.js";
export * from "./trips.js";
export * from "./unassignedDays.js";
