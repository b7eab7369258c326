export { extractAttachmentText } from "./extractAttachmentText.js";
export { summarizeAttachment } from "./summarizeAttachment.js";
export { summarizeInWorker } from "./summarizeInWorker.js";
