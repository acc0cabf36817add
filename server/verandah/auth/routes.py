from datetime import UTC, datetime
from typing import Any

from verandah.access.caller import get_bearer_token
from verandah.access.tokens import TokenPurpose, read_token
from verandah.auth import service
from verandah.auth.schemas import (
    LoginRequestSchema,
    LoginResponseSchema,
    RefreshRequestSchema,
    TokenPairSchema,
)
from verandah.openapi import Blueprint

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/login")
@blueprint.doc(security=[])
@blueprint.arguments(LoginRequestSchema)
@blueprint.response(200, LoginResponseSchema)
def log_in(body: dict[str, Any]) -> service.Login:
    """Sign in. Answers 401 for wrong credentials, and 403 for a disabled account."""
    return service.log_in(**body, now=datetime.now(UTC))


@blueprint.post("/auth/refresh")
@blueprint.doc(security=[])
@blueprint.arguments(RefreshRequestSchema)
@blueprint.response(200, TokenPairSchema)
def refresh_tokens(body: dict[str, Any]) -> service.TokenPair:
    """Exchange a refresh token for a new pair of tokens."""
    return service.refresh_tokens(read_token(body["refresh_token"], TokenPurpose.REFRESH))


@blueprint.post("/auth/logout")
@blueprint.response(204)
def log_out() -> None:
    """End the sign-in of the bearer token, which is an access or revocation token."""
    claims = read_token(get_bearer_token(), TokenPurpose.ACCESS, TokenPurpose.REVOCATION)
    service.log_out(claims, datetime.now(UTC))
