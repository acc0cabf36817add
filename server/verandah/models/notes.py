from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from verandah.models.base import SubmittedRecord, TenantModel, Versioned, build_foreign_key


class NoteType(StrEnum):
    PROGRESS = "progress"
    CASE = "case"
    INCIDENT = "incident"


class IncidentSeverity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


class IncidentDetail(Versioned, TenantModel):
    """The structured part of an incident note, or of an addendum that revises it."""

    __tablename__ = "incident_details"
    __table_args__ = (build_foreign_key("note_id", "notes"), UniqueConstraint("org_id", "note_id"))
    is_append_only = True

    note_id: Mapped[UUID]
    category: Mapped[str]
    severity: Mapped[IncidentSeverity]
    occurred_at: Mapped[datetime]
    people_involved: Mapped[str]
    immediate_action: Mapped[str]
    reportable: Mapped[bool]
    location: Mapped[str | None]
    witnesses: Mapped[str | None]
    harm: Mapped[str | None]
    handover_summary: Mapped[str | None]


class Note(Versioned, SubmittedRecord):
    __tablename__ = "notes"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("author_id", "users"),
        build_foreign_key("parent_note_id", "notes"),
        Index(None, "org_id", "client_id", "submitted_at", "id"),
        Index(None, "org_id", "submitted_at", "id"),
        Index(None, "org_id", "author_id", "submitted_at", "id"),
        Index(None, "org_id", "type", "submitted_at", "id"),
        Index(None, "org_id", "shift_id"),
        Index(
            None, "org_id", "parent_note_id", postgresql_where=text("parent_note_id IS NOT NULL")
        ),
    )

    client_id: Mapped[UUID]
    shift_id: Mapped[UUID | None]
    type: Mapped[NoteType]
    body: Mapped[str]
    # The text of the client's goals that the note concerns, as worded when it was written.
    goals: Mapped[list[str]] = mapped_column(default=list)
    # Set on an addendum, to the original note; addenda do not nest.
    parent_note_id: Mapped[UUID | None]
    # The original note's author, who can read an incident's whole thread.
    thread_author_id: Mapped[UUID]
    created_at: Mapped[datetime]
    submitted_at: Mapped[datetime]

    incident: Mapped[IncidentDetail | None] = relationship(lazy="joined", viewonly=True)


class NoteRetraction(TenantModel):
    """Removes a note and its addenda from the client's record; the rows stay for audit."""

    __tablename__ = "note_retractions"
    __table_args__ = (
        build_foreign_key("note_id", "notes"),
        build_foreign_key("coordinator_id", "users"),
        UniqueConstraint("org_id", "note_id"),
    )
    is_append_only = True

    note_id: Mapped[UUID]
    coordinator_id: Mapped[UUID]
    reason: Mapped[str]
    created_at: Mapped[datetime]
