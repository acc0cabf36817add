"""Sets a first or forgotten password with a one-time code."""

import time
from datetime import datetime

from verandah.audit import record_audit_event, set_audit_actor
from verandah.auth.password_changes import replace_password
from verandah.auth.password_codes import create_password_code, verify_code
from verandah.auth.passwords import check_password_strength, hash_password
from verandah.auth.service import Login, create_login, find_user
from verandah.auth.tasks import enqueue_code_emails
from verandah.errors import UnauthorizedError
from verandah.extensions import db
from verandah.models.users import UserStatus

# Longer than storing a code takes, so the response time does not reveal that one was stored.
CODE_REQUEST_SECONDS = 0.1


def request_password_code(*, org_code: str, username: str, now: datetime) -> None:
    respond_at = time.monotonic() + CODE_REQUEST_SECONDS
    user = find_user(org_code, username)
    if user is not None and user.status is UserStatus.ACTIVE and user.email is not None:
        create_password_code(user, now, is_issued_by_provider=False)
        enqueue_code_emails(user.org_id)
    db.session.commit()
    time.sleep(max(0, respond_at - time.monotonic()))


def reset_password(
    *,
    org_code: str,
    username: str,
    code: str,
    password: str,
    device_name: str | None,
    now: datetime,
) -> Login:
    """Set the password, end every sign-in, and start one for the caller."""
    # Both run before the lookup, so that neither answer nor time depends on the account.
    check_password_strength(password, org_code, username)
    password_hash = hash_password(password)

    user = find_user(org_code, username)
    if user is None or user.status is UserStatus.DISABLED or not verify_code(user, code, now):
        if user is not None:
            record_audit_event("password_code_failure", user)
            db.session.commit()
        raise UnauthorizedError(
            "code is incorrect, expired or used, or orgCode or username is incorrect",
            code="invalid_code",
        )
    set_audit_actor(user_id=user.id)
    replace_password(user, password_hash, now)
    return create_login(user, device_name, now)
