from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, FetchedValue, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import SubmittedRecord, TenantModel, Versioned, build_foreign_key


class ShiftStatus(StrEnum):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    MISSED = "missed"
    CANCELLED = "cancelled"


class LocationFlag(StrEnum):
    OK = "ok"
    OUTSIDE = "outside"
    UNAVAILABLE = "unavailable"


class Shift(Versioned, TenantModel):
    __tablename__ = "shifts"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        build_foreign_key("worker_id", "users"),
        UniqueConstraint("org_id", "external_id"),
        CheckConstraint("end_at > start_at", name="end_after_start"),
        Index(None, "org_id", "worker_id", "end_at"),
        Index(None, "org_id", "client_id", "start_at"),
        Index(None, "org_id", "start_at", "end_at"),
        Index(
            "ix_shifts_scheduled",
            "org_id",
            "start_at",
            postgresql_where=text("status = 'scheduled'"),
        ),
        Index(
            "ix_shifts_in_progress",
            "org_id",
            "worker_id",
            postgresql_where=text("status = 'in_progress'"),
        ),
    )

    external_id: Mapped[str | None]
    client_id: Mapped[UUID]
    # None for a vacant shift.
    worker_id: Mapped[UUID | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    tasks: Mapped[list[str]] = mapped_column(default=list)
    support_item: Mapped[str | None]
    form_template_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # An outing's address and coordinates replace the client's.
    address: Mapped[str | None]
    site_lat: Mapped[float | None]
    site_lng: Mapped[float | None]
    cancelled_at: Mapped[datetime | None]
    # Set by a trigger when `start_at`, `end_at` or `client_id` changes.
    rescheduled_at: Mapped[datetime | None] = mapped_column(server_onupdate=FetchedValue())

    # The remaining columns are derived; only `shifts.status.update_shift_states` writes them.
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.SCHEDULED)
    clock_in_at: Mapped[datetime | None]
    clock_out_at: Mapped[datetime | None]
    clock_in_lat: Mapped[float | None]
    clock_in_lng: Mapped[float | None]
    clock_in_distance_m: Mapped[int | None]
    clock_out_distance_m: Mapped[int | None]
    location_flag: Mapped[LocationFlag | None]


class ShiftAssignment(TenantModel):
    """Every worker and client that a shift has had. A trigger on `shifts` adds the rows."""

    __tablename__ = "shift_assignments"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        UniqueConstraint("org_id", "shift_id", "worker_id", "client_id"),
        Index(None, "org_id", "worker_id", "client_id"),
    )
    is_append_only = True

    shift_id: Mapped[UUID]
    worker_id: Mapped[UUID]
    client_id: Mapped[UUID]


class ClockEventKind(StrEnum):
    CLOCK_IN = "clock_in"
    CLOCK_OUT = "clock_out"


class ClockEvent(SubmittedRecord):
    __tablename__ = "clock_events"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("author_id", "users"),
        Index(None, "org_id", "shift_id"),
    )

    shift_id: Mapped[UUID]
    kind: Mapped[ClockEventKind]
    occurred_at: Mapped[datetime]
    device_time: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_m: Mapped[int | None]
    location_flag: Mapped[LocationFlag]
    reason: Mapped[str | None]
    # Whether the event counts towards the shift's status; false for a clock-in outside the
    # window. It is stored because a later roster change must not invalidate the event.
    is_counted: Mapped[bool]


class ShiftCorrection(Versioned, TenantModel):
    """A coordinator's times for one worker's shift. The latest one applies."""

    __tablename__ = "shift_corrections"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("worker_id", "users"),
        build_foreign_key("coordinator_id", "users"),
        Index(None, "org_id", "shift_id"),
    )
    is_append_only = True

    shift_id: Mapped[UUID]
    worker_id: Mapped[UUID]
    coordinator_id: Mapped[UUID]
    clock_in_at: Mapped[datetime]
    clock_out_at: Mapped[datetime | None]
    reason: Mapped[str]
    created_at: Mapped[datetime]


class ReviewReason(StrEnum):
    """Most urgent first: the first reasons can mean that a person is without support."""

    CLIENT_ABSENT = "client_absent"
    MISSED = "missed"
    NO_CLOCK_OUT = "no_clock_out"
    SHIFT_CHANGED = "shift_changed"
    TIME_CORRECTION = "time_correction"
    OUTSIDE_SITE = "outside_site"
    OUTSIDE_WINDOW = "outside_window"
    IMPLAUSIBLE_TIME = "implausible_time"
    LOCATION_UNAVAILABLE = "location_unavailable"


class ReviewStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    CORRECTED = "corrected"
    # Evidence that arrived later answered every reason.
    CLEARED = "cleared"


class ShiftReview(Versioned, TenantModel):
    """A shift's problems for a coordinator. A new problem reopens it."""

    __tablename__ = "shift_reviews"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("evidence_author_id", "users"),
        build_foreign_key("resolved_by_id", "users"),
        UniqueConstraint("org_id", "shift_id"),
        Index(
            "ix_shift_reviews_open",
            "org_id",
            "opened_at",
            postgresql_where=text("status = 'open'"),
        ),
    )

    shift_id: Mapped[UUID]
    # Values of `ReviewReason`.
    reasons: Mapped[list[str]]
    # Those of `reasons` that arose after the last decision.
    pending_reasons: Mapped[list[str]] = mapped_column(default=list)
    # Who sent the latest evidence that added a reason. None if only jobs added reasons.
    evidence_author_id: Mapped[UUID | None]
    status: Mapped[ReviewStatus]
    # When the latest reason arose.
    opened_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolved_by_id: Mapped[UUID | None]

    @property
    def pending_reasons_by_urgency(self) -> list[ReviewReason]:
        return [reason for reason in ReviewReason if reason in self.pending_reasons]
