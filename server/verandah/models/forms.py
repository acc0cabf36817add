from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from verandah.models.base import SubmittedRecord, TenantModel, Versioned, build_foreign_key


class FormKind(StrEnum):
    CHECKLIST = "checklist"
    ASSESSMENT = "assessment"
    WORKFLOW = "workflow"


class FormTemplate(Versioned, TenantModel):
    """A form's identity. `name`, `kind` and `version` repeat those of its latest version."""

    __tablename__ = "form_templates"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    external_id: Mapped[str]
    name: Mapped[str]
    kind: Mapped[FormKind]
    version: Mapped[int]
    # Workers cannot start an archived form; a response that they had started is still accepted.
    is_archived: Mapped[bool] = mapped_column(default=False)


class FormTemplateVersion(Versioned, TenantModel):
    __tablename__ = "form_template_versions"
    __table_args__ = (
        build_foreign_key("template_id", "form_templates"),
        UniqueConstraint("org_id", "template_id", "version"),
    )
    is_append_only = True

    template_id: Mapped[UUID]
    version: Mapped[int]
    name: Mapped[str]
    kind: Mapped[FormKind]
    # As loaded by `forms.template_schema.FormDefinitionSchema`, so its keys are in snake_case.
    schema: Mapped[dict[str, Any]]
    published_at: Mapped[datetime]


class FormResponse(Versioned, SubmittedRecord):
    __tablename__ = "form_responses"
    __table_args__ = (
        build_foreign_key("client_id", "clients"),
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("author_id", "users"),
        ForeignKeyConstraint(
            ["org_id", "template_id", "template_version"],
            [
                "form_template_versions.org_id",
                "form_template_versions.template_id",
                "form_template_versions.version",
            ],
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "org_id", "author_id", "submitted_at"),
        Index(None, "org_id", "client_id", "submitted_at", "id"),
        Index(None, "org_id", "submitted_at", "id"),
        Index(None, "org_id", "shift_id"),
    )

    template_id: Mapped[UUID]
    template_version: Mapped[int]
    client_id: Mapped[UUID]
    shift_id: Mapped[UUID | None]
    # By field id. Hidden and unanswered fields have no entry.
    answers: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    submitted_at: Mapped[datetime]


class FormAddendum(Versioned, SubmittedRecord):
    """A correction or addition to a response, which itself never changes."""

    __tablename__ = "form_addenda"
    __table_args__ = (
        build_foreign_key("response_id", "form_responses"),
        build_foreign_key("client_id", "clients"),
        build_foreign_key("author_id", "users"),
        Index(None, "org_id", "response_id"),
    )

    response_id: Mapped[UUID]
    client_id: Mapped[UUID]
    body: Mapped[str]
    submitted_at: Mapped[datetime]
