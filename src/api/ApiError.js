const RETRYABLE_STATUSES = [401, 408, 429];

/** A failed API call. `message` is for developers and `userMessage` for the screen. */
export class ApiError extends Error {
  constructor({
    code,
    status = null,
    userMessage,
    fieldErrors,
    isNetworkFailure = false,
  }) {
    super(`API call failed with code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.userMessage = userMessage;
    this.fieldErrors = fieldErrors ?? {};
    this.isNetworkFailure = isNetworkFailure;
  }
}

/** Whether the server refused the request, so that repeating it unchanged cannot succeed. */
export function isRefusal(error) {
  return (
    error instanceof ApiError &&
    !error.isNetworkFailure &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

/** Whether the API answered that the item does not exist, or may not be seen. */
export function isNotFound(error) {
  return (
    error instanceof ApiError && !error.isNetworkFailure && error.status === 404
  );
}
