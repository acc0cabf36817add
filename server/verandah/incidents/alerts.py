"""Chooses who is told about an incident. Urgent notifications also go by email."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from verandah.access.teams import list_team_coordinators, select_active_coordinators
from verandah.audit import update_record
from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.incidents import IncidentReview
from verandah.models.notifications import NotificationKind
from verandah.models.users import User
from verandah.notifications.service import create_notifications


def send_alerts(org_id: UUID, reviews: Sequence[IncidentReview], now: datetime) -> None:
    """An earlier acknowledgement does not cover a new alert."""
    recipients = _find_recipients(org_id, reviews)
    for review in reviews:
        update_record(review, alerted_at=now, acknowledged_at=None, acknowledged_by_id=None)
        _notify_urgently(recipients[review.id], NotificationKind.INCIDENT_REPORTED, review)


def send_escalations(org_id: UUID, reviews: Sequence[IncidentReview], now: datetime) -> None:
    for review in reviews:
        update_record(review, escalated_at=now)
    recipients = _find_recipients(org_id, reviews)
    for review in reviews:
        _notify_urgently(recipients[review.id], NotificationKind.INCIDENT_ESCALATED, review)


def send_deadline_reminders(
    org_id: UUID, reminders: Sequence[tuple[IncidentReview, datetime]]
) -> None:
    """`reminders` holds each review with the time that is due."""
    recipients = _find_recipients(org_id, [review for review, _ in reminders])
    for review, due_at in reminders:
        _notify_urgently(recipients[review.id], NotificationKind.INCIDENT_DEADLINE, review, due_at)


def notify_author_of_acknowledgement(review: IncidentReview) -> None:
    if review.author_id != review.acknowledged_by_id:
        create_notifications(
            [db.session.get_one(User, (review.org_id, review.author_id))],
            NotificationKind.INCIDENT_ACKNOWLEDGED,
            record_id=review.id,
            client_id=review.client_id,
        )


def _notify_urgently(
    recipients: Sequence[User],
    kind: NotificationKind,
    review: IncidentReview,
    event_at: datetime | None = None,
) -> None:
    create_notifications(
        recipients,
        kind,
        record_id=review.id,
        client_id=review.client_id,
        event_at=event_at,
        send_email=True,
    )


def _find_recipients(org_id: UUID, reviews: Sequence[IncidentReview]) -> dict[UUID, list[User]]:
    """Return by review id the team's coordinators, or all coordinators after an escalation."""
    if not reviews:
        return {}
    clients = db.session.execute(
        select(Client.id, Client.team_id).where(
            Client.org_id == org_id, Client.id.in_({review.client_id for review in reviews})
        )
    )
    team_ids = {client.id: client.team_id for client in clients}
    team_coordinators = {
        team_id: list_team_coordinators(org_id, team_id) for team_id in set(team_ids.values())
    }
    all_coordinators = list(db.session.scalars(select_active_coordinators(org_id)))
    return {
        review.id: all_coordinators
        if review.escalated_at
        else team_coordinators[team_ids[review.client_id]]
        for review in reviews
    }
