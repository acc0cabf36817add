"""The Socket.IO endpoint. A socket joins its user's room, and sends no events of its own."""

import logging
from typing import Any, cast

from flask import Flask, request, session
from flask_socketio import SocketIO, join_room
from gevent.monkey import is_module_patched
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete
from sqlalchemy.exc import SQLAlchemyError

from verandah.access.caller import authenticate_claims
from verandah.access.tokens import TokenPurpose, read_token
from verandah.config import Config
from verandah.database import set_organisation
from verandah.errors import ServiceUnavailableError, UnauthorizedError
from verandah.extensions import db
from verandah.models.notifications import SocketConnection
from verandah.notifications import hints  # noqa: F401  (registers its session listeners)
from verandah.notifications.background import BackgroundPublisher
from verandah.notifications.events import get_user_room

MAX_INCOMING_BYTES = 4096
REDIS_CONNECT_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


def init_sockets(app: Flask, config: Config) -> None:
    app.extensions["verandah_publisher"] = BackgroundPublisher()
    manager = RedisManager(
        config.redis_url,
        channel=f"{config.redis_key_prefix}sockets",
        redis_options={
            "socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS,
            # The subscription is silent for long periods; keepalive detects a lost connection.
            "socket_timeout": None,
            "socket_keepalive": True,
        },
    )
    # The default loggers have a handler that bypasses `RedactingFormatter`. Below ERROR, the
    # libraries log each event's payload.
    library_logger = logger.getChild("library")
    library_logger.setLevel(logging.ERROR)
    # The stubs omit `transports`.
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        path="ws",
        client_manager=manager,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # The token is not a cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_INCOMING_BYTES,
        logger=library_logger,
        engineio_logger=library_logger,
    )
    socketio.on_event("connect", _accept_socket)
    socketio.on_event("disconnect", _remove_socket)


def _accept_socket(_auth: object = None) -> None:
    try:
        _register_socket()
    except UnauthorizedError as error:
        raise SocketRefusedError(error.message, {"code": error.code}) from error
    # After any exception but a refusal, the client gets no answer and never reconnects.
    except SQLAlchemyError as error:
        details = {"code": ServiceUnavailableError.code}
        raise SocketRefusedError("database is unavailable", details) from error


def _register_socket() -> None:
    caller = authenticate_claims(read_token(request.args.get("token", ""), TokenPurpose.SOCKET))
    connection = SocketConnection(
        org_id=caller.user.org_id,
        auth_session_id=caller.auth_session.id,
        user_id=caller.user.id,
        sid=cast(Any, request).sid,
        connected_at=caller.now,
    )
    db.session.add(connection)
    db.session.commit()
    session["connection_key"] = (connection.org_id, connection.id)
    join_room(get_user_room(caller.user.org_id, caller.user.id))


def _remove_socket(_reason: str) -> None:
    if "connection_key" not in session:
        return
    org_id, connection_id = session["connection_key"]
    set_organisation(org_id)
    try:
        db.session.execute(delete(SocketConnection).filter_by(org_id=org_id, id=connection_id))
        db.session.commit()
    # If this handler raised, Socket.IO would keep the socket's state in memory for ever.
    except SQLAlchemyError:
        logger.warning("socket row is left to close_stale_sockets: id=%s", connection_id)
