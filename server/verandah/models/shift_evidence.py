"""What a worker records about a shift, apart from its clock events."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import SubmittedRecord, Versioned, build_foreign_key


class ShiftEvidence(Versioned, SubmittedRecord):
    """Of an author's rows about the same thing, the one with the latest `recorded_at` applies."""

    __abstract__ = True

    shift_id: Mapped[UUID]
    recorded_at: Mapped[datetime]


class TaskOutcome(ShiftEvidence):
    __tablename__ = "task_outcomes"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("author_id", "users"),
        Index(None, "org_id", "shift_id"),
    )

    # The task's text, because the roster can reorder or replace `Shift.tasks`.
    task: Mapped[str]
    # The count of earlier tasks in the shift that have the same text.
    occurrence: Mapped[int] = mapped_column(default=0)
    is_done: Mapped[bool]
    # Why the task was not done. None if it was done, or if the worker only removed its tick.
    reason: Mapped[str | None]


class ShiftOutcome(StrEnum):
    DELIVERED = "delivered"
    CLIENT_ABSENT = "client_absent"


class ConfirmationMethod(StrEnum):
    SIGNATURE = "signature"
    TYPED_NAME = "typed_name"
    NOT_CONFIRMED = "not_confirmed"


class ConfirmerRole(StrEnum):
    CLIENT = "client"
    REPRESENTATIVE = "representative"


class ShiftConfirmation(ShiftEvidence):
    """The answers to the clock-out questions."""

    __tablename__ = "shift_confirmations"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("author_id", "users"),
        Index(None, "org_id", "shift_id"),
    )

    outcome: Mapped[ShiftOutcome]
    travel_to_client_km: Mapped[Decimal] = mapped_column(Numeric(5, 1), default=Decimal(0))
    travel_with_client_km: Mapped[Decimal] = mapped_column(Numeric(5, 1), default=Decimal(0))
    method: Mapped[ConfirmationMethod]
    confirmer_role: Mapped[ConfirmerRole | None]
    confirmer_name: Mapped[str | None]
    # SVG path data.
    signature: Mapped[str | None]
    # Why nobody confirmed, or what the worker did about an absent client.
    reason: Mapped[str | None]


class TimeCorrectionRequest(ShiftEvidence):
    """A worker's own times. They apply only once a coordinator accepts them."""

    __tablename__ = "time_correction_requests"
    __table_args__ = (
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("author_id", "users"),
        Index(None, "org_id", "shift_id"),
    )

    clock_in_at: Mapped[datetime]
    # None while the worker is still on the shift.
    clock_out_at: Mapped[datetime | None]
    reason: Mapped[str]
