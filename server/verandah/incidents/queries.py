"""Reads incident reviews for a coordinator."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.incidents import select_coordinated_reviews
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.incidents.deadlines import REPORTABLE_TYPES, SHORTEST_PERIOD
from verandah.models.incidents import (
    DeadlineKind,
    IncidentClassification,
    IncidentDeadline,
    IncidentReview,
    ReportingScheme,
)
from verandah.models.notes import IncidentSeverity, Note
from verandah.models.users import User
from verandah.names import find_client_names, find_user_name, find_user_names
from verandah.notes.threads import load_threads

MAX_OPEN_INCIDENT_COUNT = 200

_NO_DEADLINE = datetime.max.replace(tzinfo=UTC)
_SEVERITIES = list(IncidentSeverity)


@dataclass(frozen=True)
class NextDeadline:
    due_at: datetime
    kind: DeadlineKind
    scheme: ReportingScheme | None


def get_review(caller: Caller, note_id: UUID, *, lock: bool = False) -> IncidentReview:
    query = select_coordinated_reviews(caller.viewer).where(IncidentReview.id == note_id)
    review = db.session.scalar(query.with_for_update(key_share=True) if lock else query)
    if review is None:
        raise NotFoundError(f"note_id={note_id} not found")
    return review


def list_classifications(review: IncidentReview) -> Sequence[IncidentClassification]:
    return db.session.scalars(
        select(IncidentClassification)
        .filter_by(org_id=review.org_id, review_id=review.id)
        .order_by(IncidentClassification.created_at)
    ).all()


def list_deadlines(review: IncidentReview) -> Sequence[IncidentDeadline]:
    return db.session.scalars(
        select(IncidentDeadline)
        .filter_by(org_id=review.org_id, review_id=review.id)
        .order_by(IncidentDeadline.due_at, IncidentDeadline.id)
    ).all()


def list_open_incidents(caller: Caller) -> dict[str, Any]:
    """Return the open reviews, most urgent first."""
    org_id = caller.user.org_id
    reviews = db.session.scalars(
        select_coordinated_reviews(caller.viewer).where(IncidentReview.closed_at.is_(None))
    ).all()
    next_deadlines = _find_next_deadlines(org_id, reviews)
    listed_reviews = sorted(
        reviews, key=lambda review: _get_urgency_key(review, next_deadlines.get(review.id))
    )[:MAX_OPEN_INCIDENT_COUNT]
    client_names = find_client_names(org_id, {review.client_id for review in listed_reviews})
    author_names = find_user_names(org_id, {review.author_id for review in listed_reviews})
    items = [
        {
            "review": review,
            "client_name": client_names[review.client_id],
            "author_name": author_names[review.author_id],
            "next_deadline": next_deadlines.get(review.id),
        }
        for review in listed_reviews
    ]
    return {"items": items, "total_count": len(reviews)}


def describe_review(review: IncidentReview) -> dict[str, Any]:
    """Return the values of `IncidentReviewSchema`."""
    org_id = review.org_id
    [thread] = load_threads(org_id, [db.session.get_one(Note, (org_id, review.id))])
    author = db.session.get_one(User, (org_id, review.author_id))
    return {
        "review": review,
        "thread": thread,
        "client_name": thread.client_name,
        "author_name": author.display_name,
        "author_phone": author.phone,
        "acknowledged_by_name": find_user_name(org_id, review.acknowledged_by_id),
        "closed_by_name": find_user_name(org_id, review.closed_by_id),
        "next_deadline": _find_next_deadlines(org_id, [review]).get(review.id),
        "classifications": list_classifications(review),
        "deadlines": list_deadlines(review),
        "reportable_types": REPORTABLE_TYPES,
    }


def _find_next_deadlines(
    org_id: UUID, reviews: Sequence[IncidentReview]
) -> dict[UUID, NextDeadline]:
    """A reportable incident has the shortest period of any scheme until it is classified."""
    rows = db.session.execute(
        select(IncidentDeadline, IncidentClassification.scheme)
        .join(
            IncidentClassification,
            (IncidentClassification.org_id == IncidentDeadline.org_id)
            & (IncidentClassification.id == IncidentDeadline.classification_id),
        )
        .where(
            IncidentDeadline.org_id == org_id,
            IncidentDeadline.review_id.in_([review.id for review in reviews]),
        )
        .order_by(IncidentDeadline.due_at)
    )
    rows_by_review = defaultdict(list)
    for deadline, scheme in rows:
        rows_by_review[deadline.review_id].append((deadline, scheme))

    next_deadlines: dict[UUID, NextDeadline] = {}
    for review in reviews:
        if review.reportable and review.closed_at is None and not rows_by_review[review.id]:
            due_at = review.deadline_start_at + SHORTEST_PERIOD
            next_deadlines[review.id] = NextDeadline(due_at, DeadlineKind.FIRST_NOTICE, None)
        for deadline, scheme in rows_by_review[review.id]:
            if deadline.notified_at is None:
                next_deadlines[review.id] = NextDeadline(deadline.due_at, deadline.kind, scheme)
                break
    return next_deadlines


def _get_urgency_key(
    review: IncidentReview, next_deadline: NextDeadline | None
) -> tuple[bool, datetime, int, datetime]:
    """Sort unacknowledged alerts first, then by deadline, severity and age."""
    is_unacknowledged_alert = review.alerted_at is not None and review.acknowledged_at is None
    return (
        not is_unacknowledged_alert,
        next_deadline.due_at if next_deadline else _NO_DEADLINE,
        -_SEVERITIES.index(review.severity),
        review.submitted_at,
    )
