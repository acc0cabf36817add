from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import Base, Versioned


class AustralianState(StrEnum):
    ACT = "ACT"
    NSW = "NSW"
    NT = "NT"
    QLD = "QLD"
    SA = "SA"
    TAS = "TAS"
    VIC = "VIC"
    WA = "WA"


class Organisation(Versioned, Base):
    """A provider. Sign-in finds it by `code`, so it is outside row-level security."""

    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    timezone: Mapped[str]
    state: Mapped[AustralianState]
    on_call_phone: Mapped[str | None]
    contact_email: Mapped[str]
    cancellation_notice_days: Mapped[int] = mapped_column(default=7)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)
