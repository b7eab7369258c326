export { AppError } from "./AppError.js";
export { ERROR_STATUSES } from "./errorStatuses.js";
