import secrets
from base64 import b64encode
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import TenantModel, Versioned, build_foreign_key

DATABASE_KEY_BYTES = 32


class Role(StrEnum):
    WORKER = "worker"
    COORDINATOR = "coordinator"
    CLIENT = "client"
    NOMINEE = "nominee"


ALL_ROLES = frozenset(Role)
STAFF_ROLES = frozenset({Role.WORKER, Role.COORDINATOR})
PORTAL_ROLES = frozenset({Role.CLIENT, Role.NOMINEE})
COORDINATOR_ROLES = frozenset({Role.COORDINATOR})


class UserStatus(StrEnum):
    ACTIVE = "active"
    DISABLED = "disabled"


def normalise_identifier(value: str) -> str:
    """Return the stored form of an organisation code or username."""
    return value.strip().lower()


def generate_database_key() -> str:
    return b64encode(secrets.token_bytes(DATABASE_KEY_BYTES)).decode()


class User(Versioned, TenantModel):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("org_id", "username"),
        UniqueConstraint("org_id", "external_id"),
        Index(None, "org_id", "role"),
    )

    external_id: Mapped[str | None]
    username: Mapped[str]
    # None until the owner sets a password.
    password_hash: Mapped[str | None]
    # Encrypts the user's data on their phones. It never changes, so unsent work stays readable.
    database_key: Mapped[str] = mapped_column(default=generate_database_key)
    role: Mapped[Role]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    display_name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    # When the user last changed `phone` or `email` in the app.
    contact_edited_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    deletion_fulfilled_at: Mapped[datetime | None]


class AuthSession(TenantModel):
    """One sign-in on one device."""

    __tablename__ = "auth_sessions"
    __table_args__ = (build_foreign_key("user_id", "users"), Index(None, "org_id", "user_id"))

    user_id: Mapped[UUID]
    device_name: Mapped[str | None]
    # The highest generation of refresh token that has been presented.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    last_sync_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
