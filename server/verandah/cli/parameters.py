"""Parameter types that validate with the API's own fields."""

from typing import Any

import click
from marshmallow import ValidationError, fields

from verandah.provider.imports.schemas import DayFirstDate
from verandah.provider.records.schemas import build_name_field


class FieldType(click.ParamType[Any]):
    def __init__(self, field: fields.Field[Any], name: str = "text") -> None:
        self.name = name
        self._field = field

    def convert(self, value: str, param: click.Parameter | None, ctx: click.Context | None) -> Any:
        try:
            return self._field.deserialize(value.strip())
        except ValidationError as error:
            self.fail(f"{value!r}: {' '.join(error.messages)}", param, ctx)


NAME = FieldType(build_name_field(required=True))
DATE = FieldType(DayFirstDate(), "date")
