from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from verandah.models.base import SubmittedRecord, TenantModel, Versioned, build_foreign_key
from verandah.models.media import MediaItem


class ConversationKind(StrEnum):
    TEAM = "team"
    DIRECT = "direct"
    # The only kind that a client or nominee can read.
    CLIENT = "client"


class Conversation(Versioned, TenantModel):
    """Triggers add one for each team and client, under that record's id, and keep its `title`.

    Members are not stored; `access.conversations` derives them from teams and links.
    """

    __tablename__ = "conversations"
    __table_args__ = (
        build_foreign_key("first_user_id", "users"),
        build_foreign_key("second_user_id", "users"),
        UniqueConstraint("org_id", "first_user_id", "second_user_id"),
        Index(None, "org_id", "second_user_id"),
        Index(None, "org_id", "last_activity_at"),
    )

    kind: Mapped[ConversationKind]
    # The team's or client's name.
    title: Mapped[str | None]
    # The members of a direct conversation, in id order.
    first_user_id: Mapped[UUID | None]
    second_user_id: Mapped[UUID | None]
    last_sequence: Mapped[int] = mapped_column(server_default=text("0"))
    # The time of the last message, or when staff opened a conversation without any.
    last_activity_at: Mapped[datetime | None]

    def get_client_id(self) -> UUID | None:
        return self.id if self.kind is ConversationKind.CLIENT else None


class Message(Versioned, SubmittedRecord):
    __tablename__ = "messages"
    __table_args__ = (
        build_foreign_key("conversation_id", "conversations"),
        build_foreign_key("author_id", "users"),
        build_foreign_key("media_id", "media_items"),
        UniqueConstraint("org_id", "conversation_id", "sequence"),
    )

    conversation_id: Mapped[UUID]
    # Counts from 1 in each conversation, without gaps.
    sequence: Mapped[int]
    body: Mapped[str]
    media_id: Mapped[UUID | None]
    # When the sender pressed Send, which precedes `received_at` for an offline message.
    sent_at: Mapped[datetime]

    attachment: Mapped[MediaItem | None] = relationship(lazy="joined", viewonly=True)


class ReadCursor(Versioned, TenantModel):
    """The user has read every message of the conversation up to `sequence`."""

    __tablename__ = "read_cursors"
    __table_args__ = (
        build_foreign_key("conversation_id", "conversations"),
        build_foreign_key("user_id", "users"),
        UniqueConstraint("org_id", "user_id", "conversation_id"),
        Index(None, "org_id", "conversation_id", "sequence"),
    )

    conversation_id: Mapped[UUID]
    user_id: Mapped[UUID]
    sequence: Mapped[int]
    read_at: Mapped[datetime]
