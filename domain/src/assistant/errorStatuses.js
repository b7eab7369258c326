export const ASSISTANT_ERROR_STATUSES = {
  voice_not_configured: 409,
  file_password_protected: 422,
  file_text_missing: 422,
  transcript_empty: 422,
  transcript_too_long: 422,
  assistant_quota_exceeded: 429,
  assistant_unavailable: 502,
  transcription_failed: 502,
};
