"""Base schemas and fields: camelCase in JSON, snake_case in Python."""

import re
from datetime import UTC, date, datetime
from enum import StrEnum
from functools import partial
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

# Arithmetic on a timestamp near year 1 or 9999 overflows, in Python and in the app.
_MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
_MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)
DATE_RANGE = validate.Range(date(1900, 1, 1), date(2999, 12, 31))
MAX_EMAIL_LENGTH = 254


def replace_unstorable_characters(value: str) -> str:
    """Replace NUL and lone surrogates, which PostgreSQL refuses, with U+FFFD."""
    return _UNSTORABLE_CHARACTERS.sub("\ufffd", value)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def _check_length(validator: validate.Length, value: Any) -> Any:
    return validator(value) if isinstance(value, list | dict) else value


class RequestSchema(Schema):
    """Ignores unknown fields, so that a newer app's records are accepted."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        # Marshmallow checks a collection's length only after loading every element, and a
        # request has room for a million invalid ones.
        if isinstance(field_obj, fields.List | fields.Dict):
            field_obj.pre_load = [
                partial(_check_length, validator)
                for validator in field_obj.validators
                if isinstance(validator, validate.Length)
            ] + field_obj.pre_load


class ResponseSchema(RequestSchema):
    """Documents every field as present; `allow_none=True` marks those that can be null."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # Marshmallow's general lookup is a large share of a first pull's time.
        if hasattr(obj, "__getitem__") or "." in attr:
            return super().get_attribute(obj, attr, default)
        return getattr(obj, attr, default)


class Text(fields.String):
    """Text from a caller. A required value must contain more than white space."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = replace_unstorable_characters(super()._deserialize(value, attr, data, **kwargs))
        if self.required and not text.strip():
            raise ValidationError("Must not be blank.")
        return text


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_EMAIL_LENGTH, validate=validate.Email(), **kwargs)


class Timestamp(fields.AwareDateTime):
    """ISO 8601 with an offset."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, attr, data, **kwargs)
        if not _MIN_TIMESTAMP <= timestamp < _MAX_TIMESTAMP:
            raise ValidationError("Year must be from 1900 to 2999.")
        return timestamp.astimezone(UTC)


class Choice(fields.Enum[Any]):
    """A member of `enum`, by value."""

    def __init__(self, enum: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)


class ErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable identifier."})
    message = fields.String(required=True, metadata={"description": "Technical description."})
    details = fields.Dict(values=fields.Raw())
