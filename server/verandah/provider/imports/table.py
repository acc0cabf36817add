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
    # At least as many as the header has.
    cells: list[str]


def read_table(
    content: bytes, columns: Sequence[Column], *, encoding: str, sheet_name: str | None
) -> tuple[Header, Iterator[Row]]:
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


def _select_data_rows(header: Header, rows: Iterator[list[str]]) -> Iterator[Row]:
    """Skip blank rows, repeats of the header, and a row of totals at the end."""
    row_count = 0
    last_row: Row | None = None
    for number, raw_cells in islice(enumerate(rows, 1), header.row_number, None):
        if number > MAX_ROW_NUMBER:
            raise _build_row_limit_error(number)
        if not any(raw_cells):
            continue
        cells = [clean_cell(cell) for cell in raw_cells]
        cells += [""] * (len(header.titles) - len(cells))
        if not any(cells) or cells == header.titles:
            continue
        if last_row is not None:
            yield last_row
        last_row = Row(number, cells)
        row_count += 1
        if row_count > MAX_ROW_COUNT:
            raise _build_row_limit_error(number)
    if last_row is None:
        raise build_file_error("The file has no rows below its header.", header.row_number)
    if row_count == 1 or not _is_total_row(last_row):
        yield last_row


def _is_total_row(row: Row) -> bool:
    return normalise_keyword(next(filter(None, row.cells))) in _TOTAL_LABELS


def _build_row_limit_error(row_number: int) -> Exception:
    message = f"The file exceeds the limit of {MAX_ROW_COUNT} rows; split it."
    return build_file_error(message, row_number)
