"""Derives a shift's status and clock times from its evidence."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from verandah.audit import update_record
from verandah.models.shifts import (
    ClockEvent,
    ClockEventKind,
    ReviewReason,
    Shift,
    ShiftCorrection,
    ShiftStatus,
)
from verandah.shifts.records import group_by_shift
from verandah.shifts.reviews import clear_review_reasons, open_shift_reviews

CLOCK_IN_LEAD_TIME = timedelta(minutes=15)
MISSED_DELAY = timedelta(minutes=60)
CLOCK_OUT_GRACE_PERIOD = timedelta(hours=4)


def is_in_clock_in_window(shift: Shift, occurred_at: datetime) -> bool:
    return shift.start_at - CLOCK_IN_LEAD_TIME <= occurred_at <= shift.end_at


def derive_shift_state(
    shift: Shift,
    events: Sequence[ClockEvent],
    corrections: Sequence[ShiftCorrection],
    now: datetime,
) -> dict[str, Any]:
    """Return the derived columns of `shift`. Only its current worker's evidence counts."""
    clock_in = _find_first_event(shift, events, ClockEventKind.CLOCK_IN)
    clock_out = _find_first_event(shift, events, ClockEventKind.CLOCK_OUT)
    clock_in_at = clock_in.occurred_at if clock_in else None
    clock_out_at = clock_out.occurred_at if clock_out else None
    correction = max(
        (correction for correction in corrections if correction.worker_id == shift.worker_id),
        key=lambda correction: correction.created_at,
        default=None,
    )
    if correction is not None:
        clock_in_at = correction.clock_in_at
        clock_out_at = correction.clock_out_at or clock_out_at

    if shift.cancelled_at is not None:
        status = ShiftStatus.CANCELLED
    elif clock_in_at is not None:
        status = ShiftStatus.COMPLETED if clock_out_at else ShiftStatus.IN_PROGRESS
    elif now >= shift.start_at + MISSED_DELAY:
        status = ShiftStatus.MISSED
    else:
        status = ShiftStatus.SCHEDULED

    return {
        "status": status,
        "clock_in_at": clock_in_at,
        "clock_out_at": clock_out_at,
        "clock_in_lat": clock_in.lat if clock_in else None,
        "clock_in_lng": clock_in.lng if clock_in else None,
        "clock_in_distance_m": clock_in.distance_m if clock_in else None,
        "clock_out_distance_m": clock_out.distance_m if clock_out else None,
        "location_flag": clock_in.location_flag if clock_in else None,
    }


def update_shift_states(org_id: UUID, shifts: Collection[Shift], now: datetime) -> None:
    """Store the derived columns of `shifts`, which the caller has locked.

    It also clears each review reason that the new state answers, and opens a review if a roster
    change has displaced a clock-in.
    Call it after any change to a shift's times, worker, cancellation or evidence.
    """
    if not shifts:
        return
    shift_ids = [shift.id for shift in shifts]
    events = group_by_shift(ClockEvent, ClockEvent.occurred_at, org_id, shift_ids)
    corrections = group_by_shift(ShiftCorrection, ShiftCorrection.created_at, org_id, shift_ids)
    answered_reasons, new_reasons = {}, {}
    for shift in shifts:
        state = derive_shift_state(shift, events[shift.id], corrections[shift.id], now)
        if _is_clock_in_displaced(shift, state):
            new_reasons[shift.id] = [ReviewReason.SHIFT_CHANGED]
        if update_record(shift, **state):
            answered_reasons[shift.id] = _get_answered_reasons(shift)
    clear_review_reasons(org_id, answered_reasons, now)
    open_shift_reviews(org_id, new_reasons, now)


def _is_clock_in_displaced(shift: Shift, state: dict[str, Any]) -> bool:
    """Return whether `state` cancels or reassigns a shift that has a clock-in."""
    is_newly_cancelled = (
        state["status"] is ShiftStatus.CANCELLED and shift.status is not ShiftStatus.CANCELLED
    )
    return shift.clock_in_at is not None and (is_newly_cancelled or state["clock_in_at"] is None)


def _get_answered_reasons(shift: Shift) -> set[ReviewReason]:
    """Return the reasons that a late sync or a roster change has shown to be no problem."""
    reasons = set()
    if shift.status is not ShiftStatus.MISSED:
        reasons.add(ReviewReason.MISSED)
    if shift.clock_out_at and shift.clock_out_at < shift.end_at + CLOCK_OUT_GRACE_PERIOD:
        reasons.add(ReviewReason.NO_CLOCK_OUT)
    return reasons


def _find_first_event(
    shift: Shift, events: Sequence[ClockEvent], kind: ClockEventKind
) -> ClockEvent | None:
    return min(
        (
            event
            for event in events
            if event.is_counted and event.kind is kind and event.author_id == shift.worker_id
        ),
        key=lambda event: event.occurred_at,
        default=None,
    )
