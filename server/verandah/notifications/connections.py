"""Closes the sockets of sign-ins that have ended, whichever process holds them."""

from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select

from verandah.extensions import db
from verandah.models.notifications import SocketConnection
from verandah.models.organisations import Organisation
from verandah.models.users import AuthSession, User, UserStatus
from verandah.notifications.background import publish_after_commit
from verandah.notifications.events import get_socket_server

# Bounds the rows that a killed process leaves behind. The app reconnects by itself.
MAX_CONNECTION_AGE = timedelta(days=1)


def close_revoked_sockets(org_id: UUID) -> None:
    """Close the sockets after commit. Their rows stay, in case Redis is unavailable."""
    sids = db.session.scalars(
        select(SocketConnection.sid).where(SocketConnection.org_id == org_id, ~_is_signed_in())
    )
    for sid in sids:
        _disconnect_after_commit(sid)


def close_stale_sockets(organisation: Organisation, now: datetime) -> None:
    sids = db.session.scalars(
        delete(SocketConnection)
        .where(
            SocketConnection.org_id == organisation.id,
            ~_is_signed_in() | (SocketConnection.connected_at < now - MAX_CONNECTION_AGE),
        )
        .returning(SocketConnection.sid)
    )
    for sid in sids:
        _disconnect_after_commit(sid)


def _is_signed_in() -> ColumnElement[bool]:
    return exists().where(
        AuthSession.org_id == SocketConnection.org_id,
        AuthSession.id == SocketConnection.auth_session_id,
        AuthSession.revoked_at.is_(None),
        User.org_id == AuthSession.org_id,
        User.id == AuthSession.user_id,
        User.status == UserStatus.ACTIVE,
    )


def _disconnect_after_commit(sid: str) -> None:
    publish_after_commit(partial(get_socket_server().disconnect, sid))
