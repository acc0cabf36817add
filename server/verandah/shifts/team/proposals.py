"""The times that accepting a review would record."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from verandah.models.shift_evidence import TimeCorrectionRequest
from verandah.models.shifts import ClockEvent, ClockEventKind, ReviewReason, Shift, ShiftReview

OUTSIDE_WINDOW_REASON = "Accepted a clock-in outside the rostered times."


@dataclass(frozen=True)
class WorkedTimes:
    worker_id: UUID
    clock_in_at: datetime
    clock_out_at: datetime | None
    reason: str


def propose_times(
    shift: Shift,
    review: ShiftReview,
    events: Sequence[ClockEvent],
    requests: Sequence[TimeCorrectionRequest],
) -> WorkedTimes | None:
    """`events` and `requests` are oldest first. None means that the times stay as they are."""
    if ReviewReason.TIME_CORRECTION in review.pending_reasons:
        request = requests[-1]
        return WorkedTimes(
            request.author_id, request.clock_in_at, request.clock_out_at, request.reason
        )
    if ReviewReason.OUTSIDE_WINDOW in review.pending_reasons and shift.clock_in_at is None:
        return _propose_clocked_times(
            [event for event in events if event.author_id == shift.worker_id]
        )
    return None


def _propose_clocked_times(events: Sequence[ClockEvent]) -> WorkedTimes | None:
    clock_in = next((event for event in events if event.kind is ClockEventKind.CLOCK_IN), None)
    if clock_in is None:
        return None
    clock_out_times = [
        event.occurred_at
        for event in events
        if event.kind is ClockEventKind.CLOCK_OUT and event.occurred_at > clock_in.occurred_at
    ]
    return WorkedTimes(
        clock_in.author_id,
        clock_in.occurred_at,
        min(clock_out_times, default=None),
        OUTSIDE_WINDOW_REASON,
    )
