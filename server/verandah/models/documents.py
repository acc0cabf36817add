from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from verandah.models.base import TenantModel, Versioned, build_foreign_key


class DocumentKind(StrEnum):
    CARE_PLAN = "care_plan"
    SERVICE_AGREEMENT = "service_agreement"
    STATEMENT = "statement"
    OTHER = "other"


class Document(Versioned, TenantModel):
    """A PDF that the provider publishes for a client. A withdrawn one is retained."""

    __tablename__ = "documents"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        Index(None, "org_id", "external_id"),
        Index(None, "org_id", "client_id"),
    )

    external_id: Mapped[str | None]
    client_id: Mapped[UUID]
    kind: Mapped[DocumentKind]
    title: Mapped[str]
    # Plain language, for people who cannot read the PDF.
    summary: Mapped[str | None]
    storage_key: Mapped[str]
    size_bytes: Mapped[int]
    content_hash: Mapped[str]
    published_at: Mapped[datetime]
    withdrawn_at: Mapped[datetime | None]


class DocumentRead(Versioned, TenantModel):
    """Records that a user has opened a document."""

    __tablename__ = "document_reads"
    __table_args__ = (
        build_foreign_key("document_id", "documents"),
        build_foreign_key("user_id", "users"),
        UniqueConstraint("org_id", "user_id", "document_id"),
    )
    is_append_only = True

    user_id: Mapped[UUID]
    document_id: Mapped[UUID]
    read_at: Mapped[datetime]
