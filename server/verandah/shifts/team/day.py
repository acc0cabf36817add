"""One day of a team's shifts."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, and_, func, or_

from verandah.access.caller import Caller
from verandah.access.team_shifts import select_team_shifts
from verandah.extensions import db
from verandah.models.shifts import Shift, ShiftStatus
from verandah.pagination import PagePosition, fetch_page
from verandah.shifts.schemas import MAX_SHIFT_DURATION
from verandah.shifts.team.summaries import ShiftSummary, summarise_shifts

LATE_DELAY = timedelta(minutes=5)


class ShiftProgress(StrEnum):
    NOT_STARTED = "not_started"
    LATE = "late"
    IN_PROGRESS = "in_progress"
    DONE = "done"


@dataclass(frozen=True)
class TeamDay:
    counts: dict[str, int]
    late_before: datetime
    items: list[ShiftSummary]
    next_cursor: str | None


def get_team_day(
    caller: Caller,
    *,
    day: date,
    progress: ShiftProgress | None,
    cursor: PagePosition | None,
    limit: int,
) -> TeamDay:
    """Return the counts of the whole day, and one page of its shifts by start time."""
    day_start = datetime.combine(day, time(), caller.organisation.zone_info)
    shifts = select_team_shifts(caller.viewer).where(
        # Bounds the index scan for shifts that started on an earlier day.
        Shift.start_at > day_start - MAX_SHIFT_DURATION,
        Shift.start_at < day_start + timedelta(days=1),
        Shift.end_at > day_start,
        Shift.status != ShiftStatus.CANCELLED,
    )
    late_before = caller.now - LATE_DELAY
    conditions = _build_progress_conditions(late_before)
    counts = db.session.execute(
        shifts.with_only_columns(
            *(func.count().filter(condition).label(name) for name, condition in conditions.items())
        )
    ).one()
    if progress is not None:
        shifts = shifts.where(conditions[progress])
    page = fetch_page(shifts, Shift.start_at, cursor=cursor, limit=limit, oldest_first=True)
    summaries = summarise_shifts(caller.user.org_id, page.items)
    return TeamDay(counts._asdict(), late_before, summaries, page.next_cursor)


def _build_progress_conditions(late_before: datetime) -> dict[ShiftProgress, ColumnElement[bool]]:
    is_scheduled = Shift.status == ShiftStatus.SCHEDULED
    return {
        ShiftProgress.NOT_STARTED: and_(is_scheduled, Shift.start_at >= late_before),
        ShiftProgress.LATE: or_(
            and_(is_scheduled, Shift.start_at < late_before), Shift.status == ShiftStatus.MISSED
        ),
        ShiftProgress.IN_PROGRESS: Shift.status == ShiftStatus.IN_PROGRESS,
        ShiftProgress.DONE: Shift.status == ShiftStatus.COMPLETED,
    }
