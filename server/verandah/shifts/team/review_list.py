"""A coordinator's open shift reviews."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import undefer

from verandah.access.caller import Caller
from verandah.access.team_shifts import select_open_shift_reviews
from verandah.extensions import db
from verandah.models.shift_evidence import TimeCorrectionRequest
from verandah.models.shifts import ClockEvent, LocationFlag, ReviewReason, Shift, ShiftReview
from verandah.pagination import PriorityPagePosition, fetch_priority_page
from verandah.shifts.records import group_by_shift
from verandah.shifts.team.proposals import WorkedTimes, propose_times
from verandah.shifts.team.summaries import (
    ShiftSummary,
    StaffContact,
    find_staff_contacts,
    summarise_shifts,
)


@dataclass(frozen=True)
class ShiftReviewSummary(ShiftSummary):
    review: ShiftReview
    evidence_author: StaffContact | None
    # The first clock event that was not confirmed to be on site.
    flagged_event: ClockEvent | None
    proposed_times: WorkedTimes | None


@dataclass(frozen=True)
class ShiftReviewPage:
    total_count: int
    items: list[ShiftReviewSummary]
    next_cursor: str | None


def list_open_reviews(
    caller: Caller, *, cursor: PriorityPagePosition | None, limit: int
) -> ShiftReviewPage:
    org_id = caller.user.org_id
    query = select_open_shift_reviews(caller.viewer)
    total_count = db.session.execute(
        query.with_only_columns(func.count(ShiftReview.id))
    ).scalar_one()
    page = fetch_priority_page(
        query.options(undefer(ShiftReview.row_version)),
        _build_urgency(),
        ShiftReview.opened_at,
        cursor=cursor,
        limit=limit,
    )
    shift_ids = [review.shift_id for review in page.items]
    shifts = db.session.scalars(
        select(Shift).where(Shift.org_id == org_id, Shift.id.in_(shift_ids))
    ).all()
    summaries = {summary.shift.id: summary for summary in summarise_shifts(org_id, shifts)}
    authors = find_staff_contacts(org_id, {review.evidence_author_id for review in page.items})
    events = group_by_shift(ClockEvent, ClockEvent.occurred_at, org_id, shift_ids)
    requests = group_by_shift(
        TimeCorrectionRequest, TimeCorrectionRequest.recorded_at, org_id, shift_ids
    )

    items = []
    for review in page.items:
        summary, shift_events = summaries[review.shift_id], events[review.shift_id]
        flagged_events = [
            event for event in shift_events if event.location_flag is not LocationFlag.OK
        ]
        items.append(
            ShiftReviewSummary(
                **vars(summary),
                review=review,
                evidence_author=authors[review.evidence_author_id]
                if review.evidence_author_id
                else None,
                flagged_event=flagged_events[0] if flagged_events else None,
                proposed_times=propose_times(
                    summary.shift, review, shift_events, requests[review.shift_id]
                ),
            )
        )
    return ShiftReviewPage(total_count, items, page.next_cursor)


def _build_urgency() -> ColumnElement[int]:
    """Return a number for a review's most urgent pending reason; higher is more urgent."""
    return case(
        *(
            (ShiftReview.pending_reasons.contains([reason.value]), len(ReviewReason) - index)
            for index, reason in enumerate(ReviewReason)
        ),
        else_=0,
    )
