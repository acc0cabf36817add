"""Stores clock-ins and clock-outs. An implausible event is stored too, and opens a review."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.audit import add_record
from verandah.errors import ConflictError, InvalidInputError, NotFoundError
from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.shifts import ClockEvent, ClockEventKind, LocationFlag, ReviewReason, Shift
from verandah.push import PushContext, PushItem, Rejections
from verandah.shifts.evidence import has_shift_changed, lock_assigned_shifts
from verandah.shifts.location import Coordinates, build_coordinates, check_location
from verandah.shifts.records import group_by_shift
from verandah.shifts.reviews import open_shift_reviews
from verandah.shifts.status import (
    CLOCK_OUT_GRACE_PERIOD,
    is_in_clock_in_window,
    update_shift_states,
)

# How far a phone's corrected time can differ from the server's.
MAX_CLOCK_ERROR = timedelta(minutes=5)

_LOCATION_REASONS = {
    LocationFlag.OUTSIDE: ReviewReason.OUTSIDE_SITE,
    LocationFlag.UNAVAILABLE: ReviewReason.LOCATION_UNAVAILABLE,
}


def store_clock_events(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    caller = context.caller
    org_id = caller.user.org_id
    shifts = lock_assigned_shifts(caller, {item.payload["shift_id"] for item in items})
    sites = _find_sites(org_id, shifts.values())
    clock_ins = _find_own_clock_ins(caller, shifts.keys())

    rejections: Rejections = {}
    review_reasons: dict[UUID, set[ReviewReason]] = defaultdict(set)
    # A clock-in is applied before any clock-out, so their order in the batch does not matter.
    for item in sorted(items, key=lambda item: item.payload["kind"] is ClockEventKind.CLOCK_OUT):
        shift_id = item.payload["shift_id"]
        shift = shifts.get(shift_id)
        if shift is None:
            rejections[item.record_id] = NotFoundError(f"shift_id={shift_id} not found")
            continue
        is_clock_out = item.payload["kind"] is ClockEventKind.CLOCK_OUT
        if is_clock_out and not clock_ins[shift_id] and not _is_clocked_in(caller, shift):
            rejections[item.record_id] = ConflictError(
                f"shift_id={shift_id} has no clock-in by this worker", code="clock_in_required"
            )
            continue
        event = _build_event(caller, item, shift, sites[shift_id], clock_ins[shift_id])
        add_record(event, client_id=shift.client_id)
        review_reasons[shift_id] |= _get_review_reasons(context, shift, event)
        if item.payload["clock_changed"] or _precedes_clock_in(event, clock_ins[shift_id]):
            review_reasons[shift_id].add(ReviewReason.IMPLAUSIBLE_TIME)
        if not is_clock_out:
            clock_ins[shift_id].append(event)

    open_shift_reviews(org_id, review_reasons, caller.now, caller.user.id)
    update_shift_states(org_id, shifts.values(), caller.now)
    return rejections


def get_shift_statuses(caller: Caller, items: Sequence[PushItem]) -> dict[UUID, dict[str, Any]]:
    rows = db.session.execute(
        select(Shift.id, Shift.status).where(
            Shift.org_id == caller.user.org_id,
            Shift.id.in_({item.payload["shift_id"] for item in items}),
        )
    )
    statuses = {row.id: row.status for row in rows}
    return {item.record_id: {"shift_status": statuses[item.payload["shift_id"]]} for item in items}


def check_not_future(name: str, timestamp: datetime, now: datetime) -> None:
    """Refuse a time that a user entered, allowing for the error of their phone's clock."""
    if timestamp > now + MAX_CLOCK_ERROR:
        raise InvalidInputError(
            f"{name}={timestamp.isoformat()} is in the future", code="time_in_future"
        )


def _find_own_clock_ins(
    caller: Caller, shift_ids: Collection[UUID]
) -> dict[UUID, list[ClockEvent]]:
    events = group_by_shift(ClockEvent, ClockEvent.occurred_at, caller.user.org_id, shift_ids)
    return {
        shift_id: [
            event
            for event in events[shift_id]
            if event.kind is ClockEventKind.CLOCK_IN and event.author_id == caller.user.id
        ]
        for shift_id in shift_ids
    }


def _find_sites(org_id: UUID, shifts: Collection[Shift]) -> dict[UUID, Coordinates | None]:
    """Return each shift's site. An outing without coordinates has none."""
    clients = db.session.execute(
        select(Client.id, Client.site_lat, Client.site_lng).where(
            Client.org_id == org_id, Client.id.in_({shift.client_id for shift in shifts})
        )
    )
    homes = {client.id: build_coordinates(client.site_lat, client.site_lng) for client in clients}
    return {
        shift.id: build_coordinates(shift.site_lat, shift.site_lng)
        or (None if shift.address else homes[shift.client_id])
        for shift in shifts
    }


def _is_clocked_in(caller: Caller, shift: Shift) -> bool:
    return shift.worker_id == caller.user.id and shift.clock_in_at is not None


def _build_event(
    caller: Caller,
    item: PushItem,
    shift: Shift,
    site: Coordinates | None,
    clock_ins: Sequence[ClockEvent],
) -> ClockEvent:
    payload = item.payload
    fix = build_coordinates(payload["lat"], payload["lng"])
    location = check_location(fix, payload["accuracy_m"], site)
    if payload["kind"] is ClockEventKind.CLOCK_IN:
        is_counted = is_in_clock_in_window(shift, payload["occurred_at"])
    else:
        is_counted = _is_clocked_in(caller, shift) or any(event.is_counted for event in clock_ins)
    return ClockEvent(
        **item.build_record_values(caller),
        shift_id=shift.id,
        kind=payload["kind"],
        occurred_at=payload["occurred_at"],
        device_time=payload["device_time"],
        lat=payload["lat"],
        lng=payload["lng"],
        accuracy_m=payload["accuracy_m"],
        distance_m=location.distance_m,
        location_flag=location.flag,
        reason=payload["reason"],
        is_counted=is_counted,
    )


def _precedes_clock_in(event: ClockEvent, clock_ins: Sequence[ClockEvent]) -> bool:
    return event.kind is ClockEventKind.CLOCK_OUT and any(
        event.occurred_at < clock_in.occurred_at for clock_in in clock_ins
    )


def _is_time_plausible(context: PushContext, event: ClockEvent) -> bool:
    """Compare the offset that the phone applied with the error that its clock has now."""
    now = context.caller.now
    applied_offset = event.occurred_at - event.device_time
    measured_offset = now - context.device_sent_at
    return (
        abs(applied_offset - measured_offset) <= MAX_CLOCK_ERROR
        and event.occurred_at <= now + MAX_CLOCK_ERROR
    )


def _get_review_reasons(context: PushContext, shift: Shift, event: ClockEvent) -> set[ReviewReason]:
    reasons = set()
    if event.location_flag in _LOCATION_REASONS:
        reasons.add(_LOCATION_REASONS[event.location_flag])
    if not event.is_counted:
        reasons.add(ReviewReason.OUTSIDE_WINDOW)
    if not _is_time_plausible(context, event):
        reasons.add(ReviewReason.IMPLAUSIBLE_TIME)
    if has_shift_changed(context.caller, shift, event.occurred_at):
        reasons.add(ReviewReason.SHIFT_CHANGED)
    if event.occurred_at >= shift.end_at + CLOCK_OUT_GRACE_PERIOD:
        reasons.add(ReviewReason.NO_CLOCK_OUT)
    return reasons
