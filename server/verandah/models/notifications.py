from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import TenantModel, Versioned, build_foreign_key


class NotificationKind(StrEnum):
    """The comment above each group says what `Notification.record_id` names."""

    # The incident's original note.
    INCIDENT_REPORTED = "incident_reported"
    INCIDENT_ESCALATED = "incident_escalated"
    INCIDENT_ACKNOWLEDGED = "incident_acknowledged"
    INCIDENT_DEADLINE = "incident_deadline"
    # The shift.
    SHIFT_ASSIGNED = "shift_assigned"
    SHIFT_MOVED = "shift_moved"
    SHIFT_CANCELLED = "shift_cancelled"
    SHIFT_UNASSIGNED = "shift_unassigned"
    SHIFT_TIMES_CORRECTED = "shift_times_corrected"
    CHANGE_REQUEST_APPROVED = "change_request_approved"
    CHANGE_REQUEST_DECLINED = "change_request_declined"
    # The change request.
    CHANGE_REQUESTED = "change_requested"
    # The feedback.
    FEEDBACK_RECEIVED = "feedback_received"
    FEEDBACK_ANSWERED = "feedback_answered"
    # The document.
    DOCUMENT_PUBLISHED = "document_published"
    # No record: one notification for many changed shifts.
    ROSTER_CHANGED = "roster_changed"


class Notification(Versioned, TenantModel):
    """It holds no text: the app words it from `kind`."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_foreign_key("user_id", "users"),
        Index(None, "org_id", "user_id", "created_at"),
        Index(None, "org_id", "created_at"),
        Index(
            "ix_notifications_undelivered", "org_id", postgresql_where=text("delivered_at IS NULL")
        ),
    )

    user_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    record_id: Mapped[UUID | None]
    client_id: Mapped[UUID | None]
    # The time that the notification is about, such as a shift's start or a deadline.
    event_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    delivered_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]


class QueuedEmail(TenantModel):
    """An unsent email. The row is deleted once it is sent."""

    __tablename__ = "queued_emails"
    __table_args__ = (Index(None, "org_id", "next_attempt_at"),)

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SocketConnection(TenantModel):
    """An open socket, so that any process can tell who is connected and can close it."""

    __tablename__ = "socket_connections"
    __table_args__ = (Index(None, "org_id", "user_id"),)

    auth_session_id: Mapped[UUID]
    user_id: Mapped[UUID]
    # Socket.IO's session id.
    sid: Mapped[str]
    connected_at: Mapped[datetime]
