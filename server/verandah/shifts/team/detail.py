"""Everything recorded about one shift."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.team_shifts import select_team_shifts
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.shift_evidence import ShiftConfirmation, TaskOutcome, TimeCorrectionRequest
from verandah.models.shifts import (
    ClockEvent,
    ClockEventKind,
    Shift,
    ShiftAssignment,
    ShiftCorrection,
    ShiftReview,
)
from verandah.shifts.location import MAX_ACCURACY_M
from verandah.shifts.records import group_by_shift
from verandah.shifts.reviews import find_shift_reviews
from verandah.shifts.team.proposals import WorkedTimes, propose_times
from verandah.shifts.team.summaries import (
    ShiftSummary,
    StaffContact,
    find_staff_contacts,
    summarise_shifts,
)


@dataclass(frozen=True)
class TeamShiftDetail(ShiftSummary):
    address: str
    review: ShiftReview | None
    proposed_times: WorkedTimes | None
    site_event_id: UUID | None
    staff: list[StaffContact]
    clock_events: list[ClockEvent]
    corrections: list[ShiftCorrection]
    time_correction_requests: list[TimeCorrectionRequest]
    task_outcomes: list[TaskOutcome]
    confirmations: list[ShiftConfirmation]


def get_team_shift(caller: Caller, shift_id: UUID) -> Shift:
    shift = db.session.scalar(select_team_shifts(caller.viewer).where(Shift.id == shift_id))
    if shift is None:
        raise NotFoundError(f"shift_id={shift_id} not found")
    return shift


def list_assigned_worker_ids(shift: Shift) -> list[UUID]:
    return list(
        db.session.scalars(
            select(ShiftAssignment.worker_id).where(
                ShiftAssignment.org_id == shift.org_id, ShiftAssignment.shift_id == shift.id
            )
        )
    )


def can_locate_site(shift: Shift, client: Client, event: ClockEvent) -> bool:
    """Return whether `event` can supply the coordinates that `client` lacks."""
    is_outing = shift.address is not None or shift.site_lat is not None
    return (
        client.site_lat is None
        and not is_outing
        and event.kind is ClockEventKind.CLOCK_IN
        and event.lat is not None
        and event.lng is not None
        and (event.accuracy_m or 0) <= MAX_ACCURACY_M
    )


def describe_shift(shift: Shift) -> TeamShiftDetail:
    org_id, shift_ids = shift.org_id, [shift.id]
    [summary] = summarise_shifts(org_id, [shift])
    client = db.session.get_one(Client, (org_id, shift.client_id))
    # The review is read before its evidence, so its version never covers evidence that is unseen.
    review = find_shift_reviews(org_id, shift_ids).get(shift.id)
    events = group_by_shift(ClockEvent, ClockEvent.occurred_at, org_id, shift_ids)[shift.id]
    corrections = group_by_shift(ShiftCorrection, ShiftCorrection.created_at, org_id, shift_ids)
    requests = group_by_shift(
        TimeCorrectionRequest, TimeCorrectionRequest.recorded_at, org_id, shift_ids
    )[shift.id]
    outcomes = group_by_shift(TaskOutcome, TaskOutcome.recorded_at, org_id, shift_ids)
    confirmations = group_by_shift(
        ShiftConfirmation, ShiftConfirmation.recorded_at, org_id, shift_ids
    )
    staff_ids = list_assigned_worker_ids(shift) + [
        correction.coordinator_id for correction in corrections[shift.id]
    ]
    return TeamShiftDetail(
        **vars(summary),
        address=shift.address or client.address,
        review=review,
        proposed_times=propose_times(shift, review, events, requests) if review else None,
        site_event_id=next(
            (event.id for event in events if can_locate_site(shift, client, event)), None
        ),
        staff=list(find_staff_contacts(org_id, staff_ids).values()),
        clock_events=events,
        corrections=corrections[shift.id],
        time_correction_requests=requests,
        task_outcomes=outcomes[shift.id],
        confirmations=confirmations[shift.id],
    )
