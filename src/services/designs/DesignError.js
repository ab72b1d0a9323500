/** A design operation that failed for a reason other than the scene's content. */
export class DesignError extends Error {
  constructor({ code, message, userMessage, cause }) {
    super(message);
    this.name = 'DesignError';
    this.code = code;
    this.userMessage = userMessage;
    this.cause = cause;
  }
}
