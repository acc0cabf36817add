"""Logs hold a request id, and no personal data or query string."""

import logging
import time
import traceback
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("verandah.requests")


class RedactingFormatter(logging.Formatter):
    """Adds the request id, and omits exception messages, which can quote a row's values."""

    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_app_context() else "-"
        record.exc_text = None
        # Celery puts the exception's repr into the message of a failed or retried task.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": "(message omitted)"}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        _, error, error_traceback = exc_info
        sqlstate = getattr(getattr(error, "orig", None), "sqlstate", None)
        stack = "".join(traceback.format_tb(error_traceback))
        return f"{stack}{type(error).__name__}" + (f" sqlstate={sqlstate}" if sqlstate else "")


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=level, handlers=[handler])


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def start_request() -> None:
        g.request_id = uuid4().hex
        g.request_started_at = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        response.headers["X-Request-Id"] = g.request_id
        logger.info(
            "%s %s status=%d duration_ms=%d",
            request.method,
            request.url_rule,
            response.status_code,
            (time.perf_counter() - g.request_started_at) * 1000,
        )
        return response
