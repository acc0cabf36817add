"""Turns a file's rows into records, with the schemas that the API uses."""

from collections.abc import Iterator
from typing import Any

from marshmallow import ValidationError
from xlsxwriter.utility import xl_col_to_name

from verandah.provider.imports.cells import check_cell
from verandah.provider.imports.columns import Blank, Column, Header
from verandah.provider.imports.errors import RowError
from verandah.provider.imports.layouts import Layout
from verandah.provider.imports.table import Row
from verandah.provider.records.changes import FieldError, RecordError, Values
from verandah.schemas import convert_to_camel_case, replace_unstorable_characters

MAX_REPORTED_VALUE_LENGTH = 200

# What people type in a cell that has no value.
_NULL_PLACEHOLDERS = {"-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "N/A", "NULL"}
# The field of an error about cells that have no column.
_EXTRA_CELLS = "extra_cells"


class RowLoader:
    def __init__(self, layout: Layout, header: Header) -> None:
        self.records: dict[int, Values] = {}
        self.errors: list[RecordError] = []
        self._layout = layout
        self._header = header
        self._rows: dict[int, Row] = {}
        self._schema = layout.writer_class.schema()
        self._schema.fields["external_id"].required = False
        self._data_keys = {name: convert_to_camel_case(name) for name in self._schema.fields}
        self._field_names = {data_key: name for name, data_key in self._data_keys.items()}

    def load_row(self, row: Row) -> None:
        """Add the row to `records`, or its faults to `errors`."""
        self._rows[row.number] = row
        if max(row.cells) >= len(self._header.titles):
            message = "The row has more cells than the header; put quotes around text with commas."
            self.errors.append(RecordError(row.number, _EXTRA_CELLS, message))
            return
        error_count = len(self.errors)
        values = dict(self._parse_cells(row))
        if len(self.errors) > error_count:
            return
        try:
            values = self._layout.combine_values(values)
            body = {self._data_keys[name]: value for name, value in values.items()}
            self.records[row.number] = self._schema.load(body)
        except FieldError as error:
            self.errors.append(RecordError(row.number, error.field_name, error.message))
        except ValidationError as error:
            self.errors += [
                RecordError(row.number, self._field_names[data_key], _join_messages(messages))
                for data_key, messages in error.messages_dict.items()
            ]

    def describe_error(self, error: RecordError) -> RowError:
        """Add the column's title and the cell's text, as the file has them."""
        row = self._rows[error.position]
        name = self._layout.error_columns.get(error.field_name, error.field_name)
        column = next((c for c in self._layout.columns if name in (c.name, c.field_name)), None)
        if column is None:
            index = max(row.cells)
            title, text = xl_col_to_name(index), row.cells[index]
        elif column in self._header.indexes:
            index = _find_cell_index(row, self._header.indexes[column])
            title, text = self._header.titles[index], row.cells.get(index, "")
        else:
            title, text = column.name, ""
        value = replace_unstorable_characters(text[:MAX_REPORTED_VALUE_LENGTH])
        return RowError(error.message, row.number, title, value)

    def _parse_cells(self, row: Row) -> Iterator[tuple[str, Any]]:
        for column, indexes in self._header.indexes.items():
            text = row.cells.get(_find_cell_index(row, indexes), "")
            is_blank = not text or (column.blank is not Blank.ERROR and text in _NULL_PLACEHOLDERS)
            if is_blank and column.blank is Blank.OMITTED:
                continue
            try:
                check_cell(text)
                value = _get_blank_value(column) if is_blank else column.parse(text)
            except ValueError as error:
                self.errors.append(RecordError(row.number, column.name, str(error)))
            else:
                yield column.field_name or column.name, value


def _find_cell_index(row: Row, indexes: list[int]) -> int:
    for index in indexes:
        if index in row.cells:
            return index
    return indexes[0]


def _get_blank_value(column: Column) -> list[str] | None:
    if column.blank is Blank.ERROR:
        raise ValueError("A value is required.")
    return [] if column.blank is Blank.EMPTY_LIST else None


def _join_messages(messages: Any) -> str:
    """Flatten Marshmallow's messages; those of a list field are keyed by item index."""
    if isinstance(messages, dict):
        return " ".join(f"Item {index + 1}: {' '.join(item)}" for index, item in messages.items())
    return " ".join(messages)
