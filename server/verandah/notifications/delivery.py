"""Delivers stored notifications and emails. Concurrent runs skip each other's rows."""

import logging
from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from verandah.extensions import db
from verandah.integrations import get_integrations
from verandah.integrations.mail import Email
from verandah.models.notifications import Notification, QueuedEmail
from verandah.notifications.events import SocketEvent, emit_after_commit
from verandah.notifications.schemas import NotificationSchema

NOTIFICATION_BATCH_SIZE = 1000
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLING_COUNT = 5

_NOTIFICATION_SCHEMA = NotificationSchema()

logger = logging.getLogger(__name__)


def emit_pending_notifications(org_id: UUID, now: datetime) -> None:
    """Emit each user's newest notification. It makes the app pull, which brings the others."""
    while notifications := _lock_pending_notifications(org_id):
        by_user_id = defaultdict(list)
        for notification in notifications:
            notification.delivered_at = now
            by_user_id[notification.user_id].append(notification)
        for user_id, user_notifications in by_user_id.items():
            newest = max(user_notifications, key=lambda notification: notification.created_at)
            payload = _NOTIFICATION_SCHEMA.dump(newest)
            emit_after_commit(org_id, [user_id], SocketEvent.NOTIFICATION_NEW, payload)
        db.session.commit()


def send_due_emails(org_id: UUID, now: datetime) -> None:
    """Commit after each email, so that a crash repeats at most one."""
    while email := _lock_due_email(org_id, now):
        if email.expires_at <= now:
            logger.error("email expired unsent: id=%s attempts=%d", email.id, email.attempt_count)
            db.session.delete(email)
        else:
            _send_email(email, now)
        db.session.commit()


def _lock_pending_notifications(org_id: UUID) -> list[Notification]:
    return list(
        db.session.scalars(
            select(Notification)
            .where(Notification.org_id == org_id, Notification.delivered_at.is_(None))
            .limit(NOTIFICATION_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
    )


def _lock_due_email(org_id: UUID, now: datetime) -> QueuedEmail | None:
    return db.session.scalar(
        select(QueuedEmail)
        .where(QueuedEmail.org_id == org_id, QueuedEmail.next_attempt_at <= now)
        .order_by(QueuedEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _send_email(email: QueuedEmail, now: datetime) -> None:
    try:
        get_integrations().mailer.send(Email(email.recipient, email.subject, email.body))
    # Any error is retried, because one malformed address must not block the emails behind it.
    except Exception as error:
        logger.warning("email failed: id=%s error=%s", email.id, type(error).__name__)
        doubling_count = min(email.attempt_count, MAX_RETRY_DOUBLING_COUNT)
        email.next_attempt_at = now + FIRST_RETRY_DELAY * 2**doubling_count
        email.attempt_count += 1
    else:
        db.session.delete(email)
