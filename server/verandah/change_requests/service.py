"""A client's or nominee's side of a change request."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from verandah.access.caller import Caller
from verandah.access.clients import check_permission
from verandah.access.visits import select_visible_change_requests, select_visible_visits
from verandah.audit import add_record, update_record
from verandah.change_requests.notifications import notify_coordinators
from verandah.change_requests.rules import can_request_change
from verandah.errors import ConflictError, InvalidInputError, NotFoundError
from verandah.extensions import db
from verandah.idempotency import find_repeated_record
from verandah.models.change_requests import ChangeRequest, ChangeRequestStatus
from verandah.models.clients import Permission
from verandah.models.shifts import Shift, ShiftStatus
from verandah.shifts.evidence import lock_shifts


def get_change_request(caller: Caller, change_request_id: UUID) -> ChangeRequest:
    change_request = db.session.scalar(
        select_visible_change_requests(caller.viewer).where(ChangeRequest.id == change_request_id)
    )
    if change_request is None:
        raise NotFoundError(f"change_request_id={change_request_id} not found")
    return change_request


def lock_change_request(caller: Caller, change_request_id: UUID) -> ChangeRequest:
    """Return the request's latest state. Its shift's lock serialises every change to it."""
    change_request = get_change_request(caller, change_request_id)
    lock_shifts(caller.user.org_id, [change_request.shift_id])
    db.session.refresh(change_request)
    return change_request


def check_pending(change_request: ChangeRequest) -> None:
    if change_request.status is not ChangeRequestStatus.PENDING:
        raise ConflictError(
            f"change_request_id={change_request.id} has status={change_request.status}",
            code="request_closed",
        )


def create_change_request(caller: Caller, values: dict[str, Any]) -> ChangeRequest:
    """`values` is a loaded `NewChangeRequestSchema`. A repeated call returns the stored request."""
    shift = _lock_visit(caller, values["shift_id"])
    check_permission(caller.viewer, shift.client_id, Permission.REQUEST_CHANGES)
    values = {**values, "requester_id": caller.user.id}
    if stored_request := find_repeated_record(ChangeRequest, shift.org_id, values):
        return stored_request

    _check_visit(shift, values["original_start"], caller.now)
    _check_proposed_times(shift, values["proposed_start"], values["proposed_end"], caller.now)
    change_request = ChangeRequest(
        **values,
        org_id=shift.org_id,
        client_id=shift.client_id,
        original_end=shift.end_at,
        status=ChangeRequestStatus.PENDING,
        created_at=caller.now,
    )
    add_record(change_request)
    db.session.flush()
    notify_coordinators(change_request)
    return change_request


def withdraw_change_request(caller: Caller, change_request_id: UUID) -> ChangeRequest:
    change_request = lock_change_request(caller, change_request_id)
    check_permission(caller.viewer, change_request.client_id, Permission.REQUEST_CHANGES)
    if change_request.status is not ChangeRequestStatus.WITHDRAWN:
        check_pending(change_request)
        update_record(change_request, status=ChangeRequestStatus.WITHDRAWN, closed_at=caller.now)
    return change_request


def _lock_visit(caller: Caller, shift_id: UUID) -> Shift:
    shift = db.session.scalar(
        select_visible_visits(caller.viewer)
        .where(Shift.id == shift_id)
        .with_for_update(of=Shift, key_share=True)
    )
    if shift is None:
        raise NotFoundError(f"shift_id={shift_id} not found")
    return shift


def _check_visit(shift: Shift, original_start: datetime, now: datetime) -> None:
    if shift.status is not ShiftStatus.SCHEDULED or shift.start_at != original_start:
        raise ConflictError(
            f"shift_id={shift.id} has status={shift.status} and "
            f"start_at={shift.start_at.isoformat()}",
            code="visit_changed",
        )
    if not can_request_change(shift, now):
        raise ConflictError(f"shift_id={shift.id} starts within 24 hours", code="visit_too_soon")
    has_pending_request = exists().where(
        ChangeRequest.org_id == shift.org_id,
        ChangeRequest.shift_id == shift.id,
        ChangeRequest.status == ChangeRequestStatus.PENDING,
    )
    if db.session.scalar(select(has_pending_request)):
        raise ConflictError(f"shift_id={shift.id} has a pending request", code="request_pending")


def _check_proposed_times(
    shift: Shift, start: datetime | None, end: datetime | None, now: datetime
) -> None:
    if start is None:
        return
    if start <= now:
        raise InvalidInputError(
            f"proposedStart={start.isoformat()} is not in the future", code="proposed_time_passed"
        )
    if (start, end) == (shift.start_at, shift.end_at):
        raise InvalidInputError(
            "proposedStart and proposedEnd equal the visit's times", code="proposed_time_unchanged"
        )
