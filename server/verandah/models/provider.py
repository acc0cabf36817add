from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from verandah.models.base import TenantModel


class ApiKey(TenantModel):
    """Lets a provider's platform call /provider for one organisation."""

    __tablename__ = "api_keys"
    __table_args__ = (UniqueConstraint("org_id", "secret_hash"),)

    name: Mapped[str]
    secret_hash: Mapped[str]
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
