"""Keeps a roster update from undoing clock evidence or an approved change request."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import Select, select

from verandah.extensions import db
from verandah.models.change_requests import ChangeRequest, ChangeRequestKind, ChangeRequestStatus
from verandah.models.shifts import Shift
from verandah.provider.records.changes import Change, DifferenceReason
from verandah.provider.records.queries import match_any
from verandah.provider.records.schemas import RosterStatus


def select_approved_requests(org_id: UUID) -> Select[ChangeRequest]:
    return select(ChangeRequest).where(
        ChangeRequest.org_id == org_id, ChangeRequest.status == ChangeRequestStatus.APPROVED
    )


def load_approved_requests(
    org_id: UUID, shift_ids: Iterable[UUID]
) -> dict[UUID, list[ChangeRequest]]:
    requests = defaultdict(list)
    query = select_approved_requests(org_id).where(match_any(ChangeRequest.shift_id, shift_ids))
    for request in db.session.scalars(query):
        requests[request.shift_id].append(request)
    return requests


def protect_clock_evidence(change: Change[Shift], shift: Shift) -> None:
    """Once a worker has clocked in, who worked for whom is a fact that no roster changes."""
    if shift.clock_in_at is None:
        return
    field_names: tuple[str, ...] = ("client_id", "worker_id")
    if change.new_values.get("status") is RosterStatus.CANCELLED:
        field_names += ("status",)
    change.report_differences(field_names, DifferenceReason.CLOCK_EVIDENCE, is_applied=False)


def protect_approved_requests(
    change: Change[Shift], shift: Shift, requests: Sequence[ChangeRequest], *, overwrite: bool
) -> None:
    reason = DifferenceReason.APPROVED_CHANGE_REQUEST
    is_cancelled_on_request = shift.cancelled_at is not None and any(
        request.kind is ChangeRequestKind.CANCEL for request in requests
    )
    if is_cancelled_on_request:
        change.report_differences(("status",), reason, is_applied=overwrite)

    reschedules = [request for request in requests if request.kind is ChangeRequestKind.RESCHEDULE]
    is_moved_on_request = any(
        (request.proposed_start, request.proposed_end) == (shift.start_at, shift.end_at)
        for request in reschedules
    )
    if not is_moved_on_request:
        return
    if change.position is None:
        # The file may lack the shift only because the request moved it into the replace range.
        change.report_differences(("status",), reason, is_applied=overwrite)
        return
    # The start from before the request shows a stale roster; any other time is a new decision.
    is_stale = any(
        request.original_start == change.sent_values["start_at"] for request in reschedules
    )
    change.report_differences(("start_at", "end_at"), reason, is_applied=overwrite or not is_stale)
