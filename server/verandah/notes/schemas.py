from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from verandah.models.notes import IncidentSeverity, NoteType
from verandah.pagination import PageQuerySchema, PageSchema
from verandah.schemas import DATE_RANGE, Choice, RequestSchema, ResponseSchema, Text, Timestamp

MAX_BODY_LENGTH = 20_000
MAX_DETAIL_LENGTH = 4000
MAX_GOAL_COUNT = 50
MAX_SEARCH_LENGTH = 100


class IncidentPayloadSchema(RequestSchema):
    category = Text(200, required=True)
    severity = Choice(IncidentSeverity, required=True)
    occurred_at = Timestamp(required=True)
    people_involved = Text(MAX_DETAIL_LENGTH, load_default="")
    immediate_action = Text(MAX_DETAIL_LENGTH, load_default="")
    reportable = fields.Boolean(required=True)
    location = Text(MAX_DETAIL_LENGTH, load_default=None)
    witnesses = Text(MAX_DETAIL_LENGTH, load_default=None)
    harm = Text(MAX_DETAIL_LENGTH, load_default=None)
    handover_summary = Text(MAX_DETAIL_LENGTH, load_default=None)


class NotePayloadSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    shift_id = fields.UUID(load_default=None)
    type = Choice(NoteType, required=True)
    body = Text(MAX_BODY_LENGTH, required=True)
    goals = fields.List(
        Text(MAX_DETAIL_LENGTH), load_default=list, validate=validate.Length(max=MAX_GOAL_COUNT)
    )
    parent_note_id = fields.UUID(load_default=None)
    created_at = Timestamp(required=True)
    submitted_at = Timestamp(required=True)
    incident = fields.Nested(IncidentPayloadSchema, load_default=None)

    @validates_schema
    def validate_incident(self, payload: dict[str, Any], **_kwargs: Any) -> None:
        is_incident = payload["type"] is NoteType.INCIDENT
        if is_incident and payload["incident"] is None and payload["parent_note_id"] is None:
            raise ValidationError("Required when type is incident.", "incident")
        if not is_incident and payload["incident"] is not None:
            raise ValidationError("Allowed only when type is incident.", "incident")


class IncidentDetailSchema(ResponseSchema):
    category = fields.String()
    severity = Choice(IncidentSeverity)
    occurred_at = Timestamp()
    people_involved = fields.String()
    immediate_action = fields.String()
    reportable = fields.Boolean()
    location = fields.String(allow_none=True)
    witnesses = fields.String(allow_none=True)
    harm = fields.String(allow_none=True)
    handover_summary = fields.String(allow_none=True)


class NoteSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    shift_id = fields.UUID(allow_none=True)
    author_id = fields.UUID()
    type = Choice(NoteType)
    body = fields.String()
    goals = fields.List(fields.String())
    parent_note_id = fields.UUID(allow_none=True)
    created_at = Timestamp()
    submitted_at = Timestamp()
    received_at = Timestamp()
    incident = fields.Nested(IncidentDetailSchema, allow_none=True)


class NameSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class NoteThreadSchema(ResponseSchema):
    note = fields.Nested(NoteSchema)
    addenda = fields.List(fields.Nested(NoteSchema), metadata={"description": "Oldest first."})
    client_name = fields.String()
    authors = fields.List(fields.Nested(NameSchema))


class NoteQuerySchema(PageQuerySchema):
    client_id = fields.UUID(load_default=None)
    shift_id = fields.UUID(load_default=None)
    author_id = fields.UUID(load_default=None)
    type = Choice(NoteType, load_default=None)
    from_date = fields.Date(
        load_default=None,
        validate=DATE_RANGE,
        metadata={"description": "The first day, in the organisation's time zone."},
    )
    to_date = fields.Date(
        load_default=None, validate=DATE_RANGE, metadata={"description": "The last day."}
    )
    search = Text(
        MAX_SEARCH_LENGTH,
        load_default="",
        metadata={"description": "Words that the thread must all contain, in any case."},
    )


class NoteThreadPageSchema(PageSchema):
    items = fields.List(fields.Nested(NoteThreadSchema))
    searched_until = Timestamp(
        allow_none=True,
        metadata={"description": "Set if a search stopped here; `nextCursor` continues it."},
    )


class NoteFilterOptionsSchema(ResponseSchema):
    clients = fields.List(fields.Nested(NameSchema))
    authors = fields.List(fields.Nested(NameSchema))


class RetractionRequestSchema(RequestSchema):
    reason = Text(MAX_DETAIL_LENGTH, required=True)
