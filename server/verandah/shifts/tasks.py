from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, exists, select

from verandah.database import build_enum_literal
from verandah.extensions import db
from verandah.jobs import PeriodicJob
from verandah.models.organisations import Organisation
from verandah.models.shifts import ReviewReason, Shift, ShiftReview, ShiftStatus
from verandah.shifts.reviews import open_shift_reviews
from verandah.shifts.status import CLOCK_OUT_GRACE_PERIOD, MISSED_DELAY, update_shift_states

BATCH_SIZE = 2000
# An older shift without a clock-in is imported history, not something to follow up.
MAX_MISSED_REVIEW_AGE = timedelta(days=7)


def mark_missed_shifts(organisation: Organisation, now: datetime) -> None:
    shifts = _lock_batch(
        organisation,
        Shift.status == build_enum_literal(ShiftStatus.SCHEDULED),
        Shift.start_at <= now - MISSED_DELAY,
    )
    update_shift_states(organisation.id, shifts, now)
    reasons = {
        shift.id: [ReviewReason.MISSED]
        for shift in shifts
        if shift.status is ShiftStatus.MISSED and shift.start_at > now - MAX_MISSED_REVIEW_AGE
    }
    open_shift_reviews(organisation.id, reasons, now)


def review_missing_clock_outs(organisation: Organisation, now: datetime) -> None:
    is_reviewed = exists().where(
        ShiftReview.org_id == Shift.org_id,
        ShiftReview.shift_id == Shift.id,
        ShiftReview.reasons.contains([ReviewReason.NO_CLOCK_OUT.value]),
    )
    shifts = _lock_batch(
        organisation,
        Shift.status == build_enum_literal(ShiftStatus.IN_PROGRESS),
        Shift.end_at <= now - CLOCK_OUT_GRACE_PERIOD,
        ~is_reviewed,
    )
    reasons = {shift.id: [ReviewReason.NO_CLOCK_OUT] for shift in shifts}
    open_shift_reviews(organisation.id, reasons, now)


def _lock_batch(organisation: Organisation, *conditions: ColumnElement[bool]) -> list[Shift]:
    """Skip shifts that a request has locked; the next run takes them."""
    return list(
        db.session.scalars(
            select(Shift)
            .where(Shift.org_id == organisation.id, *conditions)
            .order_by(Shift.start_at.desc())
            .limit(BATCH_SIZE)
            .with_for_update(key_share=True, skip_locked=True)
        )
    )


PERIODIC_JOBS = [
    PeriodicJob(mark_missed_shifts, timedelta(minutes=1)),
    PeriodicJob(review_missing_clock_outs, timedelta(minutes=5)),
]
