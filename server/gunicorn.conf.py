"""Settings that gunicorn loads when it starts in this directory."""

import gc
import logging
import os
from typing import Any

wsgi_app = "verandah.wsgi:app"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "1"))
# `preload_app` must stay off, because gevent has to patch the standard library before the import.
worker_class = "gevent"
# Each open WebSocket counts as one connection.
worker_connections = 4000
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
# A WebSocket never finishes by itself, so a worker that holds one takes this long to stop.
graceful_timeout = 20
control_socket_disable = True


def post_worker_init(_worker: Any) -> None:
    # The master process must not import the application, for the same reason as `preload_app`.
    from verandah.logs import RedactingFormatter

    error_logger = logging.getLogger("gunicorn.error")
    error_logger.addFilter(_remove_request_details)
    for handler in error_logger.handlers:
        handler.setFormatter(RedactingFormatter())
    # A full garbage collection would otherwise pause a request to visit every imported object.
    gc.freeze()


def _remove_request_details(record: logging.LogRecord) -> bool:
    """gunicorn quotes a failed request's URI, which can hold a socket token or a search term."""
    for prefix in ("Error handling request", "Invalid request"):
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, ()
    return True
