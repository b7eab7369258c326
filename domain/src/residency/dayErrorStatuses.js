export const DAY_ERROR_STATUSES = {
  date_invalid: 400,
  date_too_early: 400,
  date_too_late: 400,
  date_range_reversed: 400,
  country_unknown: 400,
  tracking_moved: 409,
};
