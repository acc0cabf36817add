"""Stores task outcomes, confirmations and time correction requests."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from verandah.audit import add_record
from verandah.errors import NotFoundError
from verandah.models.shift_evidence import (
    ShiftConfirmation,
    ShiftEvidence,
    ShiftOutcome,
    TimeCorrectionRequest,
)
from verandah.models.shifts import ReviewReason
from verandah.push import PushContext, PushItem, Rejections
from verandah.shifts.evidence import has_shift_changed, lock_assigned_shifts
from verandah.shifts.reviews import open_shift_reviews


def store_shift_evidence(
    model: type[ShiftEvidence], context: PushContext, items: Sequence[PushItem]
) -> Rejections:
    """No clock event is required first, because a worker can forget to clock in."""
    caller = context.caller
    shifts = lock_assigned_shifts(caller, {item.payload["shift_id"] for item in items})
    rejections: Rejections = {}
    review_reasons: dict[UUID, set[ReviewReason]] = defaultdict(set)
    for item in items:
        shift_id = item.payload["shift_id"]
        shift = shifts.get(shift_id)
        if shift is None:
            rejections[item.record_id] = NotFoundError(f"shift_id={shift_id} not found")
            continue
        evidence = model(**item.build_record_values(caller), **item.payload)
        add_record(evidence, client_id=shift.client_id)
        review_reasons[shift_id] |= _get_review_reasons(evidence)
        if has_shift_changed(caller, shift, evidence.recorded_at):
            review_reasons[shift_id].add(ReviewReason.SHIFT_CHANGED)
    open_shift_reviews(caller.user.org_id, review_reasons, caller.now, caller.user.id)
    return rejections


def _get_review_reasons(evidence: ShiftEvidence) -> set[ReviewReason]:
    if isinstance(evidence, TimeCorrectionRequest):
        return {ReviewReason.TIME_CORRECTION}
    if isinstance(evidence, ShiftConfirmation) and evidence.outcome is ShiftOutcome.CLIENT_ABSENT:
        return {ReviewReason.CLIENT_ABSENT}
    return set()
