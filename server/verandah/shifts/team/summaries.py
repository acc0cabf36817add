"""Adds the names and evidence that a coordinator reads a shift with."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute

from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.shift_evidence import (
    ShiftConfirmation,
    TaskOutcome,
    TimeCorrectionRequest,
)
from verandah.models.shifts import ClockEvent, Shift, ShiftCorrection
from verandah.models.users import AuthSession, User

RecordT = TypeVar(
    "RecordT", ClockEvent, ShiftCorrection, TaskOutcome, ShiftConfirmation, TimeCorrectionRequest
)


@dataclass(frozen=True)
class StaffContact:
    id: UUID
    display_name: str
    phone: str | None
    last_sync_at: datetime | None


@dataclass(frozen=True)
class ShiftSummary:
    shift: Shift
    client_name: str
    # None for a vacant shift.
    worker: StaffContact | None


def find_staff_contacts(
    org_id: UUID, user_ids: Collection[UUID | None]
) -> dict[UUID, StaffContact]:
    last_sync_at = (
        select(func.max(AuthSession.last_sync_at))
        .where(AuthSession.org_id == User.org_id, AuthSession.user_id == User.id)
        .scalar_subquery()
    )
    rows = db.session.execute(
        select(User.id, User.display_name, User.phone, last_sync_at).where(
            User.org_id == org_id, User.id.in_(set(user_ids) - {None})
        )
    )
    return {row.id: StaffContact(*row) for row in rows}


def summarise_shifts(org_id: UUID, shifts: Sequence[Shift]) -> list[ShiftSummary]:
    workers = find_staff_contacts(org_id, {shift.worker_id for shift in shifts})
    clients = db.session.execute(
        select(Client.id, Client.full_name).where(
            Client.org_id == org_id, Client.id.in_({shift.client_id for shift in shifts})
        )
    )
    client_names = {client.id: client.full_name for client in clients}
    return [
        ShiftSummary(
            shift,
            client_names[shift.client_id],
            workers[shift.worker_id] if shift.worker_id else None,
        )
        for shift in shifts
    ]


def group_by_shift(
    model: type[RecordT],
    time_column: InstrumentedAttribute[datetime],
    org_id: UUID,
    shift_ids: Collection[UUID],
) -> dict[UUID, list[RecordT]]:
    """Return each shift's rows of `model`, oldest first."""
    records: dict[UUID, list[RecordT]] = defaultdict(list)
    for record in db.session.scalars(
        select(model)
        .where(model.org_id == org_id, model.shift_id.in_(shift_ids))
        .order_by(time_column)
    ):
        records[record.shift_id].append(record)
    return records
