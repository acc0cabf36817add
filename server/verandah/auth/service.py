from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select, update

from verandah.access.caller import authenticate_claims
from verandah.access.tokens import TokenClaims, TokenPurpose, create_token
from verandah.audit import record_audit_event, set_audit_actor
from verandah.auth.accounts import revoke_auth_session
from verandah.auth.passwords import verify_password
from verandah.database import set_organisation
from verandah.errors import ForbiddenError, UnauthorizedError
from verandah.extensions import db
from verandah.models.organisations import Organisation
from verandah.models.users import AuthSession, User, UserStatus, normalise_identifier


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


@dataclass(frozen=True)
class Login(TokenPair):
    revocation_token: str
    user: User
    database_key: str


def find_user(org_code: str, username: str) -> User | None:
    """Find an account, and limit the session to its organisation."""
    org_id = db.session.scalar(
        select(Organisation.id).where(Organisation.code == normalise_identifier(org_code))
    )
    if org_id is None:
        return None
    set_organisation(org_id)
    return db.session.scalar(
        select(User).where(User.org_id == org_id, User.username == normalise_identifier(username))
    )


def log_in(
    *, org_code: str, username: str, password: str, device_name: str | None, now: datetime
) -> Login:
    user = find_user(org_code, username)
    # Returns the connection to the pool while the hash is computed.
    db.session.commit()
    is_password_correct = verify_password(user.password_hash if user else None, password)
    if user is None or not is_password_correct or _has_password_changed(user):
        if user is not None:
            record_audit_event("sign_in_failure", user)
            db.session.commit()
        raise UnauthorizedError(
            "orgCode, username or password is incorrect", code="invalid_credentials"
        )
    if user.status is UserStatus.DISABLED:
        raise ForbiddenError(f"user_id={user.id} is disabled", code="account_disabled")
    return create_login(user, device_name, now)


def _has_password_changed(user: User) -> bool:
    """Lock the user's row, so that a concurrent password change also ends this sign-in."""
    verified_hash = user.password_hash
    db.session.refresh(user, with_for_update={"read": True})
    return user.password_hash != verified_hash


def create_login(user: User, device_name: str | None, now: datetime) -> Login:
    auth_session = AuthSession(
        org_id=user.org_id, user_id=user.id, device_name=device_name, created_at=now
    )
    db.session.add(auth_session)
    set_audit_actor(user_id=user.id)
    record_audit_event("sign_in", auth_session)
    return Login(
        access_token=create_token(auth_session, TokenPurpose.ACCESS),
        refresh_token=create_token(auth_session, TokenPurpose.REFRESH, generation=0),
        revocation_token=create_token(auth_session, TokenPurpose.REVOCATION),
        user=user,
        database_key=user.database_key,
    )


def refresh_tokens(claims: TokenClaims) -> TokenPair:
    """Exchange generation n for n+1. Generation n works until n+1 has been presented."""
    auth_session = authenticate_claims(claims).auth_session
    highest_generation = db.session.scalar(
        update(AuthSession)
        .where(AuthSession.org_id == auth_session.org_id, AuthSession.id == auth_session.id)
        .values(refresh_generation=func.greatest(AuthSession.refresh_generation, claims.generation))
        .returning(AuthSession.refresh_generation)
    )
    if highest_generation != claims.generation:
        raise UnauthorizedError(f"refresh token generation={claims.generation} is superseded")
    return TokenPair(
        access_token=create_token(auth_session, TokenPurpose.ACCESS),
        refresh_token=create_token(auth_session, TokenPurpose.REFRESH, claims.generation + 1),
    )


def log_out(claims: TokenClaims, now: datetime) -> None:
    """Revoke the token's sign-in. An expired token may do so, and repeating it is harmless."""
    set_organisation(claims.org_id)
    auth_session = db.session.get(AuthSession, (claims.org_id, claims.auth_session_id))
    if auth_session is not None and auth_session.revoked_at is None:
        set_audit_actor(user_id=auth_session.user_id)
        revoke_auth_session(auth_session, now)
