"""Adds the names and contact details that a coordinator reads a shift with."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from verandah.extensions import db
from verandah.models.shifts import Shift
from verandah.models.users import AuthSession, User
from verandah.names import find_client_names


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
    client_names = find_client_names(org_id, {shift.client_id for shift in shifts})
    return [
        ShiftSummary(
            shift,
            client_names[shift.client_id],
            workers[shift.worker_id] if shift.worker_id else None,
        )
        for shift in shifts
    ]
