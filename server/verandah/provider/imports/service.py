"""Imports a file whole, or not at all. The command and the HTTP job both call `import_file`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from functools import partial

from verandah.models.imports import ImportKind
from verandah.models.organisations import Organisation
from verandah.provider.imports.errors import MAX_LISTED_ERROR_COUNT, InvalidFileError
from verandah.provider.imports.layouts import build_layout
from verandah.provider.imports.rows import RowLoader
from verandah.provider.imports.table import read_table
from verandah.provider.records.changes import Values, WriteContext, WriteOptions
from verandah.provider.records.service import InvalidRecordsError, upsert_records

DEFAULT_ENCODING = "utf-8"
PROGRESS_INTERVAL_ROWS = 1000


class Stage(StrEnum):
    READING = "reading"
    WRITING = "writing"


# Receives the stage, its completed row count and its total.
ImportProgress = Callable[[Stage, int, int], None]


@dataclass(frozen=True)
class ImportOptions:
    dry_run: bool = False
    overwrite_app_edits: bool = False
    replace_from: date | None = None
    replace_to: date | None = None
    encoding: str = DEFAULT_ENCODING
    sheet: str | None = None

    def build_write_options(self) -> WriteOptions:
        first_date, last_date = self.replace_from, self.replace_to
        return WriteOptions(
            dry_run=self.dry_run,
            overwrite_app_edits=self.overwrite_app_edits,
            accept_names=True,
            position_label="Row",
            replace_range=(first_date, last_date) if first_date and last_date else None,
        )


def import_file(
    organisation: Organisation,
    kind: ImportKind,
    content: bytes,
    options: ImportOptions,
    now: datetime,
    on_progress: ImportProgress,
) -> Values:
    """Return the report, or raise `InvalidFileError` before anything is written."""
    context = WriteContext(organisation, now, options.build_write_options())
    layout = build_layout(kind, context)
    header, rows = read_table(
        content, layout.columns, encoding=options.encoding, sheet_name=options.sheet
    )
    loader = RowLoader(layout, header)
    for row_count, row in enumerate(rows, 1):
        loader.load_row(row)
        if row_count % PROGRESS_INTERVAL_ROWS == 0:
            on_progress(Stage.READING, row_count, len(rows))
    try:
        report = upsert_records(
            layout.writer_class,
            context,
            loader.records,
            earlier_errors=loader.errors,
            on_progress=partial(on_progress, Stage.WRITING),
        )
    except InvalidRecordsError as error:
        errors = [loader.describe_error(item) for item in error.errors[:MAX_LISTED_ERROR_COUNT]]
        raise InvalidFileError(errors, len(error.errors)) from error
    return report | {"ignored_columns": header.list_ignored_titles()}
