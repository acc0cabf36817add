"""The rules of a template that involve several properties or several fields."""

from collections.abc import Iterator, Mapping
from typing import Any

from verandah.forms.answer_formats import get_option_values, has_valid_format, is_number
from verandah.forms.field_types import (
    MAX_SCALE_POINT_COUNT,
    MAX_SIZE_BY_TYPE,
    ConditionOperator,
    FieldType,
)
from verandah.schemas import convert_to_camel_case

_COMMON_PROPERTIES = {"id", "type", "label", "help", "show_if"}
_PROPERTIES_BY_TYPE = {
    FieldType.TEXT: {"required", "min", "max"},
    FieldType.LONG_TEXT: {"required", "min", "max"},
    FieldType.NUMBER: {"required", "min", "max", "integer", "unit"},
    FieldType.DATE: {"required", "earliest", "latest"},
    FieldType.TIME: {"required", "earliest", "latest"},
    FieldType.YES_NO: {"required"},
    FieldType.SINGLE_CHOICE: {"required", "options"},
    FieldType.MULTIPLE_CHOICE: {"required", "options", "min", "max"},
    FieldType.SCALE: {"required", "min", "max", "min_label", "max_label"},
    FieldType.PHOTO: {"required", "min", "max"},
    FieldType.SIGNATURE: {"required"},
    FieldType.INSTRUCTIONS: set(),
}
_REQUIRED_PROPERTIES_BY_TYPE = {
    FieldType.SINGLE_CHOICE: {"options"},
    FieldType.MULTIPLE_CHOICE: {"options"},
    FieldType.SCALE: {"min", "max"},
}

_ORDERED_TYPES = {FieldType.NUMBER, FieldType.SCALE, FieldType.DATE, FieldType.TIME}
_EQUATABLE_TYPES = _ORDERED_TYPES | {FieldType.YES_NO, FieldType.SINGLE_CHOICE}
_TYPES_BY_OPERATOR = {
    ConditionOperator.ANSWERED: set(FieldType) - {FieldType.INSTRUCTIONS},
    ConditionOperator.EQUALS: _EQUATABLE_TYPES,
    ConditionOperator.NOT_EQUALS: _EQUATABLE_TYPES,
    ConditionOperator.INCLUDES: {FieldType.MULTIPLE_CHOICE},
    ConditionOperator.GREATER_THAN: _ORDERED_TYPES,
    ConditionOperator.LESS_THAN: _ORDERED_TYPES,
}


def find_template_errors(definition: Mapping[str, Any]) -> Iterator[str]:
    """Yield a message, naming its section or field, for each broken rule."""
    section_ids: set[str] = set()
    earlier_fields: dict[str, Mapping[str, Any]] = {}
    has_field_error = False
    for section in definition["sections"]:
        messages = ["id is not unique."] if section["id"] in section_ids else []
        if not has_field_error:
            messages += _find_condition_errors(section, earlier_fields)
        yield from (f"Section {section['id']!r}: {message}" for message in messages)
        section_ids.add(section["id"])

        for field in section["fields"]:
            messages = list(_find_field_errors(field, earlier_fields))
            # A condition can be checked only against fields that are valid themselves.
            has_field_error = has_field_error or bool(messages)
            if not has_field_error:
                messages += _find_condition_errors(field, earlier_fields)
            yield from (f"Field {field['id']!r}: {message}" for message in messages)
            earlier_fields[field["id"]] = field


def _find_field_errors(
    field: Mapping[str, Any], earlier_fields: Mapping[str, Any]
) -> Iterator[str]:
    field_type = field["type"]
    if field["id"] in earlier_fields:
        yield "id is not unique."
    extra_names = field.keys() - _COMMON_PROPERTIES - _PROPERTIES_BY_TYPE[field_type]
    for name in sorted(extra_names):
        yield f"{convert_to_camel_case(name)} does not apply to type {field_type}."
    missing_names = _REQUIRED_PROPERTIES_BY_TYPE.get(field_type, set()) - field.keys()
    for name in sorted(missing_names):
        yield f"{name} is required for type {field_type}."
    if extra_names or missing_names:
        return
    if "options" in field and len(set(get_option_values(field))) < len(field["options"]):
        yield "option values are not unique."
    yield from _find_range_errors(field)


def _find_range_errors(field: Mapping[str, Any]) -> Iterator[str]:
    field_type = field["type"]
    is_temporal = field_type in (FieldType.DATE, FieldType.TIME)
    lower_name, upper_name = ("earliest", "latest") if is_temporal else ("min", "max")
    bounds = {name: field[name] for name in (lower_name, upper_name) if name in field}

    for name, bound in bounds.items():
        if field_type in MAX_SIZE_BY_TYPE:
            limit = len(field["options"]) if "options" in field else MAX_SIZE_BY_TYPE[field_type]
            if not (is_number(bound) and bound % 1 == 0 and 1 <= bound <= limit):
                yield f"{name}={bound:g} must be an integer from 1 to {limit}."
        elif not has_valid_format(field, bound):
            yield f"{name}={bound!r} is not a valid answer for type {field_type}."
    if len(bounds) == 2 and bounds[lower_name] > bounds[upper_name]:
        yield f"{lower_name} is greater than {upper_name}."
    elif field_type == FieldType.SCALE and not (
        2 <= field["max"] - field["min"] + 1 <= MAX_SCALE_POINT_COUNT
    ):
        yield f"a scale must have from 2 to {MAX_SCALE_POINT_COUNT} points."


def _find_condition_errors(
    element: Mapping[str, Any], earlier_fields: Mapping[str, Mapping[str, Any]]
) -> Iterator[str]:
    for condition in element.get("show_if", {}).get("conditions", []):
        field_id, operator = condition["field"], condition["operator"]
        field = earlier_fields.get(field_id)
        if field is None:
            yield f"showIf names {field_id!r}, which is not an earlier field."
        elif field["type"] not in _TYPES_BY_OPERATOR[operator]:
            yield f"operator {operator} does not apply to {field_id!r}, of type {field['type']}."
        elif operator == ConditionOperator.ANSWERED:
            if "value" in condition:
                yield f"operator {operator} takes no value."
        else:
            value = condition.get("value")
            answer = [value] if operator == ConditionOperator.INCLUDES else value
            if not has_valid_format(field, answer):
                yield f"showIf value={value!r} is not a valid answer for {field_id!r}."
