from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, exists, func, select

from verandah.audit import update_record
from verandah.extensions import db
from verandah.incidents.alerts import send_deadline_reminders, send_escalations
from verandah.incidents.deadlines import SHORTEST_PERIOD, SHORTEST_PERIOD_REMINDER_LEAD
from verandah.jobs import PeriodicJob
from verandah.models.incidents import IncidentClassification, IncidentDeadline, IncidentReview
from verandah.models.organisations import Organisation

ESCALATION_DELAY = timedelta(minutes=30)


def escalate_unacknowledged_incidents(organisation: Organisation, now: datetime) -> None:
    reviews = _lock_open_reviews(
        organisation,
        IncidentReview.alerted_at <= now - ESCALATION_DELAY,
        IncidentReview.acknowledged_at.is_(None),
        IncidentReview.escalated_at.is_(None)
        | (IncidentReview.escalated_at < IncidentReview.alerted_at),
    )
    send_escalations(organisation.id, reviews, now)


def remind_of_incident_deadlines(organisation: Organisation, now: datetime) -> None:
    due_deadlines = select(IncidentDeadline).where(
        IncidentDeadline.org_id == organisation.id,
        IncidentDeadline.remind_at <= now,
        IncidentDeadline.notified_at.is_(None),
        IncidentDeadline.reminded_at.is_(None),
    )
    reviews = _lock_open_reviews(
        organisation,
        IncidentReview.id.in_(due_deadlines.with_only_columns(IncidentDeadline.review_id)),
    )
    if not reviews:
        return
    # Read again under the locks, because another run may have committed meanwhile.
    deadlines = db.session.scalars(
        due_deadlines.where(
            IncidentDeadline.review_id.in_([review.id for review in reviews])
        ).order_by(IncidentDeadline.due_at.desc())
    ).all()
    for deadline in deadlines:
        update_record(deadline, reminded_at=now)
    # The earliest of a review's deadlines comes last, so its time is the one that remains.
    due_times = {deadline.review_id: deadline.due_at for deadline in deadlines}
    send_deadline_reminders(
        organisation.id,
        [(review, due_times[review.id]) for review in reviews if review.id in due_times],
    )


def remind_of_unclassified_incidents(organisation: Organisation, now: datetime) -> None:
    """A reportable incident can have the shortest deadline before anyone has classified it."""
    is_classified = exists().where(
        IncidentClassification.org_id == IncidentReview.org_id,
        IncidentClassification.review_id == IncidentReview.id,
    )
    reviews = _lock_open_reviews(
        organisation,
        IncidentReview.reportable.is_(True),
        IncidentReview.classification_reminded_at.is_(None),
        func.coalesce(IncidentReview.aware_at, IncidentReview.submitted_at)
        <= now - SHORTEST_PERIOD + SHORTEST_PERIOD_REMINDER_LEAD,
        ~is_classified,
    )
    for review in reviews:
        update_record(review, classification_reminded_at=now)
    send_deadline_reminders(
        organisation.id,
        [(review, review.deadline_start_at + SHORTEST_PERIOD) for review in reviews],
    )


def _lock_open_reviews(
    organisation: Organisation, *conditions: ColumnElement[bool]
) -> list[IncidentReview]:
    """Skip reviews that a request has locked; the next run takes them."""
    return list(
        db.session.scalars(
            select(IncidentReview)
            .where(
                IncidentReview.org_id == organisation.id,
                IncidentReview.closed_at.is_(None),
                *conditions,
            )
            .with_for_update(key_share=True, skip_locked=True)
        )
    )


PERIODIC_JOBS = [
    PeriodicJob(escalate_unacknowledged_incidents, timedelta(minutes=1)),
    PeriodicJob(remind_of_incident_deadlines, timedelta(minutes=5)),
    PeriodicJob(remind_of_unclassified_incidents, timedelta(minutes=5)),
]
