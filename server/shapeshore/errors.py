"""Errors that services raise and the API returns."""

import math


class ApiError(Exception):
    """A refused request. `code` is for programs; `message` is shown to the user."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.headers = headers or {}


class InvalidRequestError(ApiError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(
            422,
            "validation_failed",
            "Something there isn't quite right. Please check it and try again.",
            field_errors=field_errors,
        )


class NotFoundError(ApiError):
    """The item does not exist, or the caller may not see it."""

    def __init__(self) -> None:
        super().__init__(404, "not_found", "We couldn't find that.")


class MutationIdReusedError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "mutation_id_reused", "That change got mixed up. Please try again.")


class TooManyAttemptsError(ApiError):
    def __init__(self, code: str, retry_after_seconds: float, reason: str | None = None) -> None:
        reason = reason or "That's a lot of tries!"
        seconds = max(1, math.ceil(retry_after_seconds))
        minutes = math.ceil(seconds / 60)
        duration = "1 minute" if minutes == 1 else f"{minutes} minutes"
        super().__init__(
            429,
            code,
            f"{reason} Please wait {duration}, then have another go.",
            headers={"Retry-After": str(seconds)},
        )
