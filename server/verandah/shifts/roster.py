"""Tells workers about changes to their shifts."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from verandah.extensions import db
from verandah.models.notifications import NotificationKind
from verandah.models.organisations import Organisation
from verandah.models.shifts import Shift
from verandah.models.users import User
from verandah.notifications.service import create_notifications

EMAIL_LEAD_TIME = timedelta(hours=48)
# More changes than this at once, as in an imported roster, make one notification.
MAX_SEPARATE_NOTICE_COUNT = 3


@dataclass(frozen=True)
class RosterEntry:
    """The values of a shift that its worker plans around."""

    shift_id: UUID
    worker_id: UUID | None
    start_at: datetime
    end_at: datetime
    is_cancelled: bool
    client_id: UUID


@dataclass(frozen=True)
class RosterChange:
    # None for a new shift.
    previous: RosterEntry | None
    current: RosterEntry


@dataclass(frozen=True)
class _Notice:
    """A change, as the worker of `entry` is told of it."""

    kind: NotificationKind
    entry: RosterEntry
    # A shift that moves from tomorrow to next week is as urgent as one that moves to tomorrow.
    earliest_start_at: datetime
    latest_end_at: datetime


def build_roster_entry(shift: Shift) -> RosterEntry:
    return RosterEntry(
        shift.id,
        shift.worker_id,
        shift.start_at,
        shift.end_at,
        shift.cancelled_at is not None,
        shift.client_id,
    )


def notify_roster_changes(
    organisation: Organisation, changes: Iterable[RosterChange], now: datetime
) -> None:
    """Notify each worker of the changes to their shifts that have not ended."""
    notices: dict[UUID, list[_Notice]] = defaultdict(list)
    for change in changes:
        for notice in _describe_change(change):
            if notice.entry.worker_id is not None and notice.latest_end_at > now:
                notices[notice.entry.worker_id].append(notice)
    if not notices:
        return
    for worker in db.session.scalars(
        select(User).where(User.org_id == organisation.id, User.id.in_(notices.keys()))
    ).all():
        _notify_worker(worker, notices[worker.id], now + EMAIL_LEAD_TIME)


def _describe_change(change: RosterChange) -> Iterator[_Notice]:
    current = change.current
    previous = None if change.previous and change.previous.is_cancelled else change.previous
    if current.is_cancelled:
        if previous is not None:
            yield _build_notice(NotificationKind.SHIFT_CANCELLED, previous)
    elif previous is None or previous.worker_id != current.worker_id:
        if previous is not None:
            yield _build_notice(NotificationKind.SHIFT_UNASSIGNED, previous)
        yield _build_notice(NotificationKind.SHIFT_ASSIGNED, current)
    elif previous.client_id != current.client_id:
        yield _build_notice(NotificationKind.SHIFT_ASSIGNED, previous, current)
    elif (previous.start_at, previous.end_at) != (current.start_at, current.end_at):
        yield _build_notice(NotificationKind.SHIFT_MOVED, previous, current)


def _build_notice(kind: NotificationKind, *entries: RosterEntry) -> _Notice:
    """`entries` are the versions of the shift that concern one worker, oldest first."""
    return _Notice(
        kind,
        entries[-1],
        min(entry.start_at for entry in entries),
        max(entry.end_at for entry in entries),
    )


def _notify_worker(worker: User, notices: Sequence[_Notice], email_until: datetime) -> None:
    if len(notices) > MAX_SEPARATE_NOTICE_COUNT:
        is_urgent = any(notice.earliest_start_at <= email_until for notice in notices)
        create_notifications([worker], NotificationKind.ROSTER_CHANGED, send_email=is_urgent)
        return
    for notice in notices:
        create_notifications(
            [worker],
            notice.kind,
            record_id=notice.entry.shift_id,
            event_at=notice.entry.start_at,
            send_email=notice.earliest_start_at <= email_until,
        )
