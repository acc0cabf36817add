"""Named locks, for work that has no row to lock yet."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from verandah.extensions import db


def acquire_lock(org_id: UUID, name: str) -> None:
    """Wait for the organisation's lock `name`, and hold it until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(_build_lock_key(org_id, name))))


def try_acquire_lock(org_id: UUID, name: str) -> bool:
    key = _build_lock_key(org_id, name)
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(key))))


def _build_lock_key(org_id: UUID, name: str) -> ColumnElement[int]:
    return func.hashtextextended(f"{org_id}/{name}", 0)
