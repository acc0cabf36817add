"""Errors that become an API response. `code` is stable; the app maps it to its own words."""

from typing import Any


class ApiError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(
        self, message: str, *, code: str | None = None, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.details = details
        if code is not None:
            self.code = code


class UnauthorizedError(ApiError):
    status_code = 401
    code = "invalid_token"


class ForbiddenError(ApiError):
    """The caller's role or permissions exclude the operation, whatever the record."""

    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not see it."""

    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    """The record's current state excludes the operation."""

    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_failed"


class ServiceUnavailableError(ApiError):
    """A dependency failed; the same request can be sent again."""

    status_code = 503
    code = "service_unavailable"
