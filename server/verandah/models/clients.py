from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import FetchedValue, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import TenantModel, Versioned, build_foreign_key


class Client(Versioned, TenantModel):
    __tablename__ = "clients"
    __table_args__ = (
        build_foreign_key("team_id", "teams"),
        UniqueConstraint("org_id", "external_id"),
        Index(None, "org_id", "team_id"),
    )

    external_id: Mapped[str | None]
    team_id: Mapped[UUID]
    full_name: Mapped[str]
    preferred_name: Mapped[str | None]
    dob: Mapped[date]
    address: Mapped[str]
    site_lat: Mapped[float | None]
    site_lng: Mapped[float | None]
    ndis_number: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    # When the client or a nominee last changed `phone` or `email` in the app.
    contact_edited_at: Mapped[datetime | None]
    alerts: Mapped[list[str]] = mapped_column(default=list)
    # Set by a trigger when `alerts` changes.
    alerts_changed_at: Mapped[datetime | None] = mapped_column(server_onupdate=FetchedValue())
    key_needs: Mapped[list[str]] = mapped_column(default=list)
    entry_instructions: Mapped[str | None]
    care_plan_summary: Mapped[str | None]
    goals: Mapped[list[str]] = mapped_column(default=list)

    def get_client_id(self) -> UUID:
        return self.id


class EmergencyContact(Versioned, TenantModel):
    __tablename__ = "emergency_contacts"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        UniqueConstraint("org_id", "external_id"),
        Index(None, "org_id", "client_id"),
    )

    external_id: Mapped[str | None]
    client_id: Mapped[UUID]
    name: Mapped[str]
    relationship: Mapped[str]
    phone: Mapped[str]
    priority: Mapped[int]
    # When the client or a nominee last changed the contact in the app.
    contact_edited_at: Mapped[datetime | None]
    # The row stays after deletion, so that a provider's next import does not restore it.
    deleted_at: Mapped[datetime | None]


class Permission(StrEnum):
    VIEW_VISITS = "view_visits"
    REQUEST_CHANGES = "request_changes"
    SEND_MESSAGES = "send_messages"
    VIEW_DOCUMENTS = "view_documents"
    VIEW_FUNDING = "view_funding"
    EDIT_CONTACTS = "edit_contacts"


class ClientLink(Versioned, TenantModel):
    """A client's or nominee's access to one client. A client's own link lists every permission."""

    __tablename__ = "client_links"
    __table_args__ = (
        build_foreign_key("user_id", "users"),
        build_foreign_key("client_id", "clients"),
        UniqueConstraint("org_id", "user_id", "client_id"),
        UniqueConstraint("org_id", "external_id"),
        Index(None, "org_id", "client_id"),
    )

    external_id: Mapped[str | None]
    user_id: Mapped[UUID]
    client_id: Mapped[UUID]
    # Values of `Permission`.
    permissions: Mapped[list[str]]
    # The last day of access, in the organisation's time zone.
    end_date: Mapped[date | None]

    @property
    def granted_permissions(self) -> list[Permission]:
        return [permission for permission in Permission if permission in self.permissions]
