/**
 * An expected failure. `code` is stable and selects the user text, `message` is for logs, and
 * `details` holds the values that the user text shows (`details.field` names a form field).
 */
export class OperationError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'OperationError';
    this.code = code;
    this.details = details;
  }
}
