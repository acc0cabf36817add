"""Validates answers against a template, exactly as lib/forms/validation.ts does.

test-cases/form-validation.json holds the cases that both must pass.
"""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from verandah.forms.answer_formats import has_valid_format, is_empty
from verandah.forms.field_types import (
    MAX_SIZE_BY_TYPE,
    ConditionMatch,
    ConditionOperator,
    FieldType,
)


class AnswerError(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    BELOW_MINIMUM = "below_minimum"
    ABOVE_MAXIMUM = "above_maximum"
    # The answer's field is hidden or not in the template.
    UNEXPECTED = "unexpected"


def find_answer_errors(
    definition: Mapping[str, Any], answers: Mapping[str, Any]
) -> dict[str, AnswerError]:
    """Return the error of each field that has one, by field id."""
    errors = {
        field_id: AnswerError.UNEXPECTED
        for field_id, value in answers.items()
        if not is_empty(value)
    }
    # A condition names only earlier fields, so one pass in template order is enough.
    valid_answers: dict[str, Any] = {}
    for section in definition["sections"]:
        if not _is_visible(section, valid_answers):
            continue
        for field in section["fields"]:
            if not _is_visible(field, valid_answers):
                continue
            field_id = field["id"]
            value = answers.get(field_id)
            errors.pop(field_id, None)
            if error := _find_field_error(field, value):
                errors[field_id] = error
            elif not is_empty(value):
                valid_answers[field_id] = value
    return errors


def _find_field_error(field: Mapping[str, Any], value: Any) -> AnswerError | None:
    if is_empty(value):
        return AnswerError.REQUIRED if field.get("required") else None
    if not has_valid_format(field, value):
        return AnswerError.INVALID

    field_type = field["type"]
    if field_type in MAX_SIZE_BY_TYPE:
        maximum = field.get("max", MAX_SIZE_BY_TYPE[field_type])
        return _find_range_error(len(value), field.get("min"), maximum)
    if field_type in (FieldType.DATE, FieldType.TIME):
        return _find_range_error(value, field.get("earliest"), field.get("latest"))
    return _find_range_error(value, field.get("min"), field.get("max"))


def _find_range_error(value: Any, minimum: Any, maximum: Any) -> AnswerError | None:
    if minimum is not None and value < minimum:
        return AnswerError.BELOW_MINIMUM
    if maximum is not None and value > maximum:
        return AnswerError.ABOVE_MAXIMUM
    return None


def _is_visible(element: Mapping[str, Any], valid_answers: Mapping[str, Any]) -> bool:
    rule = element.get("show_if")
    if rule is None:
        return True
    results = (_evaluate_condition(condition, valid_answers) for condition in rule["conditions"])
    return any(results) if rule.get("match") == ConditionMatch.ANY else all(results)


def _evaluate_condition(condition: Mapping[str, Any], valid_answers: Mapping[str, Any]) -> bool:
    if condition["field"] not in valid_answers:
        return False
    answer, value = valid_answers[condition["field"]], condition.get("value")
    match ConditionOperator(condition["operator"]):
        case ConditionOperator.ANSWERED:
            return True
        case ConditionOperator.EQUALS:
            return bool(answer == value)
        case ConditionOperator.NOT_EQUALS:
            return bool(answer != value)
        case ConditionOperator.INCLUDES:
            return value in answer
        case ConditionOperator.GREATER_THAN:
            return bool(answer > value)
        case ConditionOperator.LESS_THAN:
            return bool(answer < value)
