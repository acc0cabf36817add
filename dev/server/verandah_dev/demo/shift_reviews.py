"""Three of Sam's recent shifts that a coordinator has to review."""

from datetime import time, timedelta

from verandah.models.shift_evidence import TimeCorrectionRequest
from verandah.models.shifts import ClockEventKind, LocationFlag, ReviewReason, Shift
from verandah.shifts.reviews import open_shift_reviews
from verandah_dev.demo.context import Demo
from verandah_dev.demo.roster import (
    add_clock_event,
    add_unclocked_shift,
    build_evidence_values,
    derive_states,
)


def add_shift_reviews(demo: Demo) -> None:
    if not demo.is_new:
        return
    outside = _add_shift(demo, "outside", "tom", -1, time(18, 30))
    add_clock_event(
        demo,
        outside,
        ClockEventKind.CLOCK_IN,
        outside.start_at,
        lat=-33.916,
        distance_m=800,
        location_flag=LocationFlag.OUTSIDE,
        reason="We are meeting somewhere else: boccia at the sports centre",
    )
    add_clock_event(demo, outside, ClockEventKind.CLOCK_OUT, outside.end_at)

    forgotten = _add_shift(demo, "forgotten", "tom", -3, time(18, 30))
    add_clock_event(demo, forgotten, ClockEventKind.CLOCK_IN, forgotten.start_at)
    add_clock_event(
        demo, forgotten, ClockEventKind.CLOCK_OUT, forgotten.end_at + timedelta(minutes=95)
    )
    demo.add(
        TimeCorrectionRequest,
        "forgotten",
        **build_evidence_values(forgotten),
        recorded_at=forgotten.end_at + timedelta(minutes=97),
        clock_in_at=forgotten.start_at,
        clock_out_at=forgotten.end_at + timedelta(minutes=5),
        reason="I forgot to clock out until I got home.",
    )

    missed = _add_shift(demo, "missed", "henry", -2, time(16))
    derive_states(demo)
    for shift, reason, author_id in (
        (outside, ReviewReason.OUTSIDE_SITE, outside.worker_id),
        (forgotten, ReviewReason.TIME_CORRECTION, forgotten.worker_id),
        (missed, ReviewReason.MISSED, None),
    ):
        open_shift_reviews(demo.organisation.id, {shift.id: [reason]}, shift.end_at, author_id)


def _add_shift(demo: Demo, key: str, client_key: str, day_offset: int, start_time: time) -> Shift:
    start_at = demo.get_local_time(day_offset, start_time)
    demo.shifts[key] = add_unclocked_shift(demo, key, "sam.taylor", client_key, start_at, 1.5)
    return demo.shifts[key]
