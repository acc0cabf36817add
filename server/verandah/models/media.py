from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from verandah.models.base import TenantModel, Versioned, build_foreign_key


class MediaKind(StrEnum):
    PHOTO = "photo"
    DOCUMENT = "document"


class MediaItem(Versioned, TenantModel):
    """An uploaded file: part of a client's record, or an attachment in a conversation."""

    __tablename__ = "media_items"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        build_foreign_key("note_id", "notes"),
        build_foreign_key("uploader_id", "users"),
        Index(None, "org_id", "client_id", "created_at", "id"),
        Index(
            None, "org_id", "conversation_id", postgresql_where=text("conversation_id IS NOT NULL")
        ),
    )
    is_append_only = True

    client_id: Mapped[UUID | None]
    note_id: Mapped[UUID | None]
    form_response_id: Mapped[UUID | None]
    conversation_id: Mapped[UUID | None]
    uploader_id: Mapped[UUID]
    kind: Mapped[MediaKind]
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    caption: Mapped[str | None]
    storage_key: Mapped[str]
    payload_hash: Mapped[str]
    # When the file was captured, by the phone's corrected clock.
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]

    @property
    def thumbnail_key(self) -> str:
        """Only a photo has an object under this key."""
        return f"{self.storage_key}-thumbnail"
