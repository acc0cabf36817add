from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from verandah.access.caller import Caller
from verandah.access.conversations import select_visible_conversations
from verandah.extensions import db
from verandah.messages.conversations import find_connected_member_ids
from verandah.models.messages import Conversation, Message, ReadCursor
from verandah.notifications.events import SocketEvent, emit_after_commit
from verandah.push import PushContext, PushItem, Rejections


def store_read_cursors(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    """Ignore a conversation that the caller cannot see: its cursor is not worth a failed item."""
    caller = context.caller
    requested: dict[UUID, int] = defaultdict(int)
    for item in items:
        conversation_id = item.payload["conversation_id"]
        requested[conversation_id] = max(requested[conversation_id], item.payload["sequence"])
    conversations = db.session.scalars(
        select_visible_conversations(caller.viewer).where(Conversation.id.in_(requested))
    ).all()
    previous_sequences = find_read_sequences(caller, list(requested))

    sequences = {}
    for conversation in conversations:
        sequence = min(requested[conversation.id], conversation.last_sequence)
        previous_sequence = previous_sequences.get(conversation.id, 0)
        if sequence > previous_sequence:
            sequences[conversation.id] = sequence
            _emit_read(caller, conversation, previous_sequence, sequence)
    advance_read_cursors(caller, sequences)
    return {}


def find_read_sequences(caller: Caller, conversation_ids: Sequence[UUID]) -> dict[UUID, int]:
    rows = db.session.execute(
        select(ReadCursor.conversation_id, ReadCursor.sequence).where(
            ReadCursor.org_id == caller.user.org_id,
            ReadCursor.user_id == caller.user.id,
            ReadCursor.conversation_id.in_(conversation_ids),
        )
    )
    return dict(rows.all())


def advance_read_cursors(caller: Caller, sequences: Mapping[UUID, int]) -> None:
    """Set the caller's cursors to `sequences`, by conversation id. A cursor never moves back."""
    if not sequences:
        return
    statement = insert(ReadCursor).values(
        [
            {
                "org_id": caller.user.org_id,
                "id": uuid4(),
                "conversation_id": conversation_id,
                "user_id": caller.user.id,
                "sequence": sequence,
                "read_at": caller.now,
            }
            for conversation_id, sequence in sequences.items()
        ]
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["org_id", "user_id", "conversation_id"],
            set_={"sequence": statement.excluded.sequence, "read_at": caller.now},
            where=ReadCursor.sequence < statement.excluded.sequence,
        )
    )


def _emit_read(
    caller: Caller, conversation: Conversation, previous_sequence: int, sequence: int
) -> None:
    """Tell only the senders and the reader; telling all n members would cause n² pulls."""
    sender_ids = db.session.scalars(
        select(Message.author_id)
        .distinct()
        .where(
            Message.org_id == conversation.org_id,
            Message.conversation_id == conversation.id,
            Message.sequence.between(previous_sequence + 1, sequence),
        )
    )
    user_ids = {caller.user.id, *sender_ids} & find_connected_member_ids(caller, conversation)
    payload = {
        "conversationId": str(conversation.id),
        "userId": str(caller.user.id),
        "sequence": sequence,
    }
    emit_after_commit(conversation.org_id, user_ids, SocketEvent.MESSAGE_READ, payload)
