"""Maps every exception to the one error shape: {code, message, details?}."""

import logging

from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from verandah.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(RecursionError, _handle_deep_json)
    for error_type in (OperationalError, InterfaceError, PoolTimeoutError):
        app.register_error_handler(error_type, _handle_database_outage)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _build_response(status_code: int, **body: object) -> Response:
    response = jsonify({name: value for name, value in body.items() if value is not None})
    response.status_code = status_code
    return response


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(
        error.status_code, code=error.code, message=error.message, details=error.details
    )


def _handle_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = _build_response(error.code or 500, code=code, message=error.description)
    # Keeps Allow and Retry-After.
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_validation_error(error: UnprocessableEntity) -> Response:
    # webargs attaches the field messages, keyed by location such as "json" or "query".
    messages = getattr(error, "data", {}).get("messages")
    return _handle_api_error(InvalidInputError("request failed validation", details=messages))


def _handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    message = f"request body exceeds the limit of {request.max_content_length} bytes"
    return _handle_api_error(PayloadTooLargeError(message))


def _handle_deep_json(_error: RecursionError) -> Response:
    return _handle_api_error(InvalidInputError("JSON body exceeds the nesting limit"))


def _handle_database_outage(error: Exception) -> Response:
    logger.warning("database is unavailable", exc_info=error)
    return _handle_api_error(ServiceUnavailableError("database is unavailable; retry the request"))


def _handle_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled exception", exc_info=error)
    return _build_response(500, code="internal_error", message="unexpected server error")
