export const SHARING_ERROR_STATUSES = {
  share_with_self: 400,
  share_not_found: 404,
  share_exists: 409,
  display_name_required: 409,
};
