export * from "./maskAmounts.js";
export * from "./messages.js";
export * from "./splitUrls.js";
export * from "./voiceNotes.js";
