export const ADVISOR_ERROR_STATUSES = {
  advisor_token_invalid: 401,
  advisor_already_linked: 409,
  advisor_link_ended: 409,
  task_needs_document: 409,
};
