export * from "./calendarDate.js";
export * from "./durations.js";
