from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import TenantModel, build_foreign_key


class ImportKind(StrEnum):
    TEAMS = "teams"
    USERS = "users"
    CLIENTS = "clients"
    EMERGENCY_CONTACTS = "emergency-contacts"
    CLIENT_LINKS = "client-links"
    SHIFTS = "shifts"
    FUNDING = "funding"


class ImportStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ImportJob(TenantModel):
    """A file that was uploaded for import."""

    __tablename__ = "import_jobs"
    __table_args__ = (
        build_foreign_key("api_key_id", "api_keys"),
        Index(
            "ix_import_jobs_pending",
            "org_id",
            "created_at",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    api_key_id: Mapped[UUID]
    kind: Mapped[ImportKind]
    # As `ImportOptionsSchema` dumps them.
    options: Mapped[dict[str, Any]]
    # Removed when the job finishes.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress: Mapped[dict[str, Any] | None]
    # The report of a job that succeeded, or the errors of one that failed.
    result: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
