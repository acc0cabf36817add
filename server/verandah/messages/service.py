"""Stores and pages messages."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.conversations import select_visible_conversations
from verandah.audit import add_record
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.messages.conversations import emit_conversation_update, find_connected_member_ids
from verandah.messages.read_cursors import advance_read_cursors, find_read_sequences
from verandah.messages.schemas import MessageSchema
from verandah.models.media import MediaItem
from verandah.models.messages import Conversation, Message
from verandah.models.users import User
from verandah.notifications.events import SocketEvent, emit_after_commit
from verandah.push import PushContext, PushItem, Rejections

_MESSAGE_SCHEMA = MessageSchema()


@dataclass(frozen=True)
class MessagePage:
    items: Sequence[Message]
    senders: Sequence[User]


def list_messages(conversation: Conversation, *, before_sequence: int, limit: int) -> MessagePage:
    messages = db.session.scalars(
        select(Message)
        .where(
            Message.org_id == conversation.org_id,
            Message.conversation_id == conversation.id,
            Message.sequence < before_sequence,
        )
        .order_by(Message.sequence.desc())
        .limit(limit)
    ).all()
    sender_ids = {message.author_id for message in messages}
    senders = db.session.scalars(
        select(User).where(User.org_id == conversation.org_id, User.id.in_(sender_ids))
    ).all()
    return MessagePage(messages, senders)


def store_messages(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    caller = context.caller
    conversations = _lock_conversations(caller, {item.payload["conversation_id"] for item in items})
    attachments = _find_own_uploads(caller, {item.payload["media_id"] for item in items} - {None})

    rejections: Rejections = {}
    new_messages: dict[Conversation, list[Message]] = defaultdict(list)
    for item in items:
        conversation_id, media_id = item.payload["conversation_id"], item.payload["media_id"]
        conversation, attachment = conversations.get(conversation_id), attachments.get(media_id)
        if conversation is None:
            rejections[item.record_id] = NotFoundError(
                f"conversation_id={conversation_id} not found"
            )
        elif media_id and (attachment is None or attachment.conversation_id != conversation_id):
            rejections[item.record_id] = NotFoundError(f"media_id={media_id} not found")
        else:
            new_messages[conversation].append(_add_message(caller, item, conversation, attachment))

    _mark_own_messages_read(caller, new_messages.values())
    for conversation, messages in new_messages.items():
        _emit_messages(caller, conversation, messages)
    return rejections


def _lock_conversations(caller: Caller, ids: Collection[UUID]) -> dict[UUID, Conversation]:
    """The lock lasts until commit, so messages become visible in sequence order."""
    conversations = db.session.scalars(
        select_visible_conversations(caller.viewer)
        .where(Conversation.id.in_(ids))
        .order_by(Conversation.id)
        .with_for_update(key_share=True, of=Conversation)
        .execution_options(populate_existing=True)
    )
    return {conversation.id: conversation for conversation in conversations}


def _find_own_uploads(caller: Caller, media_ids: Collection[UUID]) -> dict[UUID, MediaItem]:
    if not media_ids:
        return {}
    media_items = db.session.scalars(
        select(MediaItem).where(
            MediaItem.org_id == caller.user.org_id,
            MediaItem.id.in_(media_ids),
            MediaItem.uploader_id == caller.user.id,
        )
    )
    return {media_item.id: media_item for media_item in media_items}


def _add_message(
    caller: Caller, item: PushItem, conversation: Conversation, attachment: MediaItem | None
) -> Message:
    conversation.last_sequence += 1
    conversation.last_activity_at = caller.now
    message = Message(
        **item.build_record_values(caller),
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        body=item.payload["body"],
        media_id=item.payload["media_id"],
        attachment=attachment,
        sent_at=min(item.payload["sent_at"], caller.now),
    )
    add_record(message, client_id=conversation.get_client_id())
    return message


def _mark_own_messages_read(caller: Caller, batches: Collection[Sequence[Message]]) -> None:
    """Skip a conversation with unread messages: an offline sender has not seen them."""
    read_sequences = find_read_sequences(caller, [batch[0].conversation_id for batch in batches])
    advance_read_cursors(
        caller,
        {
            batch[0].conversation_id: batch[-1].sequence
            for batch in batches
            if read_sequences.get(batch[0].conversation_id, 0) == batch[0].sequence - 1
        },
    )


def _emit_messages(caller: Caller, conversation: Conversation, messages: Sequence[Message]) -> None:
    user_ids = find_connected_member_ids(caller, conversation)
    if not user_ids:
        return
    for payload in _MESSAGE_SCHEMA.dump(messages, many=True):
        emit_after_commit(conversation.org_id, user_ids, SocketEvent.MESSAGE_NEW, payload)
    emit_conversation_update(conversation, user_ids)
