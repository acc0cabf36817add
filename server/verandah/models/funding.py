from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import TenantModel, Versioned, build_foreign_key


class FundingCategory(Versioned, TenantModel):
    __tablename__ = "funding_categories"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        UniqueConstraint("org_id", "external_id"),
        Index(None, "org_id", "client_id"),
    )

    external_id: Mapped[str | None]
    client_id: Mapped[UUID]
    name: Mapped[str]
    period_start: Mapped[date]
    period_end: Mapped[date]
    allocated_cents: Mapped[int] = mapped_column(BigInteger)
    spent_cents: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
