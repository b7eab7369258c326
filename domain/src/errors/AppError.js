/** An expected failure. `code` selects the text that the user sees; `message` is for programmers. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = "AppError";
    this.code = code;
    this.details = details;
  }
}
