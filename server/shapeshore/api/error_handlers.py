"""Converts every failure to the one error shape."""

import time

from flask import Flask, Response, current_app, jsonify
from flask_limiter import RateLimitExceeded
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from shapeshore.errors import ApiError, NotFoundError, TooManyAttemptsError
from shapeshore.extensions import limiter

_CLIENT_ERROR_MESSAGE = "That didn't work. Please try again."
_CODES_AND_MESSAGES = {
    413: ("request_too_large", "That's too big to send."),
    500: ("internal_error", "Something went wrong at our end. Please try again in a moment."),
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)


def build_error_response(error: ApiError) -> Response:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.field_errors:
        body["fieldErrors"] = error.field_errors
    response = jsonify(body)
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    """Handle Werkzeug's errors. Flask logs an uncaught exception and passes it here as a 500."""
    status_code = error.code or 500
    if status_code == 404:
        return build_error_response(NotFoundError())
    code, message = _CODES_AND_MESSAGES.get(
        status_code, (error.name.lower().replace(" ", "_"), _CLIENT_ERROR_MESSAGE)
    )
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return build_error_response(ApiError(status_code, code, message, headers=headers))


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    retry_after_seconds: float = error.limit.limit.get_expiry()
    if breached_limit := limiter.current_limit:
        retry_after_seconds = min(retry_after_seconds, breached_limit.reset_at - time.time())
    reason = error.description if error.limit.error_message else None
    return build_error_response(TooManyAttemptsError("rate_limited", retry_after_seconds, reason))


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.error("Database unavailable: %s", error)
    return build_error_response(
        ApiError(
            503, "service_unavailable", "Shapeshore is having a little rest. Please try again soon."
        )
    )
