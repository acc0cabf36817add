"""When a change can be requested, and when a request can be approved."""

from datetime import datetime, timedelta
from enum import StrEnum

from verandah.models.change_requests import ChangeRequest
from verandah.models.shifts import Shift, ShiftStatus

MIN_NOTICE = timedelta(hours=24)


class ApprovalBlocker(StrEnum):
    VISIT_CHANGED = "visit_changed"
    VISIT_STARTED = "visit_started"
    PROPOSED_TIME_PASSED = "proposed_time_passed"


def can_request_change(shift: Shift, now: datetime) -> bool:
    return shift.status is ShiftStatus.SCHEDULED and shift.start_at - now > MIN_NOTICE


def find_approval_blocker(
    change_request: ChangeRequest, shift: Shift, now: datetime
) -> ApprovalBlocker | None:
    if (
        shift.status is ShiftStatus.CANCELLED
        or shift.client_id != change_request.client_id
        or shift.start_at != change_request.original_start
        or shift.end_at != change_request.original_end
    ):
        return ApprovalBlocker.VISIT_CHANGED
    if shift.status is not ShiftStatus.SCHEDULED or shift.start_at <= now:
        return ApprovalBlocker.VISIT_STARTED
    if change_request.proposed_start is not None and change_request.proposed_start <= now:
        return ApprovalBlocker.PROPOSED_TIME_PASSED
    return None
