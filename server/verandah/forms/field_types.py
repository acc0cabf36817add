"""The vocabulary and limits of a template. lib/forms/limits.ts holds the app's copy."""

from enum import StrEnum


class FieldType(StrEnum):
    TEXT = "text"
    LONG_TEXT = "long_text"
    NUMBER = "number"
    DATE = "date"
    TIME = "time"
    YES_NO = "yes_no"
    SINGLE_CHOICE = "single_choice"
    MULTIPLE_CHOICE = "multiple_choice"
    SCALE = "scale"
    PHOTO = "photo"
    SIGNATURE = "signature"
    INSTRUCTIONS = "instructions"


class ConditionOperator(StrEnum):
    ANSWERED = "answered"
    EQUALS = "equals"
    NOT_EQUALS = "not_equals"
    INCLUDES = "includes"
    GREATER_THAN = "greater_than"
    LESS_THAN = "less_than"


class ConditionMatch(StrEnum):
    ALL = "all"
    ANY = "any"


MAX_FIELD_COUNT = 500
MAX_OPTION_COUNT = 100
MAX_SCALE_POINT_COUNT = 11
MAX_NUMBER_MAGNITUDE = 1_000_000_000_000
MAX_SIGNATURE_PATH_LENGTH = 20_000
MAX_SIGNATURE_NAME_LENGTH = 200

# The most characters, choices or photos in an answer; a field's `max` can only lower it.
MAX_SIZE_BY_TYPE = {
    FieldType.TEXT: 500,
    FieldType.LONG_TEXT: 20_000,
    FieldType.MULTIPLE_CHOICE: MAX_OPTION_COUNT,
    FieldType.PHOTO: 10,
}
