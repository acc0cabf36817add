"""A coordinator's side of a change request."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from verandah.access.caller import Caller
from verandah.access.visits import select_visible_change_requests
from verandah.audit import update_record
from verandah.change_requests.notifications import notify_requester
from verandah.change_requests.rules import ApprovalBlocker, find_approval_blocker
from verandah.change_requests.service import check_pending, get_change_request, lock_change_request
from verandah.errors import ConflictError
from verandah.extensions import db
from verandah.models.change_requests import ChangeRequest, ChangeRequestKind, ChangeRequestStatus
from verandah.models.shifts import Shift
from verandah.names import find_user_name
from verandah.pagination import Page, PagePosition, fetch_page
from verandah.shifts.roster import RosterChange, build_roster_entry, notify_roster_changes
from verandah.shifts.status import update_shift_states


@dataclass(frozen=True)
class ChangeRequestReview:
    change_request: ChangeRequest
    worker_name: str | None
    approval_blocker: ApprovalBlocker | None
    clashes: Sequence[Shift]


def list_change_requests(
    caller: Caller, status: ChangeRequestStatus | None, cursor: PagePosition | None, limit: int
) -> Page[ChangeRequest]:
    query = select_visible_change_requests(caller.viewer).options(
        selectinload(ChangeRequest.client), selectinload(ChangeRequest.requester)
    )
    if status is not None:
        query = query.where(ChangeRequest.status == status)
    return fetch_page(query, ChangeRequest.created_at, cursor=cursor, limit=limit)


def review_change_request(caller: Caller, change_request_id: UUID) -> ChangeRequestReview:
    change_request = get_change_request(caller, change_request_id)
    shift = change_request.shift
    worker_name = find_user_name(shift.org_id, shift.worker_id)
    if change_request.status is not ChangeRequestStatus.PENDING:
        return ChangeRequestReview(change_request, worker_name, None, [])
    blocker = find_approval_blocker(change_request, shift, caller.now)
    clashes = [] if blocker else _list_clashes(change_request)
    return ChangeRequestReview(change_request, worker_name, blocker, clashes)


def approve_change_request(
    caller: Caller, change_request_id: UUID, note: str | None, accepted_clash_ids: Collection[UUID]
) -> ChangeRequest:
    change_request = lock_change_request(caller, change_request_id)
    check_pending(change_request)
    shift = change_request.shift
    if blocker := find_approval_blocker(change_request, shift, caller.now):
        raise ConflictError(
            f"change_request_id={change_request_id} cannot be approved: {blocker}",
            code=blocker.value,
        )
    clash_ids = {clash.id for clash in _list_clashes(change_request)}
    if unseen_ids := clash_ids.difference(accepted_clash_ids):
        raise ConflictError(
            f"the proposed time overlaps {len(unseen_ids)} shifts that acceptedClashIds omits",
            code="roster_clash",
            details={"shiftIds": sorted(map(str, unseen_ids))},
        )
    _change_shift(caller, change_request)
    _record_decision(caller, change_request, ChangeRequestStatus.APPROVED, note)
    return change_request


def decline_change_request(caller: Caller, change_request_id: UUID, note: str) -> ChangeRequest:
    change_request = lock_change_request(caller, change_request_id)
    check_pending(change_request)
    _record_decision(caller, change_request, ChangeRequestStatus.DECLINED, note)
    return change_request


def _list_clashes(change_request: ChangeRequest) -> Sequence[Shift]:
    """Return the worker's other shifts that overlap the proposed time."""
    shift = change_request.shift
    if change_request.kind is not ChangeRequestKind.RESCHEDULE or shift.worker_id is None:
        return []
    return db.session.scalars(
        select(Shift)
        .where(
            Shift.org_id == shift.org_id,
            Shift.worker_id == shift.worker_id,
            Shift.id != shift.id,
            Shift.cancelled_at.is_(None),
            Shift.end_at > change_request.proposed_start,
            Shift.start_at < change_request.proposed_end,
        )
        .order_by(Shift.start_at)
    ).all()


def _change_shift(caller: Caller, change_request: ChangeRequest) -> None:
    shift = change_request.shift
    previous_entry = build_roster_entry(shift)
    if change_request.kind is ChangeRequestKind.RESCHEDULE:
        update_record(
            shift, start_at=change_request.proposed_start, end_at=change_request.proposed_end
        )
    elif change_request.kind is ChangeRequestKind.CANCEL:
        update_record(shift, cancelled_at=caller.now)
    update_shift_states(shift.org_id, [shift], caller.now)
    change = RosterChange(previous_entry, build_roster_entry(shift))
    notify_roster_changes(caller.organisation, [change], caller.now)


def _record_decision(
    caller: Caller, change_request: ChangeRequest, status: ChangeRequestStatus, note: str | None
) -> None:
    update_record(
        change_request,
        status=status,
        response_note=(note or "").strip() or None,
        closed_at=caller.now,
        decided_by_id=caller.user.id,
    )
    notify_requester(change_request)
