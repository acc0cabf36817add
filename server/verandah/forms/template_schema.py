"""The JSON format of a template, described in docs/form-templates.md."""

from typing import Any

from marshmallow import RAISE, ValidationError, fields, validate, validates_schema

from verandah.forms.field_types import (
    MAX_FIELD_COUNT,
    MAX_OPTION_COUNT,
    ConditionMatch,
    ConditionOperator,
    FieldType,
)
from verandah.forms.template_rules import find_template_errors
from verandah.models.forms import FormKind
from verandah.schemas import Choice, RequestSchema, Text

MAX_CONDITION_COUNT = 20


class Identifier(fields.String):
    def __init__(self) -> None:
        super().__init__(
            required=True,
            validate=validate.Regexp(
                r"^[A-Za-z][A-Za-z0-9_-]{0,63}$(?!\n)",
                error="Must start with a letter, and be up to 64 letters, digits, '_' or '-'.",
            ),
        )


def _build_enum_field(enum: type[Any], **kwargs: Any) -> fields.String:
    """Return a field that keeps the member's value, because a definition is stored as JSON."""
    return fields.String(validate=validate.OneOf([member.value for member in enum]), **kwargs)


class DefinitionPartSchema(RequestSchema):
    """Refuses unknown properties, so that a misspelt rule is not silently dropped."""

    class Meta:
        unknown = RAISE


class FormConditionSchema(DefinitionPartSchema):
    field = Identifier()
    operator = _build_enum_field(ConditionOperator, required=True)
    value = fields.Raw(metadata={"type": ["string", "number", "boolean"]})


class FormVisibilityRuleSchema(DefinitionPartSchema):
    match = _build_enum_field(ConditionMatch)
    conditions = fields.List(
        fields.Nested(FormConditionSchema),
        required=True,
        validate=validate.Length(1, MAX_CONDITION_COUNT),
    )


class FormOptionSchema(DefinitionPartSchema):
    value = Text(100, required=True)
    label = Text(200, required=True)


class FormFieldSchema(DefinitionPartSchema):
    id = Identifier()
    type = _build_enum_field(FieldType, required=True)
    label = Text(500, required=True)
    help = Text(4000)
    required = fields.Boolean()
    show_if = fields.Nested(FormVisibilityRuleSchema)
    options = fields.List(
        fields.Nested(FormOptionSchema), validate=validate.Length(1, MAX_OPTION_COUNT)
    )
    min = fields.Float()
    max = fields.Float()
    earliest = Text(10)
    latest = Text(10)
    integer = fields.Boolean()
    unit = Text(20)
    min_label = Text(100)
    max_label = Text(100)


class FormSectionSchema(DefinitionPartSchema):
    id = Identifier()
    title = Text(200, required=True)
    description = Text(4000)
    show_if = fields.Nested(FormVisibilityRuleSchema)
    # `fields` is an attribute of every Marshmallow schema, so this one is declared under an alias.
    form_fields = fields.List(
        fields.Nested(FormFieldSchema),
        attribute="fields",
        data_key="fields",
        required=True,
        validate=validate.Length(1, MAX_FIELD_COUNT),
    )


def _check_field_count(sections: Any) -> Any:
    """Count the fields of unvalidated `sections`, so that an oversized template is not loaded."""
    if not isinstance(sections, list):
        return sections
    field_lists = [section.get("fields") for section in sections if isinstance(section, dict)]
    field_count = sum(len(items) for items in field_lists if isinstance(items, list))
    if field_count > MAX_FIELD_COUNT:
        raise ValidationError(
            f"The template has {field_count} fields; the limit is {MAX_FIELD_COUNT}."
        )
    return sections


class FormDefinitionSchema(DefinitionPartSchema):
    sections = fields.List(
        fields.Nested(FormSectionSchema),
        required=True,
        pre_load=_check_field_count,
        validate=validate.Length(1, MAX_FIELD_COUNT),
    )

    @validates_schema
    def validate_rules(self, definition: dict[str, Any], **_kwargs: Any) -> None:
        if messages := list(find_template_errors(definition)):
            raise ValidationError(messages, "sections")


class FormTemplateContentSchema(RequestSchema):
    """Loads the `name`, `kind` and `schema` arguments of `publish_template`."""

    name = Text(200, required=True)
    kind = Choice(FormKind, required=True)
    schema = fields.Nested(FormDefinitionSchema, required=True)
