"""A coordinator's actions on a locked review. None of them changes the worker's report."""

from datetime import datetime
from typing import Any
from uuid import UUID

from verandah.access.caller import Caller
from verandah.audit import add_record, record_audit_event, update_record
from verandah.errors import ConflictError, NotFoundError
from verandah.extensions import db
from verandah.incidents.alerts import notify_author_of_acknowledgement
from verandah.incidents.deadlines import calculate_deadlines
from verandah.incidents.queries import list_classifications, list_deadlines
from verandah.models.incidents import IncidentClassification, IncidentDeadline, IncidentReview
from verandah.shifts.clock_events import check_not_future


def acknowledge_incident(caller: Caller, review: IncidentReview) -> None:
    """Keep the first acknowledgement. Every other action implies one, which stops escalation."""
    if review.acknowledged_at is None:
        update_record(review, acknowledged_at=caller.now, acknowledged_by_id=caller.user.id)
        notify_author_of_acknowledgement(review)


def record_awareness(caller: Caller, review: IncidentReview, aware_at: datetime) -> None:
    _check_open(review)
    check_not_future("aware_at", aware_at, caller.now)
    acknowledge_incident(caller, review)
    update_record(review, aware_at=aware_at)
    classifications = {entry.id: entry for entry in list_classifications(review)}
    for deadline in list_deadlines(review):
        classification = classifications[deadline.classification_id]
        times = calculate_deadlines(classification, aware_at, caller.organisation)[deadline.kind]
        if update_record(deadline, due_at=times.due_at, remind_at=times.remind_at):
            update_record(deadline, reminded_at=None)


def add_classification(caller: Caller, review: IncidentReview, values: dict[str, Any]) -> None:
    """Add a classification with its deadlines, unless the review has an equal one."""
    _check_open(review)
    acknowledge_incident(caller, review)
    for existing in list_classifications(review):
        if all(getattr(existing, name) == value for name, value in values.items()):
            return
    classification = IncidentClassification(
        org_id=review.org_id,
        review_id=review.id,
        coordinator_id=caller.user.id,
        created_at=caller.now,
        **values,
    )
    add_record(classification, client_id=review.client_id)
    deadlines = calculate_deadlines(classification, review.deadline_start_at, caller.organisation)
    for kind, times in deadlines.items():
        deadline = IncidentDeadline(
            org_id=review.org_id,
            review_id=review.id,
            classification_id=classification.id,
            kind=kind,
            due_at=times.due_at,
            remind_at=times.remind_at,
        )
        add_record(deadline, client_id=review.client_id)


def remove_classification(review: IncidentReview, classification_id: UUID) -> None:
    _check_open(review)
    classification = db.session.get(IncidentClassification, (review.org_id, classification_id))
    if classification is None or classification.review_id != review.id:
        raise NotFoundError(f"classification_id={classification_id} not found")
    deadlines = [
        deadline
        for deadline in list_deadlines(review)
        if deadline.classification_id == classification_id
    ]
    if any(deadline.notified_at for deadline in deadlines):
        raise ConflictError(
            f"classification_id={classification_id} has a recorded notice", code="notice_recorded"
        )
    for record in [*deadlines, classification]:
        values = {column.key: getattr(record, column.key) for column in record.__table__.columns}
        record_audit_event("delete", record, client_id=review.client_id, previous_values=values)
        db.session.delete(record)


def record_notice(
    caller: Caller,
    review: IncidentReview,
    deadline_id: UUID,
    notified_at: datetime,
    reference: str | None,
) -> None:
    _check_open(review)
    check_not_future("notified_at", notified_at, caller.now)
    deadline = db.session.get(IncidentDeadline, (review.org_id, deadline_id))
    if deadline is None or deadline.review_id != review.id:
        raise NotFoundError(f"deadline_id={deadline_id} not found")
    acknowledge_incident(caller, review)
    update_record(deadline, notified_at=notified_at, reference=reference)


def close_incident(caller: Caller, review: IncidentReview, outcome: str) -> None:
    is_repeat = review.closed_by_id == caller.user.id and review.outcome == outcome
    if is_repeat:
        return
    _check_open(review)
    if any(deadline.notified_at is None for deadline in list_deadlines(review)):
        raise ConflictError(
            f"note_id={review.id} has a deadline without a notice", code="notice_outstanding"
        )
    acknowledge_incident(caller, review)
    update_record(review, outcome=outcome, closed_at=caller.now, closed_by_id=caller.user.id)


def reopen_incident(review: IncidentReview) -> None:
    update_record(review, closed_at=None, closed_by_id=None)


def _check_open(review: IncidentReview) -> None:
    if review.closed_at is not None:
        raise ConflictError(f"note_id={review.id} has a closed review", code="incident_closed")
