from typing import Any

from marshmallow import fields, post_load, validate

from verandah.forms.field_types import MAX_FIELD_COUNT
from verandah.forms.template_schema import FormDefinitionSchema
from verandah.models.forms import FormKind
from verandah.notes.schemas import MAX_BODY_LENGTH
from verandah.pagination import PageQuerySchema, PageSchema
from verandah.schemas import (
    Choice,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
    replace_unstorable_characters,
)

MAX_TEMPLATE_VERSION = 2**31 - 1


class FormResponsePayloadSchema(RequestSchema):
    template_id = fields.UUID(required=True)
    template_version = fields.Integer(
        required=True, strict=True, validate=validate.Range(1, MAX_TEMPLATE_VERSION)
    )
    client_id = fields.UUID(required=True)
    shift_id = fields.UUID(load_default=None)
    answers = fields.Dict(
        keys=Text(64),
        values=fields.Raw(allow_none=True),
        required=True,
        validate=validate.Length(max=MAX_FIELD_COUNT),
    )
    created_at = Timestamp(required=True)
    submitted_at = Timestamp(required=True)

    @post_load
    def make_answers_storable(self, payload: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        return payload | {"answers": _replace_in_strings(payload["answers"], depth=2)}


def _replace_in_strings(value: Any, depth: int) -> Any:
    """Free text is an answer or a signature's name, so `depth` bounds the recursion."""
    if isinstance(value, str):
        return replace_unstorable_characters(value)
    if isinstance(value, dict) and depth > 0:
        return {key: _replace_in_strings(item, depth - 1) for key, item in value.items()}
    return value


class FormAddendumPayloadSchema(RequestSchema):
    response_id = fields.UUID(required=True)
    client_id = fields.UUID(required=True)
    body = Text(MAX_BODY_LENGTH, required=True)
    submitted_at = Timestamp(required=True)


class FormTemplateSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    kind = Choice(FormKind)
    version = fields.Integer(metadata={"description": "The version that a new response uses."})


class FormTemplateVersionSchema(ResponseSchema):
    id = fields.UUID()
    template_id = fields.UUID()
    version = fields.Integer()
    name = fields.String()
    kind = Choice(FormKind)
    schema = fields.Nested(FormDefinitionSchema)


class FormResponseSchema(ResponseSchema):
    id = fields.UUID()
    template_id = fields.UUID()
    template_version = fields.Integer()
    client_id = fields.UUID()
    shift_id = fields.UUID(allow_none=True)
    author_id = fields.UUID()
    answers = fields.Dict(values=fields.Raw())
    created_at = Timestamp()
    submitted_at = Timestamp()


class FormAddendumSchema(ResponseSchema):
    id = fields.UUID()
    response_id = fields.UUID()
    client_id = fields.UUID()
    author_id = fields.UUID()
    body = fields.String()
    submitted_at = Timestamp()


class FormResponseQuerySchema(PageQuerySchema):
    shift_id = fields.UUID(load_default=None)


class FormResponseSummarySchema(ResponseSchema):
    id = fields.UUID()
    template_id = fields.UUID()
    shift_id = fields.UUID(allow_none=True)
    name = fields.String()
    kind = Choice(FormKind)
    author_name = fields.String()
    submitted_at = Timestamp()


class FormResponsePageSchema(PageSchema):
    items = fields.List(fields.Nested(FormResponseSummarySchema))


class FormResponseDetailSchema(ResponseSchema):
    response = fields.Nested(FormResponseSchema)
    template_version = fields.Nested(FormTemplateVersionSchema)
    addenda = fields.List(fields.Nested(FormAddendumSchema))
    client_name = fields.String()
    author_names = fields.Dict(keys=fields.UUID(), values=fields.String())
