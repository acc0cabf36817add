"""API keys. A key is `<organisation id>.<secret>`, and only the secret's hash is stored."""

import hashlib
import secrets
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from verandah.audit import add_record, update_record
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.models.provider import ApiKey

SECRET_BYTES = 32


def hash_secret(secret: str) -> str:
    # A secret has 256 random bits, so it needs no salt or slow hash.
    return hashlib.sha256(secret.encode()).hexdigest()


def issue_api_key(org_id: UUID, name: str, now: datetime) -> str:
    """Store a new key and return its text, which cannot be recovered later."""
    secret = secrets.token_urlsafe(SECRET_BYTES)
    add_record(ApiKey(org_id=org_id, name=name, secret_hash=hash_secret(secret), created_at=now))
    return f"{org_id}.{secret}"


def list_api_keys(org_id: UUID) -> Sequence[ApiKey]:
    return db.session.scalars(
        select(ApiKey).where(ApiKey.org_id == org_id).order_by(ApiKey.created_at)
    ).all()


def revoke_api_key(org_id: UUID, api_key_id: UUID, now: datetime) -> None:
    api_key = db.session.get(ApiKey, (org_id, api_key_id))
    if api_key is None:
        raise NotFoundError(f"api_key_id={api_key_id} not found")
    update_record(api_key, revoked_at=api_key.revoked_at or now)
