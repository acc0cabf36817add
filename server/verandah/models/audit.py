from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import TenantModel

# The events that the provider's change feed can report.
IS_CHANGE_CONDITION = text("action IN ('create', 'update', 'delete') AND api_key_id IS NULL")


class AuditEvent(TenantModel):
    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "org_id", "occurred_at"),
        Index(None, "org_id", "client_id", "occurred_at"),
        Index(None, "org_id", "transaction_id", "id", postgresql_where=IS_CHANGE_CONDITION),
    )
    is_append_only = True

    occurred_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    # Lets a reader resume without missing an event whose transaction committed late.
    transaction_id: Mapped[int] = mapped_column(
        BigInteger, server_default=text("pg_current_xact_id()::text::bigint")
    )
    action: Mapped[str]
    # The table that holds `record_id`.
    entity: Mapped[str]
    record_id: Mapped[UUID]
    client_id: Mapped[UUID | None]
    user_id: Mapped[UUID | None]
    api_key_id: Mapped[UUID | None]
    request_id: Mapped[str | None]
    previous_values: Mapped[dict[str, Any] | None]
    new_values: Mapped[dict[str, Any] | None]
