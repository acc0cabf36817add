from datetime import datetime
from uuid import UUID

from verandah.access.caller import Caller
from verandah.audit import record_audit_event
from verandah.auth.accounts import delete_password_codes, revoke_auth_sessions
from verandah.auth.emails import build_change_email
from verandah.auth.passwords import check_password_strength, hash_password, verify_password
from verandah.auth.throttling import throttle_password_check
from verandah.errors import ForbiddenError
from verandah.extensions import db
from verandah.models.organisations import Organisation
from verandah.models.users import User
from verandah.notifications.service import queue_email


def confirm_password(caller: Caller, password: str) -> None:
    """Check that the holder of a signed-in phone is the account's owner."""
    with throttle_password_check(caller.auth_session.id):
        if not verify_password(caller.user.password_hash, password):
            raise ForbiddenError("currentPassword is incorrect", code="incorrect_password")


def change_password(caller: Caller, *, current_password: str, new_password: str) -> None:
    confirm_password(caller, current_password)
    check_password_strength(new_password, caller.organisation.code, caller.user.username)
    password_hash = hash_password(new_password)
    replace_password(caller.user, password_hash, caller.now, except_id=caller.auth_session.id)


def replace_password(
    user: User, password_hash: str | None, now: datetime, *, except_id: UUID | None = None
) -> None:
    """Store `password_hash`, and end every code and every sign-in but `except_id`."""
    is_change = user.password_hash is not None and password_hash is not None
    # Not `update_record`, which would copy both hashes into the audit log.
    user.password_hash = password_hash
    record_audit_event("password_change", user)
    delete_password_codes(user)
    revoke_auth_sessions(user, now, except_id=except_id)
    if is_change and user.email is not None:
        organisation = db.session.get_one(Organisation, user.org_id)
        queue_email(user.org_id, build_change_email(user.email, organisation, user, "password"))
