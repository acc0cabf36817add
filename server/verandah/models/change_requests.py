from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from verandah.models.base import TenantModel, Versioned, build_foreign_key
from verandah.models.clients import Client
from verandah.models.shifts import Shift
from verandah.models.users import User


class ChangeRequestKind(StrEnum):
    RESCHEDULE = "reschedule"
    CANCEL = "cancel"
    OTHER = "other"


class ChangeRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class ChangeRequest(Versioned, TenantModel):
    __tablename__ = "change_requests"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("client_id", "clients"),
        build_foreign_key("requester_id", "users"),
        build_foreign_key("decided_by_id", "users"),
        CheckConstraint(
            "kind <> 'reschedule' OR (proposed_end > proposed_start) IS TRUE",
            name="reschedule_has_times",
        ),
        Index(None, "org_id", "shift_id"),
        Index(None, "org_id", "client_id"),
        Index(None, "org_id", "status", "created_at"),
        Index(None, "org_id", "created_at"),
        Index(None, "org_id", "original_start"),
        Index(
            "uq_change_requests_pending",
            "org_id",
            "shift_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    shift_id: Mapped[UUID]
    client_id: Mapped[UUID]
    requester_id: Mapped[UUID]
    kind: Mapped[ChangeRequestKind]
    # The shift's times when the request was made. Approval requires that they still hold.
    original_start: Mapped[datetime]
    original_end: Mapped[datetime]
    proposed_start: Mapped[datetime | None]
    proposed_end: Mapped[datetime | None]
    reason: Mapped[str]
    status: Mapped[ChangeRequestStatus] = mapped_column(default=ChangeRequestStatus.PENDING)
    response_note: Mapped[str | None]
    created_at: Mapped[datetime]
    # When the request was approved, declined or withdrawn.
    closed_at: Mapped[datetime | None]
    decided_by_id: Mapped[UUID | None]

    shift: Mapped[Shift] = relationship(viewonly=True)
    client: Mapped[Client] = relationship(viewonly=True)
    requester: Mapped[User] = relationship(
        foreign_keys="[ChangeRequest.org_id, ChangeRequest.requester_id]", viewonly=True
    )
