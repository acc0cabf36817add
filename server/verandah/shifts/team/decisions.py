"""A coordinator's decisions about shifts. None of them changes a worker's evidence."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.team_shifts import select_team_shifts
from verandah.audit import add_record, update_record
from verandah.errors import ConflictError, InvalidInputError, NotFoundError
from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.notifications import NotificationKind
from verandah.models.shift_evidence import TimeCorrectionRequest
from verandah.models.shifts import ClockEvent, ReviewStatus, Shift, ShiftCorrection, ShiftReview
from verandah.models.users import User
from verandah.notifications.service import create_notifications
from verandah.shifts.clock_events import check_not_future
from verandah.shifts.evidence import lock_shifts
from verandah.shifts.records import group_by_shift
from verandah.shifts.reviews import find_shift_reviews
from verandah.shifts.status import update_shift_states
from verandah.shifts.team.detail import can_locate_site, get_team_shift, list_assigned_worker_ids
from verandah.shifts.team.proposals import WorkedTimes, propose_times


def accept_reviews(caller: Caller, versions_by_shift: Mapping[UUID, int]) -> None:
    """Accept all of the reviews or none, recording the times that each one proposes."""
    org_id = caller.user.org_id
    shifts = _lock_team_shifts(caller, versions_by_shift.keys())
    reviews = find_shift_reviews(org_id, shifts.keys())
    events = group_by_shift(ClockEvent, ClockEvent.occurred_at, org_id, shifts.keys())
    requests = group_by_shift(
        TimeCorrectionRequest, TimeCorrectionRequest.recorded_at, org_id, shifts.keys()
    )
    corrections = []
    for shift_id, shift in shifts.items():
        review = _check_version(shift_id, reviews.get(shift_id), versions_by_shift[shift_id])
        times = propose_times(shift, review, events[shift_id], requests[shift_id])
        if times is not None:
            corrections.append(_add_correction(caller, shift, times))
        _resolve_review(caller, review, ReviewStatus.CORRECTED if times else ReviewStatus.ACCEPTED)
    update_shift_states(org_id, shifts.values(), caller.now)
    _notify_workers(org_id, corrections)


def correct_times(
    caller: Caller, shift_id: UUID, times: WorkedTimes, review_version: int | None
) -> None:
    """Record `times`. The shift's review closes only if `review_version` names it."""
    org_id = caller.user.org_id
    shift = _lock_team_shifts(caller, [shift_id])[shift_id]
    if times.worker_id not in list_assigned_worker_ids(shift):
        raise NotFoundError(f"worker_id={times.worker_id} not found for shift_id={shift_id}")
    if review_version is not None:
        review = find_shift_reviews(org_id, [shift_id]).get(shift_id)
        review = _check_version(shift_id, review, review_version)
        _resolve_review(caller, review, ReviewStatus.CORRECTED)
    correction = _add_correction(caller, shift, times)
    update_shift_states(org_id, [shift], caller.now)
    _notify_workers(org_id, [correction])


def set_site_from_clock_in(caller: Caller, shift_id: UUID, clock_event_id: UUID) -> None:
    shift = get_team_shift(caller, shift_id)
    event = db.session.scalar(
        select(ClockEvent).filter_by(org_id=shift.org_id, id=clock_event_id, shift_id=shift_id)
    )
    if event is None:
        raise NotFoundError(f"clock_event_id={clock_event_id} not found for shift_id={shift_id}")
    client = db.session.get_one(
        Client, (shift.org_id, shift.client_id), with_for_update={"key_share": True}
    )
    if not can_locate_site(shift, client, event):
        raise ConflictError(
            f"client_id={client.id} has coordinates, or clock_event_id={clock_event_id} is not "
            "an accurate clock-in at the client's address",
            code="site_not_settable",
        )
    update_record(client, site_lat=event.lat, site_lng=event.lng)


def _lock_team_shifts(caller: Caller, shift_ids: Collection[UUID]) -> dict[UUID, Shift]:
    visible_ids = db.session.scalars(
        select_team_shifts(caller.viewer).with_only_columns(Shift.id).where(Shift.id.in_(shift_ids))
    ).all()
    if missing_ids := set(shift_ids).difference(visible_ids):
        raise NotFoundError(f"shift_id={min(missing_ids)} not found")
    return lock_shifts(caller.user.org_id, visible_ids)


def _check_version(shift_id: UUID, review: ShiftReview | None, version: int) -> ShiftReview:
    if review is None or review.status is not ReviewStatus.OPEN or review.row_version != version:
        raise ConflictError(
            f"shift_id={shift_id} has no open review with version={version}", code="review_changed"
        )
    return review


def _resolve_review(caller: Caller, review: ShiftReview, status: ReviewStatus) -> None:
    update_record(
        review,
        status=status,
        pending_reasons=[],
        resolved_at=caller.now,
        resolved_by_id=caller.user.id,
    )


def _add_correction(caller: Caller, shift: Shift, times: WorkedTimes) -> ShiftCorrection:
    check_not_future("clock_in_at", times.clock_in_at, caller.now)
    if times.clock_out_at is not None:
        check_not_future("clock_out_at", times.clock_out_at, caller.now)
    keeps_clock_out = times.clock_out_at is None and times.worker_id == shift.worker_id
    if keeps_clock_out and shift.clock_out_at and times.clock_in_at >= shift.clock_out_at:
        raise InvalidInputError(
            f"clock_in_at={times.clock_in_at} of shift_id={shift.id} is not before its clock-out"
        )
    correction = ShiftCorrection(
        org_id=shift.org_id,
        shift_id=shift.id,
        coordinator_id=caller.user.id,
        created_at=caller.now,
        **vars(times),
    )
    add_record(correction, client_id=shift.client_id)
    return correction


def _notify_workers(org_id: UUID, corrections: Collection[ShiftCorrection]) -> None:
    worker_ids = {correction.worker_id for correction in corrections}
    users = db.session.scalars(select(User).where(User.org_id == org_id, User.id.in_(worker_ids)))
    workers = {user.id: user for user in users}
    for correction in corrections:
        create_notifications(
            [workers[correction.worker_id]],
            NotificationKind.SHIFT_TIMES_CORRECTED,
            record_id=correction.shift_id,
            event_at=correction.clock_in_at,
        )
