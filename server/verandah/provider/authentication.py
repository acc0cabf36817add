"""Authentication of a request from a provider's platform."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import wraps
from typing import Concatenate, ParamSpec, TypeVar, cast
from uuid import UUID

from flask import request
from sqlalchemy import select

from verandah.access.caller import get_bearer_token
from verandah.audit import set_audit_actor
from verandah.database import set_organisation
from verandah.errors import InvalidInputError, UnauthorizedError
from verandah.extensions import db
from verandah.models.organisations import Organisation
from verandah.models.provider import ApiKey
from verandah.openapi import Blueprint
from verandah.provider.api_keys import hash_secret

P = ParamSpec("P")
R = TypeVar("R")


@dataclass(frozen=True)
class ProviderCaller:
    """The API key behind a request, and the request's time."""

    api_key: ApiKey
    organisation: Organisation
    now: datetime


def authenticate_api_key(token: str) -> ProviderCaller:
    """Limit the session to the key's organisation, and check that the key is active."""
    org_id_text, _, secret = token.partition(".")
    try:
        org_id = UUID(org_id_text)
    except ValueError as error:
        raise UnauthorizedError("API key is malformed", code="invalid_api_key") from error
    set_organisation(org_id)
    row = db.session.execute(
        select(ApiKey, Organisation)
        .join(Organisation, Organisation.id == ApiKey.org_id)
        .where(
            ApiKey.org_id == org_id,
            ApiKey.secret_hash == hash_secret(secret),
            ApiKey.revoked_at.is_(None),
        )
    ).one_or_none()
    if row is None:
        raise UnauthorizedError("API key is unknown or revoked", code="invalid_api_key")
    api_key, organisation = row
    set_audit_actor(api_key_id=api_key.id)
    return ProviderCaller(api_key, organisation, datetime.now(UTC))


def require_api_key(view: Callable[Concatenate[ProviderCaller, P], R]) -> Callable[P, R]:
    """Authenticate the request, and pass its `ProviderCaller` as the view's first argument.

    Place it directly under the route decorator, so that it runs before the body is parsed.
    """

    @wraps(view)
    def call_view(*args: P.args, **kwargs: P.kwargs) -> R:
        caller = authenticate_api_key(get_bearer_token())
        # Ignoring `?dryRun=true` would write what the caller only meant to check.
        if request.method == "POST" and request.args:
            raise InvalidInputError("options must be in the body, not in query parameters")
        return view(caller, *args, **kwargs)

    return cast(Callable[P, R], Blueprint.doc(security=[{"apiKey": []}])(call_view))
