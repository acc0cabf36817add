from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import TenantModel, build_foreign_key


class PasswordCode(TenantModel):
    """A one-time code with which an account's owner sets a password."""

    __tablename__ = "password_codes"
    __table_args__ = (build_foreign_key("user_id", "users"), Index(None, "org_id", "user_id"))

    user_id: Mapped[UUID]
    # False for a code that was requested on the sign-in screen, which anyone can do.
    is_issued_by_provider: Mapped[bool]
    # None until the task that emails the code has generated it.
    code_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
