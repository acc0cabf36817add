"""Authentication of a request from the app."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property, wraps
from typing import Concatenate, ParamSpec, TypeVar

from flask import request
from sqlalchemy import bindparam, select

from verandah.access.tokens import TokenClaims, TokenPurpose, read_token
from verandah.access.viewer import Viewer, build_viewer
from verandah.audit import set_audit_actor
from verandah.database import set_organisation
from verandah.errors import ForbiddenError, UnauthorizedError
from verandah.extensions import db
from verandah.models.organisations import Organisation
from verandah.models.users import AuthSession, Role, User, UserStatus

P = ParamSpec("P")
R = TypeVar("R")

_SELECT_AUTH_SESSION = (
    select(AuthSession, User, Organisation)
    .join(User, (User.org_id == AuthSession.org_id) & (User.id == AuthSession.user_id))
    .join(Organisation, Organisation.id == AuthSession.org_id)
    .where(AuthSession.org_id == bindparam("org_id"), AuthSession.id == bindparam("id"))
)


@dataclass(frozen=True)
class Caller:
    """The signed-in user behind a request, and the request's time."""

    auth_session: AuthSession
    user: User
    organisation: Organisation
    now: datetime

    @cached_property
    def viewer(self) -> Viewer:
        return build_viewer(self.user, self.organisation, self.now)


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("Authorization header must be 'Bearer <token>'")
    return authorization.token


def authenticate_claims(claims: TokenClaims) -> Caller:
    """Limit the session to the token's organisation, and check its `AuthSession` row."""
    set_organisation(claims.org_id)
    row = db.session.execute(
        _SELECT_AUTH_SESSION, {"org_id": claims.org_id, "id": claims.auth_session_id}
    ).one_or_none()
    if row is None:
        raise UnauthorizedError(f"auth_session_id={claims.auth_session_id} not found")
    auth_session, user, organisation = row
    # These two codes make the phone wipe its cache, so they take precedence over expiry.
    if user.status is UserStatus.DISABLED:
        raise UnauthorizedError(f"user_id={user.id} is disabled", code="account_disabled")
    if auth_session.revoked_at is not None:
        raise UnauthorizedError(
            f"auth_session_id={auth_session.id} is revoked", code="session_revoked"
        )
    if claims.is_expired:
        raise UnauthorizedError("token has expired", code="token_expired")
    set_audit_actor(user_id=user.id)
    return Caller(auth_session, user, organisation, datetime.now(UTC))


def authenticate_request(roles: Collection[Role]) -> Caller:
    caller = authenticate_claims(read_token(get_bearer_token(), TokenPurpose.ACCESS))
    if caller.user.role not in roles:
        raise ForbiddenError(f"role={caller.user.role} may not call this operation")
    return caller


def require_roles(
    roles: Collection[Role],
) -> Callable[[Callable[Concatenate[Caller, P], R]], Callable[P, R]]:
    """Authenticate the request, and pass its `Caller` as the view's first argument.

    Place it directly under the route decorator, so that it runs before the body is parsed.
    """

    def decorate_view(view: Callable[Concatenate[Caller, P], R]) -> Callable[P, R]:
        @wraps(view)
        def call_view(*args: P.args, **kwargs: P.kwargs) -> R:
            return view(authenticate_request(roles), *args, **kwargs)

        return call_view

    return decorate_view
