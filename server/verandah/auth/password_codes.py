"""One-time codes. Only a keyed hash is stored, and no code passes through the task queue."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select

from verandah.audit import record_audit_event
from verandah.auth.hashing import calculate_keyed_hash
from verandah.extensions import db
from verandah.models.credentials import PasswordCode
from verandah.models.users import User

CODE_LENGTH = 8
MAX_FAILED_ATTEMPTS = 5
REQUESTED_CODE_LIFETIME = timedelta(minutes=10)
ISSUED_CODE_LIFETIME = timedelta(days=7)


def create_password_code(user: User, now: datetime, *, is_issued_by_provider: bool) -> PasswordCode:
    """Replace the user's code of the same origin, so an anonymous request voids no issued code."""
    db.session.execute(
        delete(PasswordCode).where(
            PasswordCode.org_id == user.org_id,
            PasswordCode.user_id == user.id,
            PasswordCode.is_issued_by_provider == is_issued_by_provider,
        )
    )
    lifetime = ISSUED_CODE_LIFETIME if is_issued_by_provider else REQUESTED_CODE_LIFETIME
    password_code = PasswordCode(
        org_id=user.org_id,
        user_id=user.id,
        is_issued_by_provider=is_issued_by_provider,
        created_at=now,
        expires_at=now + lifetime,
    )
    db.session.add(password_code)
    record_audit_event("password_code_issue", user)
    return password_code


def generate_code(password_code: PasswordCode) -> str:
    """Store the hash of a random code, and return the code in two groups of digits."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    password_code.code_hash = _hash_code(password_code, code)
    return f"{code[: CODE_LENGTH // 2]} {code[CODE_LENGTH // 2 :]}"


def verify_code(user: User, code: str, now: datetime) -> bool:
    """Lock the user's usable codes, and count a failed attempt on each unless `code` matches."""
    password_codes = db.session.scalars(
        select(PasswordCode)
        .where(
            PasswordCode.org_id == user.org_id,
            PasswordCode.user_id == user.id,
            PasswordCode.code_hash.is_not(None),
            PasswordCode.expires_at > now,
            PasswordCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .order_by(PasswordCode.id)
        .with_for_update()
    ).all()
    if any(
        hmac.compare_digest(password_code.code_hash or "", _hash_code(password_code, code))
        for password_code in password_codes
    ):
        return True
    for password_code in password_codes:
        password_code.failed_attempt_count += 1
    return False


def _hash_code(password_code: PasswordCode, code: str) -> str:
    return calculate_keyed_hash("password_code", str(password_code.id), "".join(code.split()))
