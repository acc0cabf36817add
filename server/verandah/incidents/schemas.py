from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from verandah.incidents.deadlines import REPORTABLE_TYPES
from verandah.models.incidents import DeadlineKind, ReportableType, ReportingScheme
from verandah.models.notes import IncidentSeverity
from verandah.notes.schemas import MAX_DETAIL_LENGTH, NoteThreadSchema
from verandah.schemas import (
    Choice,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
    convert_to_camel_case,
)

MAX_NAME_LENGTH = 200

_SCHEME_FIELDS = {
    ReportingScheme.NDIS: ["reportable_type"],
    ReportingScheme.SIRS: ["reportable_type", "priority"],
    ReportingScheme.CIMS: [],
    ReportingScheme.OTHER: ["scheme_name", "due_date"],
}


class IncidentHandoverSchema(ResponseSchema):
    """All that other workers learn of an incident."""

    id = fields.UUID()
    client_id = fields.UUID()
    author_id = fields.UUID()
    summary = fields.String(attribute="handover_summary")
    changed_at = Timestamp(attribute="handover_changed_at")


class IncidentReceiptSchema(ResponseSchema):
    """What an incident's author learns of its review. `id` is the note's."""

    id = fields.UUID()
    alerted_at = Timestamp(allow_none=True)
    acknowledged_at = Timestamp(allow_none=True)
    acknowledged_by_id = fields.UUID(allow_none=True)
    closed_at = Timestamp(allow_none=True)


class NextDeadlineSchema(ResponseSchema):
    due_at = Timestamp()
    kind = Choice(DeadlineKind)
    scheme = Choice(
        ReportingScheme,
        allow_none=True,
        metadata={"description": "Null while a reportable incident has no classification."},
    )


class IncidentSummarySchema(ResponseSchema):
    id = fields.UUID(attribute="review.id")
    client_id = fields.UUID(attribute="review.client_id")
    client_name = fields.String()
    author_name = fields.String()
    category = fields.String(attribute="review.category")
    severity = Choice(IncidentSeverity, attribute="review.severity")
    reportable = fields.Boolean(attribute="review.reportable")
    submitted_at = Timestamp(attribute="review.submitted_at")
    acknowledged_at = Timestamp(attribute="review.acknowledged_at", allow_none=True)
    next_deadline = fields.Nested(NextDeadlineSchema, allow_none=True)


class OpenIncidentsSchema(ResponseSchema):
    items = fields.List(fields.Nested(IncidentSummarySchema))
    total_count = fields.Integer()


class IncidentClassificationSchema(ResponseSchema):
    id = fields.UUID()
    scheme = Choice(ReportingScheme)
    reportable_type = Choice(ReportableType, allow_none=True)
    caused_harm = fields.Boolean(allow_none=True)
    priority = fields.Integer(allow_none=True)
    scheme_name = fields.String(allow_none=True)


class IncidentDeadlineSchema(ResponseSchema):
    id = fields.UUID()
    classification_id = fields.UUID()
    kind = Choice(DeadlineKind)
    due_at = Timestamp()
    notified_at = Timestamp(allow_none=True)
    reference = fields.String(allow_none=True)


class ReportableTypesSchema(ResponseSchema):
    ndis = fields.List(Choice(ReportableType))
    sirs = fields.List(Choice(ReportableType))


class IncidentReviewSchema(IncidentSummarySchema):
    thread = fields.Nested(NoteThreadSchema)
    author_phone = fields.String(allow_none=True)
    acknowledged_by_name = fields.String(allow_none=True)
    aware_at = Timestamp(attribute="review.aware_at", allow_none=True)
    classifications = fields.List(fields.Nested(IncidentClassificationSchema))
    deadlines = fields.List(fields.Nested(IncidentDeadlineSchema))
    outcome = fields.String(attribute="review.outcome", allow_none=True)
    closed_at = Timestamp(attribute="review.closed_at", allow_none=True)
    closed_by_name = fields.String(allow_none=True)
    reportable_types = fields.Nested(ReportableTypesSchema)


class AwarenessRequestSchema(RequestSchema):
    aware_at = Timestamp(required=True)


class ClassificationRequestSchema(RequestSchema):
    scheme = Choice(ReportingScheme, required=True)
    reportable_type = Choice(ReportableType, metadata={"description": "For NDIS and SIRS."})
    caused_harm = fields.Boolean(
        metadata={"description": "For an unauthorised restrictive practice."}
    )
    priority = fields.Integer(
        validate=validate.OneOf([1, 2]), metadata={"description": "For SIRS."}
    )
    scheme_name = Text(MAX_NAME_LENGTH, metadata={"description": "For another scheme."})
    due_date = fields.Date(
        validate=validate.Range(date(2000, 1, 1), date(2099, 12, 31)),
        metadata={"description": "For another scheme."},
    )

    @post_load
    def select_scheme_fields(self, body: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        """Require the fields of the body's scheme, and drop those of other schemes."""
        scheme, reportable_type = body["scheme"], body.get("reportable_type")
        names = ["scheme", *_SCHEME_FIELDS[scheme]]
        if scheme in REPORTABLE_TYPES:
            if reportable_type not in REPORTABLE_TYPES[scheme]:
                raise ValidationError(f"Must be a type of scheme={scheme}.", "reportableType")
            if reportable_type is ReportableType.UNAUTHORISED_RESTRICTIVE_PRACTICE:
                names.append("caused_harm")
        for name in names:
            if not str(body.get(name, "")).strip():
                raise ValidationError(f"Required for scheme={scheme}.", convert_to_camel_case(name))
        return {name: body[name] for name in names}


class RegulatorNoticeRequestSchema(RequestSchema):
    notified_at = Timestamp(required=True)
    reference = Text(MAX_NAME_LENGTH, load_default=None)


class ClosureRequestSchema(RequestSchema):
    outcome = Text(MAX_DETAIL_LENGTH, required=True)
