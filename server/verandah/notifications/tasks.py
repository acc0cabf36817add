from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete

from verandah.database import organisation_transaction
from verandah.extensions import db
from verandah.jobs import PeriodicJob
from verandah.models.notifications import Notification
from verandah.models.organisations import Organisation
from verandah.notifications.connections import close_stale_sockets
from verandah.notifications.delivery import emit_pending_notifications, send_due_emails

NOTIFICATION_RETENTION = timedelta(days=90)


@shared_task
def deliver_pending(org_id: UUID) -> None:
    with organisation_transaction(org_id):
        deliver_notifications(db.session.get_one(Organisation, org_id), datetime.now(UTC))


def deliver_notifications(organisation: Organisation, now: datetime) -> None:
    """As a periodic job, this delivers what was stored while Redis or the worker was down."""
    emit_pending_notifications(organisation.id, now)
    send_due_emails(organisation.id, now)


def delete_old_notifications(organisation: Organisation, now: datetime) -> None:
    db.session.execute(
        delete(Notification).where(
            Notification.org_id == organisation.id,
            Notification.created_at < now - NOTIFICATION_RETENTION,
        )
    )


PERIODIC_JOBS = [
    PeriodicJob(deliver_notifications, timedelta(seconds=30)),
    PeriodicJob(close_stale_sockets, timedelta(minutes=1)),
    PeriodicJob(delete_old_notifications, timedelta(hours=6)),
]
