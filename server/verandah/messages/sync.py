from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, Subquery, case, select, true, union_all

from verandah.access.conversations import select_visible_conversations
from verandah.access.viewer import Viewer
from verandah.messages.read_cursors import store_read_cursors
from verandah.messages.schemas import (
    ConversationSchema,
    MessagePayloadSchema,
    MessageSchema,
    ReadCursorPayloadSchema,
    ReadCursorSchema,
)
from verandah.messages.service import store_messages
from verandah.models.messages import Conversation, ConversationKind, Message, ReadCursor
from verandah.models.users import ALL_ROLES, Role
from verandah.push import PushHandler
from verandah.working_set import SyncedCollection

RECENT_MESSAGE_COUNT = 30
# Enough for "Read by Dana and others"; the members endpoint has everyone's cursor.
OTHER_READER_COUNT = 3
# Counted back from the start of the working set's window.
CLIENT_CONVERSATION_MAX_IDLE_TIME = timedelta(days=90)


def select_conversations(viewer: Viewer) -> Select[Conversation]:
    """A coordinator can have thousands of clients, so their idle conversations are left out."""
    conversations = select_visible_conversations(viewer)
    if viewer.role is not Role.COORDINATOR:
        return conversations
    return conversations.where(
        _is_staff_or_active(viewer.window_start - CLIENT_CONVERSATION_MAX_IDLE_TIME)
    )


def select_messages(viewer: Viewer) -> Select[Any]:
    conversations = _build_conversation_subquery(viewer)
    latest = (
        select(Message.id, Message.row_version, Message.author_id)
        .where(Message.org_id == viewer.org_id, Message.conversation_id == conversations.c.id)
        .order_by(Message.sequence.desc())
        .limit(conversations.c.message_count)
        .correlate(conversations)
        .lateral()
    )
    return select(latest).select_from(conversations).join(latest, true())


def select_read_cursors(viewer: Viewer) -> Select[Any]:
    """Select the viewer's cursor, and those of the members who have read furthest."""
    conversations = _build_conversation_subquery(viewer)
    cursors = (
        select(ReadCursor.id, ReadCursor.row_version, ReadCursor.user_id)
        .where(ReadCursor.org_id == viewer.org_id, ReadCursor.conversation_id == conversations.c.id)
        .correlate(conversations)
    )
    selected = union_all(
        cursors.where(ReadCursor.user_id == viewer.user_id),
        cursors.where(ReadCursor.user_id != viewer.user_id)
        .order_by(ReadCursor.sequence.desc(), ReadCursor.read_at, ReadCursor.id)
        .limit(OTHER_READER_COUNT),
    ).lateral()
    return select(selected).select_from(conversations).join(selected, true())


def _build_conversation_subquery(viewer: Viewer) -> Subquery:
    """Return the id of each cached conversation, and the count of its messages to cache."""
    # A coordinator's quiet client conversation keeps only the message that the list shows.
    is_fully_cached = (
        _is_staff_or_active(viewer.window_start) if viewer.role is Role.COORDINATOR else true()
    )
    message_count = case((is_fully_cached, RECENT_MESSAGE_COUNT), else_=1).label("message_count")
    return select_conversations(viewer).with_only_columns(Conversation.id, message_count).subquery()


def _is_staff_or_active(since: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return (Conversation.kind != ConversationKind.CLIENT) | (Conversation.last_activity_at > since)


COLLECTIONS = [
    SyncedCollection(
        "conversations", ALL_ROLES, Conversation, ConversationSchema(), select_conversations
    ),
    SyncedCollection(
        "messages",
        ALL_ROLES,
        Message,
        MessageSchema(),
        select_messages,
        person_id_column=Message.author_id,
    ),
    SyncedCollection(
        "readCursors",
        ALL_ROLES,
        ReadCursor,
        ReadCursorSchema(),
        select_read_cursors,
        person_id_column=ReadCursor.user_id,
    ),
]

PUSH_HANDLERS = [
    PushHandler("message", ALL_ROLES, MessagePayloadSchema(), Message, store_messages),
    PushHandler("read_cursor", ALL_ROLES, ReadCursorPayloadSchema(), None, store_read_cursors),
]
