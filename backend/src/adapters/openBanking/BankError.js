import { AppError } from "@bideworth/domain/errors";

const REFUSAL_STATUSES = [400, 401, 403];

/**
 * A failed call to a bank. `message` is logged, so it never holds a token, an id or account data.
 * `status` and `bankCodes` are the HTTP status and the error codes of the bank's response.
 */
export class BankError extends AppError {
  constructor(code, message, { operationName, status, bankCodes = [], retryAfterSeconds } = {}) {
    super(code, message, retryAfterSeconds ? { retryAfterSeconds } : {});
    this.operationName = operationName;
    this.status = status;
    this.bankCodes = bankCodes;
  }
}

export function hasBankCode(error, ...bankCodes) {
  return error instanceof BankError && error.bankCodes.some((code) => bankCodes.includes(code));
}

/** Returns true for the statuses with which banks refuse an ended consent or a parameter. */
export function isRefusal(error) {
  return REFUSAL_STATUSES.includes(error.status);
}
