export const PLAN_ERROR_STATUSES = {
  signature_invalid: 400,
  plan_required: 403,
  plan_managed_elsewhere: 409,
  checkout_unavailable: 409,
};
