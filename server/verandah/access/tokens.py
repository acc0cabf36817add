"""Signed tokens. Each names an `AuthSession` and is accepted for one purpose only."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import ExpiredSignatureError, PyJWTError

from verandah.errors import UnauthorizedError
from verandah.models.users import AuthSession


class TokenPurpose(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"
    SOCKET = "socket"
    # Can only end its own sign-in, so a signed-out phone may keep it until it is online.
    REVOCATION = "revocation"


_LIFETIMES: dict[TokenPurpose, timedelta | Literal[False]] = {
    TokenPurpose.ACCESS: timedelta(minutes=15),
    TokenPurpose.REFRESH: timedelta(days=30),
    TokenPurpose.SOCKET: timedelta(seconds=30),
    TokenPurpose.REVOCATION: False,
}


@dataclass(frozen=True)
class TokenClaims:
    org_id: UUID
    auth_session_id: UUID
    generation: int
    is_expired: bool


def create_token(auth_session: AuthSession, purpose: TokenPurpose, generation: int = 0) -> str:
    token: str = create_access_token(
        identity=str(auth_session.user_id),
        expires_delta=_LIFETIMES[purpose],
        additional_claims={
            "purpose": purpose,
            "org": str(auth_session.org_id),
            "sid": str(auth_session.id),
            "generation": generation,
        },
    )
    return token


def read_token(token: str, *purposes: TokenPurpose) -> TokenClaims:
    """Verify the signature and purpose. Expiry is reported in the claims, not raised."""
    try:
        claims, is_expired = decode_token(token), False
    except ExpiredSignatureError:
        claims, is_expired = decode_token(token, allow_expired=True), True
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("token is malformed or its signature is invalid") from error
    if claims.get("purpose") not in purposes:
        raise UnauthorizedError(f"token purpose must be {' or '.join(purposes)}")
    return TokenClaims(UUID(claims["org"]), UUID(claims["sid"]), claims["generation"], is_expired)
