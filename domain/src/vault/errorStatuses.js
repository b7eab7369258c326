export const VAULT_ERROR_STATUSES = {
  file_missing: 400,
  document_status_conflict: 409,
  file_too_large: 413,
  file_type_unsupported: 415,
  file_corrupt: 422,
  file_empty: 422,
  file_too_complex: 422,
  image_too_large: 422,
  voice_clip_invalid: 422,
  voice_clip_too_long: 422,
};
