"""Socket events. They are hints; pulls and REST are the source of truth."""

from collections.abc import Collection
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import current_app
from socketio import Server

from verandah.notifications.background import publish_after_commit


class SocketEvent(StrEnum):
    MESSAGE_NEW = "message.new"
    MESSAGE_READ = "message.read"
    CONVERSATION_UPDATE = "conversation.update"
    NOTIFICATION_NEW = "notification.new"
    SYNC_HINT = "sync.hint"


def get_socket_server() -> Server:
    return current_app.extensions["socketio"].server


def get_user_room(org_id: UUID, user_id: UUID) -> str:
    return f"{org_id}:{user_id}"


def emit_after_commit(
    org_id: UUID, user_ids: Collection[UUID], event: SocketEvent, payload: dict[str, Any]
) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast.
    if not user_ids:
        return
    server = get_socket_server()
    rooms = [get_user_room(org_id, user_id) for user_id in user_ids]
    publish_after_commit(lambda: server.emit(event.value, payload, to=rooms))
