"""Deletion requests. Fulfilment removes the login and contact details, never a care record."""

from datetime import datetime

from sqlalchemy import func, or_, select, update

from verandah.audit import record_audit_event, update_record
from verandah.auth.accounts import disable_user
from verandah.errors import ConflictError
from verandah.extensions import db, metadata
from verandah.integrations.mail import Email
from verandah.models.audit import AuditEvent
from verandah.models.organisations import Organisation
from verandah.models.users import AuthSession, User
from verandah.notifications.service import queue_email


def request_deletion(organisation: Organisation, user: User, now: datetime) -> None:
    db.session.refresh(user, with_for_update={"key_share": True})
    if user.deletion_requested_at is None:
        update_record(user, deletion_requested_at=now)
        queue_email(organisation.id, _build_request_email(organisation, user, now))


def _build_request_email(organisation: Organisation, user: User, now: datetime) -> Email:
    local_time = now.astimezone(organisation.zone_info)
    body = f"""A Verandah user has asked {organisation.name} to delete their data.

Username: {user.username}
Requested: {local_time.day} {local_time:%B %Y at %H:%M %Z}

Please contact them, then ask whoever runs your Verandah server to fulfil the request. That removes
their login and their own contact details. Care records are kept.
"""
    return Email(organisation.contact_email, "Data deletion request", body)


def list_deletion_requests(organisation: Organisation, *, include_fulfilled: bool) -> list[User]:
    statement = select(User).where(
        User.org_id == organisation.id, User.deletion_requested_at.is_not(None)
    )
    if not include_fulfilled:
        statement = statement.where(User.deletion_fulfilled_at.is_(None))
    return list(db.session.scalars(statement.order_by(User.deletion_requested_at)))


def check_deletion_requested(user: User) -> None:
    if user.deletion_requested_at is None:
        raise ConflictError(f"username={user.username!r} has no deletion request")


def fulfil_deletion_request(user: User, now: datetime) -> None:
    """The display name stays, because a care record must name its author."""
    check_deletion_requested(user)
    disable_user(user, now)
    update_record(user, deletion_fulfilled_at=now)
    # Not `update_record`, which would copy the removed values into the audit log.
    user.username = f"deleted-{user.id}"
    user.password_hash = user.phone = user.email = None
    record_audit_event("erase", user)
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.org_id == user.org_id, AuthSession.user_id == user.id)
        .values(device_name=None)
    )


def count_retained_records(user: User) -> dict[str, int]:
    """Count, by table, the rows that refer to `user`. Foreign keys decide, so none is missed."""
    row_counts = {}
    for table_name, table in sorted(metadata.tables.items()):
        columns = [key.parent for key in table.foreign_keys if key.target_fullname == "users.id"]
        if table is AuditEvent.__table__:
            columns = [table.c.user_id, table.c.record_id]
        if columns:
            row_counts[table_name] = db.session.scalars(
                select(func.count()).where(
                    table.c.org_id == user.org_id, or_(*(column == user.id for column in columns))
                )
            ).one()
    return {table_name: row_count for table_name, row_count in row_counts.items() if row_count}
