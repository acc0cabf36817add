"""Stores notifications and emails in the caller's transaction. Neither function runs a query."""

from collections.abc import Iterable
from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import UUID

from flask import current_app
from sqlalchemy import event
from sqlalchemy.orm import Session

from verandah.extensions import db
from verandah.integrations.mail import Email
from verandah.models.notifications import Notification, NotificationKind, QueuedEmail
from verandah.models.users import User, UserStatus
from verandah.notifications.background import publish_after_commit
from verandah.notifications.emails import build_notification_email
from verandah.notifications.tasks import deliver_pending

EMAIL_LIFETIME = timedelta(days=7)


def create_notifications(
    recipients: Iterable[User],
    kind: NotificationKind,
    *,
    record_id: UUID | None = None,
    client_id: UUID | None = None,
    event_at: datetime | None = None,
    send_email: bool = False,
) -> None:
    """Notify the active users among `recipients`. `NotificationKind` defines `record_id`."""
    now = datetime.now(UTC)
    for user in recipients:
        if user.status is UserStatus.DISABLED:
            continue
        db.session.add(
            Notification(
                org_id=user.org_id,
                user_id=user.id,
                kind=kind,
                record_id=record_id,
                client_id=client_id,
                event_at=event_at,
                created_at=now,
            )
        )
        _request_delivery(user.org_id)
        if send_email and user.email:
            queue_email(user.org_id, build_notification_email(user.email, kind))


def queue_email(org_id: UUID, email: Email) -> None:
    """Send `email` after commit, retrying for `EMAIL_LIFETIME`. A transaction sends one copy."""
    queued_emails: set[Email] = db.session.info.setdefault("queued_emails", set())
    if email in queued_emails:
        return
    queued_emails.add(email)
    now = datetime.now(UTC)
    db.session.add(
        QueuedEmail(
            org_id=org_id, **asdict(email), next_attempt_at=now, expires_at=now + EMAIL_LIFETIME
        )
    )
    _request_delivery(org_id)


def _request_delivery(org_id: UUID) -> None:
    if not db.session.info.get("is_delivery_requested"):
        db.session.info["is_delivery_requested"] = True
        task = current_app.extensions["celery"].tasks[deliver_pending.name]
        publish_after_commit(partial(task.delay, org_id))


@event.listens_for(db.session, "after_commit")
@event.listens_for(db.session, "after_rollback")
def _reset_transaction_state(session: Session) -> None:
    session.info.pop("queued_emails", None)
    session.info.pop("is_delivery_requested", None)
