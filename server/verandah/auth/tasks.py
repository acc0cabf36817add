import logging
from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from verandah.auth.emails import build_issued_code_email, build_requested_code_email
from verandah.auth.password_codes import generate_code
from verandah.database import organisation_transaction
from verandah.extensions import db
from verandah.integrations import get_integrations
from verandah.jobs import PeriodicJob
from verandah.models.credentials import PasswordCode
from verandah.models.organisations import Organisation
from verandah.models.users import User
from verandah.notifications.background import publish_after_commit

logger = logging.getLogger(__name__)


def enqueue_code_emails(org_id: UUID) -> None:
    # Waiting for Redis would make the response time reveal that the account exists.
    publish_after_commit(partial(send_organisation_code_emails.delay, org_id))


@shared_task
def send_organisation_code_emails(org_id: UUID) -> None:
    with organisation_transaction(org_id):
        send_code_emails(db.session.get_one(Organisation, org_id), datetime.now(UTC))


def send_code_emails(organisation: Organisation, now: datetime) -> None:
    """Generate and email every unsent code. One that fails stays unsent for the next run."""
    select_unsent = select(PasswordCode).where(
        PasswordCode.org_id == organisation.id,
        PasswordCode.code_hash.is_(None),
        PasswordCode.expires_at > now,
    )
    for code_id in db.session.scalars(select_unsent.with_only_columns(PasswordCode.id)).all():
        password_code = db.session.scalar(
            select_unsent.where(PasswordCode.id == code_id).with_for_update(skip_locked=True)
        )
        if password_code is None:
            continue
        try:
            _send_code_email(organisation, password_code)
        # Any error is retried, because one malformed address must not block the other codes.
        except Exception:
            logger.exception("email failed for password_code_id=%s", code_id)
            db.session.rollback()
        else:
            db.session.commit()


def _send_code_email(organisation: Organisation, password_code: PasswordCode) -> None:
    user = db.session.get_one(User, (organisation.id, password_code.user_id))
    if user.email is None:
        return
    build_email = (
        build_issued_code_email
        if password_code.is_issued_by_provider
        else build_requested_code_email
    )
    email = build_email(user.email, organisation, user, generate_code(password_code))
    get_integrations().mailer.send(email)


def delete_expired_codes(organisation: Organisation, now: datetime) -> None:
    db.session.execute(
        delete(PasswordCode).where(
            PasswordCode.org_id == organisation.id, PasswordCode.expires_at <= now
        )
    )


PERIODIC_JOBS = [
    PeriodicJob(send_code_emails, timedelta(minutes=1)),
    PeriodicJob(delete_expired_codes, timedelta(hours=1)),
]
