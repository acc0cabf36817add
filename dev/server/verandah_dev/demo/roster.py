"""A week of shifts either side of today, and today's shifts around the current time."""

from datetime import datetime, time, timedelta
from decimal import Decimal
from typing import Any

from sqlalchemy import exists, select

from verandah.extensions import db
from verandah.models.notes import Note, NoteType
from verandah.models.shift_evidence import (
    ConfirmationMethod,
    ConfirmerRole,
    ShiftConfirmation,
    ShiftOutcome,
    TaskOutcome,
)
from verandah.models.shifts import ClockEvent, ClockEventKind, LocationFlag, Shift
from verandah.shifts.status import update_shift_states
from verandah_dev.demo.context import Demo

TASKS = {
    "maggie": ["Shower and dress", "Make breakfast together", "Walk to the library", "Laundry"],
    "tom": ["Shower and dress", "Pack lunch", "Charge the wheelchair"],
    "luca": ["Train practice to Petersham", "Shop with a list", "Cook dinner"],
    "henry": ["Prepare lunch", "Vacuum and mop", "Water the plants"],
    "ruth": ["Shower and dress", "Prepare breakfast"],
}

NOTE_BODIES = {
    "maggie": [
        "Maggie walked to the corner and back with her walker, with one rest. She chose "
        "scrambled eggs and did the stirring herself.",
        "A quieter visit; Maggie slept poorly. We did the laundry together and left the library "
        "for next time. Her books are due back this week.",
    ],
    "tom": [
        "Tom was ready ten minutes before his bus. The left brake on his shower chair is stiff, "
        "and he has booked a repair.",
        "The hoist transfers went smoothly. Tom asked about Saturday boccia sessions in Tempe.",
    ],
    "luca": [
        "Luca tapped on and found the right platform with no prompts. He bought five of the six "
        "things on his list.",
        "The shops were busy, so Luca used his headphones. He made pasta and cleaned up after.",
    ],
    "henry": ["Henry ate all of his lunch and repotted two chilli plants. Floors are done."],
}

# Day offsets, worker, client, start time and hours.
WEEKLY_SHIFTS = [
    ((-4, -2, -1, 1, 3, 5, 7), "priya.nair", "tom", time(6, 30), 1.75),
    ((-4, -2, 1, 3, 4, 7), "priya.nair", "maggie", time(9), 2.5),
    ((-2, 3, 7), "priya.nair", "luca", time(13), 3),
    ((-3, -1, 2, 6), "sam.taylor", "maggie", time(9), 2.5),
    ((-3, -1, 2, 5), "sam.taylor", "henry", time(12), 2),
    ((-1, 1, 4), "sam.taylor", "luca", time(15), 3),
]

# Key, worker, client, minutes from now to the start, hours, and the start time that replaces one
# at night. The first two have none, so that there is always a shift to view and one to clock.
CURRENT_SHIFTS = [
    ("finished", "priya.nair", "tom", -150, 1.75, None),
    ("next", "priya.nair", "maggie", 10, 1.5, None),
    ("later", "priya.nair", "luca", 120, 3, time(12)),
    ("teammate", "sam.taylor", "henry", 180, 2, time(10)),
    ("evening", "sam.taylor", "maggie", 720, 1, time(7)),
    ("coordinator", "dana.wright", "henry", 330, 1, time(13)),
]
DAY_START, DAY_END = time(6), time(22)


def add_roster(demo: Demo) -> None:
    """`demo.shifts` gains the keys of CURRENT_SHIFTS, and keys such as "maggie+3" by day."""
    for day_offsets, username, client_key, start_time, hours in WEEKLY_SHIFTS:
        for day_offset in day_offsets:
            start_at = demo.get_local_time(day_offset, start_time)
            key = f"{client_key}-{start_at:%Y%m%d}"
            shift = _add_shift(demo, key, username, client_key, start_at, hours)
            demo.shifts[f"{client_key}{day_offset:+d}"] = shift
    for key, username, client_key, start_minutes, hours, daytime_start in CURRENT_SHIFTS:
        start_at = get_current_start(demo, start_minutes, daytime_start)
        add_current_shift(demo, key, username, client_key, start_at, hours)
    derive_states(demo)


def add_unclocked_shift(
    demo: Demo, key: str, username: str, client_key: str, start_at: datetime, hours: float
) -> Shift:
    return demo.add(
        Shift,
        key,
        external_id=key,
        client_id=demo.clients[client_key].id,
        worker_id=demo.users[username].id,
        start_at=start_at,
        end_at=start_at + timedelta(hours=hours),
        tasks=TASKS[client_key],
        support_item="01_011_0107_1_1",
    )


def add_clock_event(
    demo: Demo, shift: Shift, kind: ClockEventKind, occurred_at: datetime, **overrides: Any
) -> None:
    client = next(client for client in demo.clients.values() if client.id == shift.client_id)
    values = {
        "lat": client.site_lat,
        "lng": client.site_lng,
        "accuracy_m": 10,
        "distance_m": 14,
        "location_flag": LocationFlag.OK,
    }
    demo.add(
        ClockEvent,
        f"{shift.external_id}/{kind}",
        **build_evidence_values(shift),
        **values | overrides,
        kind=kind,
        occurred_at=occurred_at,
        device_time=occurred_at,
        is_counted=True,
    )


def build_evidence_values(shift: Shift) -> dict[str, Any]:
    return {
        "author_id": shift.worker_id,
        "payload_hash": "demo",
        "received_at": shift.end_at,
        "shift_id": shift.id,
    }


def get_current_start(
    demo: Demo, start_minutes: int, daytime_start: time | None = None
) -> datetime:
    """Return the time `start_minutes` from now, unless `daytime_start` replaces it."""
    start_at = demo.now.replace(second=0, microsecond=0) + timedelta(minutes=start_minutes)
    if daytime_start is not None and start_at < demo.get_local_time(0, DAY_START):
        return demo.get_local_time(0, daytime_start)
    if daytime_start is not None and start_at >= demo.get_local_time(0, DAY_END):
        return demo.get_local_time(1, daytime_start)
    return start_at


def add_current_shift(
    demo: Demo, key: str, username: str, client_key: str, start_at: datetime, hours: float
) -> None:
    """Move the shift that an earlier start left unused, or else add one."""
    shift = _find_reusable_shift(demo, key, start_at)
    if shift is None:
        shift = _add_shift(
            demo, f"{key}-{start_at:%Y%m%d%H%M}", username, client_key, start_at, hours
        )
    elif start_at > demo.now:
        shift.start_at, shift.end_at = start_at, start_at + timedelta(hours=hours)
    demo.shifts[key] = shift


def derive_states(demo: Demo) -> None:
    db.session.flush()
    update_shift_states(demo.organisation.id, list(demo.shifts.values()), demo.now)


def _find_reusable_shift(demo: Demo, key: str, start_at: datetime) -> Shift | None:
    if demo.is_new:
        return None
    is_used = exists().where(ClockEvent.org_id == Shift.org_id, ClockEvent.shift_id == Shift.id)
    is_reusable = (
        ~is_used if start_at > demo.now else Shift.start_at > start_at - timedelta(hours=6)
    )
    return db.session.scalars(
        select(Shift).where(
            Shift.org_id == demo.organisation.id,
            Shift.external_id.startswith(f"{key}-"),
            Shift.cancelled_at.is_(None),
            is_reusable,
        )
    ).first()


def _add_shift(
    demo: Demo, key: str, username: str, client_key: str, start_at: datetime, hours: float
) -> Shift:
    shift = add_unclocked_shift(demo, key, username, client_key, start_at, hours)
    if shift.end_at < demo.now and shift.clock_in_at is None and shift.worker_id is not None:
        _add_evidence(demo, key, shift, client_key)
    return shift


def _add_evidence(demo: Demo, key: str, shift: Shift, client_key: str) -> None:
    add_clock_event(demo, shift, ClockEventKind.CLOCK_IN, shift.start_at - timedelta(minutes=3))
    add_clock_event(demo, shift, ClockEventKind.CLOCK_OUT, shift.end_at + timedelta(minutes=2))
    values = build_evidence_values(shift)
    for task in shift.tasks:
        demo.add(
            TaskOutcome,
            f"{key}/{task}",
            **values,
            recorded_at=shift.end_at,
            task=task,
            is_done=True,
        )
    demo.add(
        ShiftConfirmation,
        key,
        **values,
        recorded_at=shift.end_at + timedelta(minutes=3),
        outcome=ShiftOutcome.DELIVERED,
        travel_to_client_km=Decimal("6.5"),
        method=ConfirmationMethod.TYPED_NAME,
        confirmer_role=ConfirmerRole.CLIENT,
        confirmer_name=demo.clients[client_key].full_name,
    )
    bodies = NOTE_BODIES[client_key]
    demo.add(
        Note,
        key,
        **values,
        client_id=shift.client_id,
        type=NoteType.PROGRESS,
        body=bodies[shift.start_at.toordinal() % len(bodies)],
        thread_author_id=shift.worker_id,
        created_at=shift.end_at - timedelta(minutes=9),
        submitted_at=shift.end_at - timedelta(minutes=4),
    )
