"""Whether a JSON value has the format that a field's type requires, whatever its range."""

import re
from collections.abc import Mapping
from datetime import date
from typing import Any

from verandah.forms.field_types import (
    MAX_NUMBER_MAGNITUDE,
    MAX_SIGNATURE_NAME_LENGTH,
    MAX_SIGNATURE_PATH_LENGTH,
    FieldType,
)

# The characters are listed because Python and JavaScript define white space differently.
_BLANK_PATTERN = re.compile("[ \t\r\n\u00a0]*")
_DATE_PATTERN = re.compile("(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}")
_TIME_PATTERN = re.compile("([01][0-9]|2[0-3]):[0-5][0-9]")
_UUID_PATTERN = re.compile("[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
_PATH_PATTERN = re.compile("M[0-9]{1,3} [0-9]{1,3}([ML][0-9]{1,3} [0-9]{1,3})+")


def is_empty(value: Any) -> bool:
    return value is None or value == [] or _matches_pattern(_BLANK_PATTERN, value)


def has_valid_format(field: Mapping[str, Any], value: Any) -> bool:
    match FieldType(field["type"]):
        case FieldType.TEXT | FieldType.LONG_TEXT:
            return isinstance(value, str)
        case FieldType.NUMBER:
            return is_number(value) and (not field.get("integer") or value % 1 == 0)
        case FieldType.SCALE:
            return is_number(value) and value % 1 == 0
        case FieldType.DATE:
            return _is_date(value)
        case FieldType.TIME:
            return _matches_pattern(_TIME_PATTERN, value)
        case FieldType.YES_NO:
            return isinstance(value, bool)
        case FieldType.SINGLE_CHOICE:
            return value in get_option_values(field)
        case FieldType.MULTIPLE_CHOICE:
            return _is_unique_string_list(value) and set(value) <= set(get_option_values(field))
        case FieldType.PHOTO:
            return _is_unique_string_list(value) and all(map(_UUID_PATTERN.fullmatch, value))
        case FieldType.SIGNATURE:
            return _is_signature(value)
        case FieldType.INSTRUCTIONS:
            return False


def get_option_values(field: Mapping[str, Any]) -> list[str]:
    return [option["value"] for option in field["options"]]


def is_number(value: Any) -> bool:
    # `bool` is a subclass of `int`. The comparison also refuses NaN and infinity.
    return type(value) in (int, float) and abs(value) <= MAX_NUMBER_MAGNITUDE


def _matches_pattern(pattern: re.Pattern[str], value: Any) -> bool:
    return isinstance(value, str) and pattern.fullmatch(value) is not None


def _is_date(value: Any) -> bool:
    if not _matches_pattern(_DATE_PATTERN, value):
        return False
    try:
        date.fromisoformat(value)
    except ValueError:
        return False
    return True


def _is_unique_string_list(value: Any) -> bool:
    return (
        isinstance(value, list)
        and all(isinstance(item, str) for item in value)
        and len(set(value)) == len(value)
    )


def _is_signature(value: Any) -> bool:
    match value:
        case {"path": str(path), **others} if not others:
            return len(path) <= MAX_SIGNATURE_PATH_LENGTH and _matches_pattern(_PATH_PATTERN, path)
        case {"name": str(name), **others} if not others:
            return len(name) <= MAX_SIGNATURE_NAME_LENGTH and not is_empty(name)
    return False
