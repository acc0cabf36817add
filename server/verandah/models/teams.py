from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from verandah.models.base import TenantModel, Versioned, build_foreign_key


class Team(Versioned, TenantModel):
    __tablename__ = "teams"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    external_id: Mapped[str | None]
    name: Mapped[str]


class TeamMembership(TenantModel):
    __tablename__ = "team_memberships"
    __table_args__ = (
        build_foreign_key("team_id", "teams"),
        build_foreign_key("user_id", "users"),
        UniqueConstraint("org_id", "team_id", "user_id"),
        Index(None, "org_id", "user_id"),
    )

    team_id: Mapped[UUID]
    user_id: Mapped[UUID]
