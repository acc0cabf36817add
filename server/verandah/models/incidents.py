from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from verandah.models.base import TenantModel, Versioned, build_foreign_key
from verandah.models.notes import IncidentSeverity


class IncidentReview(Versioned, TenantModel):
    """The provider's handling of one incident. Its `id` is the id of the incident's note."""

    __tablename__ = "incident_reviews"
    __table_args__ = (
        build_foreign_key("id", "notes"),
        build_foreign_key("client_id", "clients"),
        build_foreign_key("author_id", "users"),
        build_foreign_key("acknowledged_by_id", "users"),
        build_foreign_key("closed_by_id", "users"),
        Index(None, "org_id", "client_id", "handover_changed_at"),
        Index(None, "org_id", "author_id", "submitted_at"),
        Index(
            "ix_incident_reviews_open",
            "org_id",
            "submitted_at",
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    client_id: Mapped[UUID]
    author_id: Mapped[UUID]
    submitted_at: Mapped[datetime]

    # Copied from the latest `IncidentDetail` in the note's thread.
    category: Mapped[str]
    severity: Mapped[IncidentSeverity]
    reportable: Mapped[bool]
    handover_summary: Mapped[str | None]
    handover_changed_at: Mapped[datetime | None]

    # The latest alert. A new one clears the acknowledgement.
    alerted_at: Mapped[datetime | None]
    # The latest escalation. From the first one, every coordinator shares the incident.
    escalated_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[UUID | None]

    # When the provider became aware, as recorded by a coordinator.
    aware_at: Mapped[datetime | None]
    # When coordinators were reminded that a reportable incident has no classification.
    classification_reminded_at: Mapped[datetime | None]

    outcome: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    closed_by_id: Mapped[UUID | None]

    @property
    def deadline_start_at(self) -> datetime:
        """Submission stands in for awareness until that is recorded, which errs early."""
        return self.aware_at or self.submitted_at


class ReportingScheme(StrEnum):
    NDIS = "ndis"
    SIRS = "sirs"
    CIMS = "cims"
    OTHER = "other"


class ReportableType(StrEnum):
    DEATH = "death"
    SERIOUS_INJURY = "serious_injury"
    ABUSE_OR_NEGLECT = "abuse_or_neglect"
    UNLAWFUL_CONTACT = "unlawful_contact"
    SEXUAL_MISCONDUCT = "sexual_misconduct"
    UNAUTHORISED_RESTRICTIVE_PRACTICE = "unauthorised_restrictive_practice"
    UNREASONABLE_FORCE = "unreasonable_force"
    UNLAWFUL_SEXUAL_CONTACT = "unlawful_sexual_contact"
    PSYCHOLOGICAL_ABUSE = "psychological_abuse"
    UNEXPECTED_DEATH = "unexpected_death"
    STEALING_OR_COERCION = "stealing_or_coercion"
    NEGLECT = "neglect"
    INAPPROPRIATE_RESTRICTIVE_PRACTICE = "inappropriate_restrictive_practice"
    UNEXPLAINED_ABSENCE = "unexplained_absence"


class IncidentClassification(TenantModel):
    """One reporting scheme that an incident falls under."""

    __tablename__ = "incident_classifications"
    __table_args__ = (
        build_foreign_key("review_id", "incident_reviews"),
        build_foreign_key("coordinator_id", "users"),
        Index(None, "org_id", "review_id"),
    )

    review_id: Mapped[UUID]
    coordinator_id: Mapped[UUID]
    created_at: Mapped[datetime]
    scheme: Mapped[ReportingScheme]
    # Set for NDIS and SIRS.
    reportable_type: Mapped[ReportableType | None]
    # Set for an unauthorised restrictive practice under the NDIS.
    caused_harm: Mapped[bool | None]
    # Set for SIRS: 1 or 2.
    priority: Mapped[int | None]
    # Both are set for another scheme.
    scheme_name: Mapped[str | None]
    due_date: Mapped[date | None]


class DeadlineKind(StrEnum):
    FIRST_NOTICE = "first_notice"
    FULL_REPORT = "full_report"


class IncidentDeadline(TenantModel):
    """A notice that a classification requires, and the record of the provider giving it."""

    __tablename__ = "incident_deadlines"
    __table_args__ = (
        build_foreign_key("review_id", "incident_reviews"),
        build_foreign_key("classification_id", "incident_classifications"),
        Index(None, "org_id", "review_id"),
        Index(
            "ix_incident_deadlines_unreminded",
            "org_id",
            "remind_at",
            postgresql_where=text("notified_at IS NULL AND reminded_at IS NULL"),
        ),
    )

    review_id: Mapped[UUID]
    classification_id: Mapped[UUID]
    kind: Mapped[DeadlineKind]
    due_at: Mapped[datetime]
    remind_at: Mapped[datetime]
    reminded_at: Mapped[datetime | None]
    # When the provider notified the regulator, and the regulator's reference.
    notified_at: Mapped[datetime | None]
    reference: Mapped[str | None]
