export {
  assertFileSize,
  ATTACHMENT_MIME_TYPES,
  MAX_ATTACHMENT_BYTES,
  sanitizeAttachment,
} from "./attachments.js";
export { documentChangesSchema, hasStoredFile, isAwaitingUpload } from "./documents.js";
export { addFileExtension, MAX_FILE_NAME_LENGTH, sanitizeFileName } from "./fileNames.js";
export {
  MAX_VOICE_CLIP_SECONDS,
  readVoiceClipSeconds,
  VOICE_CLIP_MIME_TYPE,
} from "./voiceClips.js";
