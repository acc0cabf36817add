from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from verandah.media.uploads import FileContent
from verandah.models.imports import ImportKind, ImportStatus
from verandah.provider.batch_schemas import (
    ChangeCountsSchema,
    RecordChangeSchema,
    RecordDifferenceSchema,
    WriteOptionsSchema,
)
from verandah.provider.imports.csv_reader import CODECS
from verandah.provider.imports.dates import parse_date
from verandah.provider.imports.service import ImportOptions, Stage
from verandah.provider.records.changes import Action
from verandah.schemas import Choice, ResponseSchema, Text, Timestamp


class DayFirstDate(fields.Date):
    """A date in any form that a file's cell can have."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> date:
        try:
            return parse_date(str(value))
        except ValueError as error:
            raise ValidationError(str(error)) from error


class ImportOptionsSchema(WriteOptionsSchema):
    replace_from = DayFirstDate(
        metadata={"description": "Cancel unstarted shifts from this date that the file lacks."}
    )
    replace_to = DayFirstDate(metadata={"description": "The last date of the replace range."})
    encoding = fields.String(
        validate=validate.OneOf(list(CODECS)),
        metadata={"description": "Of a CSV file; utf-8 by default."},
    )
    sheet = Text(100, metadata={"description": "The name of a workbook's sheet."})

    @validates_schema
    def validate_replace_range(self, options: dict[str, Any], **_: Any) -> None:
        first_date, last_date = options.get("replace_from"), options.get("replace_to")
        if (first_date is None) != (last_date is None):
            raise ValidationError("A replace range needs its first and last date.", "replace_to")
        if first_date and last_date and last_date < first_date:
            raise ValidationError("The range must not end before it starts.", "replace_to")


class ImportUploadSchema(ImportOptionsSchema):
    file = FileContent(required=True, metadata={"description": "CSV or XLSX, at most 20 MB."})


def load_import_options(kind: ImportKind, body: dict[str, Any]) -> ImportOptions:
    """Load options with camelCase names, or raise `ValidationError`."""
    options = ImportOptions(**ImportOptionsSchema().load(body))
    if options.replace_from and kind is not ImportKind.SHIFTS:
        raise ValidationError({"replaceFrom": ["Only shifts have a replace range."]})
    return options


class RowChangeSchema(RecordChangeSchema):
    class Meta:
        exclude = ("index",)

    row = fields.Integer(attribute="position", allow_none=True)


class RowDifferenceSchema(RecordDifferenceSchema):
    class Meta:
        exclude = ("index",)

    row = fields.Integer(attribute="position", allow_none=True)


class RowErrorSchema(ResponseSchema):
    row = fields.Integer(allow_none=True)
    column = fields.String(allow_none=True)
    value = fields.String(allow_none=True)
    message = fields.String()


class ImportProgressSchema(ResponseSchema):
    stage = fields.String(metadata={"enum": list(map(str, Stage))})
    completed_row_count = fields.Integer()
    total_row_count = fields.Integer()


def _build_result_list(name: str, item: fields.Field[Any]) -> fields.List[Any]:
    return fields.List(item, attribute=f"result.{name}", dump_default=list)


class ImportJobSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(ImportKind)
    status = Choice(ImportStatus)
    dry_run = fields.Boolean(attribute="options.dryRun")
    created_at = Timestamp()
    finished_at = Timestamp(allow_none=True)
    progress = fields.Nested(ImportProgressSchema, allow_none=True)
    counts = fields.Nested(
        ChangeCountsSchema,
        attribute="result.counts",
        dump_default={action.value: 0 for action in Action},
    )
    changes = _build_result_list("changes", fields.Nested(RowChangeSchema))
    differences = _build_result_list("differences", fields.Nested(RowDifferenceSchema))
    created_teams = _build_result_list("created_teams", fields.String())
    ignored_columns = _build_result_list("ignored_columns", fields.String())
    errors = _build_result_list("errors", fields.Nested(RowErrorSchema))
    error_count = fields.Integer(attribute="result.error_count", dump_default=0)
