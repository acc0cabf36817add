"""Writes an export's rows as CSV or XLSX. Text never becomes a formula."""

import csv
import io
from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import islice
from typing import IO, Any
from zoneinfo import ZoneInfo

import xlsxwriter

from verandah.provider.exports.scope import BATCH_SIZE, ExportScope

Cell = str | int | float | Decimal | None

MAX_SHEET_ROW_COUNT = 1_048_576
MAX_CELL_LENGTH = 32_767
_FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


@dataclass(frozen=True)
class Export:
    iterate_records: Callable[[ExportScope], Iterable[object]]
    # Each column's header, and the dotted path of its value in a record.
    columns: Mapping[str, str]

    def iterate_rows(self, scope: ExportScope) -> Iterator[list[Cell]]:
        """Yield the header, then a row for each record."""
        yield list(self.columns)
        zone = scope.organisation.zone_info
        paths = [path.split(".") for path in self.columns.values()]
        for record in self.iterate_records(scope):
            yield [_convert_value(_read_path(record, path), zone) for path in paths]


def iterate_csv(rows: Iterator[list[Cell]]) -> Iterator[bytes]:
    # Without the byte-order mark, Excel misreads accents.
    yield "\ufeff".encode()
    while batch := list(islice(rows, BATCH_SIZE)):
        buffer = io.StringIO()
        csv.writer(buffer).writerows([_escape_formula(cell) for cell in row] for row in batch)
        yield buffer.getvalue().encode()


def write_xlsx(rows: Iterator[list[Cell]], file: IO[bytes]) -> None:
    header = next(rows)
    with xlsxwriter.Workbook(file, {"constant_memory": True, "use_zip64": True}) as workbook:
        sheet, row_index = _add_sheet(workbook, header), 1
        for row in rows:
            if row_index == MAX_SHEET_ROW_COUNT:
                sheet, row_index = _add_sheet(workbook, header), 1
            for column_index, cell in enumerate(row):
                if isinstance(cell, str):
                    sheet.write_string(row_index, column_index, cell[:MAX_CELL_LENGTH])
                elif cell is not None:
                    sheet.write_number(row_index, column_index, cell)
            row_index += 1


def _add_sheet(workbook: Any, header: list[Cell]) -> Any:
    sheet = workbook.add_worksheet()
    sheet.set_column(0, len(header) - 1, 26)
    sheet.freeze_panes(1, 0)
    sheet.write_row(0, 0, header, workbook.add_format({"bold": True}))
    return sheet


def _convert_value(value: object, zone: ZoneInfo) -> Cell:
    if value is None or value == "":
        return None
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, int | float | Decimal):
        return value
    if isinstance(value, datetime):
        return value.astimezone(zone).isoformat(timespec="seconds")
    if isinstance(value, list):
        return "; ".join(map(str, value)) or None
    return value.isoformat() if isinstance(value, date) else str(value)


def _escape_formula(cell: Cell) -> Cell:
    if isinstance(cell, str) and cell.lstrip(" ").startswith(_FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def _read_path(value: object, attribute_names: list[str]) -> object:
    for name in attribute_names:
        if value is None:
            break
        value = getattr(value, name)
    return value
