"""Turns a CSV or XLSX file into the data rows under its header."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from verandah.provider.imports.cells import clean_cell, normalise_keyword
from verandah.provider.imports.columns import Column, Header
from verandah.provider.imports.csv_reader import read_csv
from verandah.provider.imports.errors import build_file_error
from verandah.provider.imports.xlsx_reader import read_xlsx

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 100_000
# The size of a spreadsheet's grid, which bounds the blank rows that are skipped.
MAX_ROW_NUMBER = 1_048_576

_ZIP_SIGNATURE = b"PK\x03\x04"
# An XLS workbook, or an XLSX workbook with a password.
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_TOTAL_LABELS = {"total", "totals", "grandtotal"}


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    # By index, the cells that have text and a column, and the first one past the header's end.
    cells: dict[int, str]


def read_table(
    content: bytes, columns: Sequence[Column], *, encoding: str, sheet_name: str | None
) -> tuple[Header, list[Row]]:
    if len(content) > MAX_FILE_BYTES:
        raise build_file_error(f"The file exceeds the limit of {MAX_FILE_BYTES} bytes; split it.")
    if not content.strip():
        raise build_file_error("The file is empty.")
    if content.startswith(_COMPOUND_FILE_SIGNATURE):
        raise build_file_error(
            "The workbook is in the XLS format or has a password; save it as XLSX without one."
        )
    if content.startswith(_ZIP_SIGNATURE):
        header, rows = read_xlsx(content, columns, sheet_name)
    else:
        header, rows = read_csv(content, columns, encoding)
    header.check_columns()
    return header, _select_data_rows(header, rows)


def _select_data_rows(header: Header, raw_rows: Iterator[list[str]]) -> list[Row]:
    """Skip rows that are blank in every column, repeats of the header, and a last row of totals."""
    indexes, column_count = header.list_read_indexes(), len(header.titles)
    header_cells = {index: header.titles[index] for index in indexes}
    rows: list[Row] = []
    last_cells: list[str] = []
    for number, raw_cells in islice(enumerate(raw_rows, 1), header.row_number, None):
        if number > MAX_ROW_NUMBER:
            raise _build_row_limit_error(number)
        cells = _select_cells(raw_cells, indexes, column_count) if any(raw_cells) else {}
        if not cells or cells == header_cells:
            continue
        if len(rows) > MAX_ROW_COUNT:
            raise _build_row_limit_error(rows[-1].number)
        rows.append(Row(number, cells))
        last_cells = raw_cells
    if not rows:
        raise build_file_error("The file has no rows below its header.", header.row_number)
    if len(rows) > 1 and _is_total_row(last_cells):
        rows.pop()
    if len(rows) > MAX_ROW_COUNT:
        raise _build_row_limit_error(rows[-1].number)
    return rows


def _select_cells(raw_cells: list[str], indexes: list[int], column_count: int) -> dict[int, str]:
    cells = {
        index: text
        for index in indexes
        if index < len(raw_cells) and (text := clean_cell(raw_cells[index]))
    }
    for index in range(column_count, len(raw_cells)):
        if raw_cells[index] and (text := clean_cell(raw_cells[index])):
            cells[index] = text
            break
    return cells


def _is_total_row(raw_cells: list[str]) -> bool:
    return normalise_keyword(next(filter(None, map(clean_cell, raw_cells)))) in _TOTAL_LABELS


def _build_row_limit_error(row_number: int) -> Exception:
    message = f"The file exceeds the limit of {MAX_ROW_COUNT} rows; split it."
    return build_file_error(message, row_number)
