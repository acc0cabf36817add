"""Opens and clears the review that a coordinator sees for a shift."""

from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from verandah.audit import add_record, update_record
from verandah.extensions import db
from verandah.models.shifts import ReviewReason, ReviewStatus, ShiftReview

# Review reasons by shift id.
ReviewReasons = Mapping[UUID, Collection[ReviewReason]]


def open_shift_reviews(
    org_id: UUID,
    reasons_by_shift: ReviewReasons,
    now: datetime,
    evidence_author_id: UUID | None = None,
) -> None:
    """Add reasons to the reviews of shifts that the caller has locked."""
    shift_ids = [shift_id for shift_id, reasons in reasons_by_shift.items() if reasons]
    reviews = find_shift_reviews(org_id, shift_ids)
    for shift_id in shift_ids:
        reasons = {reason.value for reason in reasons_by_shift[shift_id]}
        review = reviews.get(shift_id)
        if review is None:
            add_record(
                ShiftReview(
                    org_id=org_id,
                    shift_id=shift_id,
                    reasons=sorted(reasons),
                    pending_reasons=sorted(reasons),
                    evidence_author_id=evidence_author_id,
                    status=ReviewStatus.OPEN,
                    opened_at=now,
                )
            )
        else:
            update_record(
                review,
                reasons=sorted(reasons.union(review.reasons)),
                pending_reasons=sorted(reasons.union(review.pending_reasons)),
                evidence_author_id=evidence_author_id or review.evidence_author_id,
                status=ReviewStatus.OPEN,
                opened_at=now,
                resolved_at=None,
                resolved_by_id=None,
            )


def clear_review_reasons(org_id: UUID, reasons_by_shift: ReviewReasons, now: datetime) -> None:
    """Remove reasons that no longer hold, and close each open review that has none left."""
    for shift_id, review in find_shift_reviews(org_id, list(reasons_by_shift)).items():
        cleared_reasons = set(review.pending_reasons).intersection(reasons_by_shift[shift_id])
        if not cleared_reasons:
            continue
        update_record(
            review,
            reasons=sorted(set(review.reasons) - cleared_reasons),
            pending_reasons=sorted(set(review.pending_reasons) - cleared_reasons),
        )
        if not review.pending_reasons:
            update_record(review, status=ReviewStatus.CLEARED, resolved_at=now)


def find_shift_reviews(org_id: UUID, shift_ids: Collection[UUID]) -> dict[UUID, ShiftReview]:
    """Return the reviews by shift id."""
    if not shift_ids:
        return {}
    reviews = db.session.scalars(
        select(ShiftReview)
        .where(ShiftReview.org_id == org_id, ShiftReview.shift_id.in_(shift_ids))
        .options(undefer(ShiftReview.row_version))
    )
    return {review.shift_id: review for review in reviews}
