from datetime import UTC, datetime
from typing import Any

from verandah.access.caller import get_bearer_token
from verandah.access.tokens import TokenPurpose, read_token
from verandah.auth import password_reset, service, throttling
from verandah.auth.schemas import (
    LoginRequestSchema,
    LoginResponseSchema,
    PasswordCodeRequestSchema,
    PasswordResetSchema,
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
    """Sign in. Answers 401 for wrong credentials, 403 for a disabled account, 429 if throttled."""
    with throttling.throttle_sign_in(body["org_code"], body["username"]):
        return service.log_in(**body, now=datetime.now(UTC))


@blueprint.post("/auth/password-codes")
@blueprint.doc(security=[])
@blueprint.arguments(PasswordCodeRequestSchema)
@blueprint.response(204)
def request_password_code(body: dict[str, Any]) -> None:
    """Email a one-time code. The answer is the same whether or not the account exists."""
    throttling.throttle_code_request(**body)
    password_reset.request_password_code(**body, now=datetime.now(UTC))


@blueprint.post("/auth/password")
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetSchema)
@blueprint.response(200, LoginResponseSchema)
def reset_password(body: dict[str, Any]) -> service.Login:
    """Set a password with a one-time code, end the account's sign-ins, and sign in."""
    with throttling.throttle_address_failures():
        login = password_reset.reset_password(**body, now=datetime.now(UTC))
    throttling.clear_sign_in_throttle(body["org_code"], body["username"])
    return login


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
