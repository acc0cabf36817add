"""Ends and restores an account's access."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from verandah.audit import record_audit_event, update_record
from verandah.extensions import db
from verandah.models.credentials import PasswordCode
from verandah.models.users import AuthSession, User, UserStatus


def disable_user(user: User, now: datetime) -> bool:
    """End the account's sign-ins and codes, and return whether it was active."""
    revoke_auth_sessions(user, now)
    delete_password_codes(user)
    return update_record(user, status=UserStatus.DISABLED)


def list_active_auth_sessions(user: User) -> list[AuthSession]:
    return list(
        db.session.scalars(
            select(AuthSession)
            .where(
                AuthSession.org_id == user.org_id,
                AuthSession.user_id == user.id,
                AuthSession.revoked_at.is_(None),
            )
            .order_by(AuthSession.created_at.desc())
        )
    )


def revoke_auth_session(auth_session: AuthSession, now: datetime) -> None:
    auth_session.revoked_at = now
    record_audit_event("sign_out", auth_session)


def revoke_auth_sessions(user: User, now: datetime, *, except_id: UUID | None = None) -> None:
    for auth_session in list_active_auth_sessions(user):
        if auth_session.id != except_id:
            revoke_auth_session(auth_session, now)


def delete_password_codes(user: User) -> None:
    db.session.execute(
        delete(PasswordCode).where(
            PasswordCode.org_id == user.org_id, PasswordCode.user_id == user.id
        )
    )
