from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, relationship

from verandah.models.base import TenantModel, build_foreign_key
from verandah.models.clients import Client
from verandah.models.users import User


class FeedbackKind(StrEnum):
    COMPLIMENT = "compliment"
    SUGGESTION = "suggestion"
    COMPLAINT = "complaint"


class Feedback(TenantModel):
    """A client's or nominee's feedback to the provider. Workers never see it."""

    __tablename__ = "feedback"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        build_foreign_key("author_id", "users"),
        build_foreign_key("acknowledged_by_id", "users"),
        Index(None, "org_id", "client_id"),
        Index(None, "org_id", "created_at"),
    )

    client_id: Mapped[UUID]
    author_id: Mapped[UUID]
    kind: Mapped[FeedbackKind]
    body: Mapped[str]
    created_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[UUID | None]
    reply: Mapped[str | None]

    client: Mapped[Client] = relationship(viewonly=True)
    author: Mapped[User] = relationship(
        foreign_keys="[Feedback.org_id, Feedback.author_id]", viewonly=True
    )
