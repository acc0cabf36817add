"""Reads a workbook's cells as the text that the CSV parsers take."""

import io
import re
import warnings
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import date, datetime, time, timedelta
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from verandah.provider.imports.columns import (
    HEADER_SEARCH_ROW_COUNT,
    Column,
    Header,
    find_header,
    get_header_score,
)
from verandah.provider.imports.csv_reader import MAX_COLUMN_COUNT
from verandah.provider.imports.errors import InvalidFileError, build_file_error

MAX_EXPANDED_BYTES = 150 * 1024 * 1024
# openpyxl builds an object for every tag of a row or style sheet, so a small file of repeated
# tags must not reach it. A saved spreadsheet expands 10 to 20 times.
MAX_EXPANSION_RATIO = 100

# openpyxl's streaming mode reports neither merged ranges nor formulas that lack a result.
_MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"')
_UNCALCULATED_FORMULA = re.compile(
    rb'<c r="([A-Z]{1,3})(\d{1,7})"(?: s="\d+")?><f>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)
# A time without a date is stored as a time on one of the first days of the calendar.
_LAST_EPOCH_DATE = date(1900, 1, 1)

# openpyxl warns of features that it would lose on saving, and this module saves nothing.
warnings.filterwarnings("ignore", module="openpyxl")


def read_xlsx(
    content: bytes, columns: Sequence[Column], sheet_name: str | None
) -> tuple[Header, Iterator[list[str]]]:
    """Return the header and every row of `sheet_name`, or of the one sheet that has the columns."""
    with _translate_errors():
        _check_expanded_size(content)
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        headers = {
            sheet.title: _find_header(sheet, columns)
            for sheet in reader.wb.worksheets
            if sheet.title == sheet_name or (sheet_name is None and sheet.sheet_state == "visible")
        }
        sheet_name = _choose_sheet(headers, reader.wb.sheetnames)
        paths = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
        sheet_xml = reader.archive.read(paths[sheet_name])
    header = headers[sheet_name]
    _check_formulas(sheet_xml, header)
    rows = _read_rows(reader.wb[sheet_name], len(header.titles))
    return header, _fill_merged_cells(rows, _find_merged_ranges(sheet_xml, header))


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float):
        # A spreadsheet shows 15 significant digits; the rest is binary rounding error.
        return f"{value:.15g}"
    if isinstance(value, datetime) and value.date() > _LAST_EPOCH_DATE:
        return (value + timedelta(seconds=0.5)).isoformat(" ", "seconds")
    if isinstance(value, datetime | time):
        seconds = value.second + value.microsecond / 1e6
        value = timedelta(hours=value.hour, minutes=value.minute, seconds=seconds)
    if isinstance(value, timedelta):
        minutes, seconds = divmod(round(value.total_seconds()), 60)
        return f"{minutes // 60:02}:{minutes % 60:02}:{seconds:02}"
    return str(value)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except InvalidFileError:
        raise
    # For a damaged workbook, openpyxl lets through whatever zipfile or its XML parser raises.
    except Exception as error:
        message = "The file is damaged or is not an XLSX workbook; save it again as XLSX or CSV."
        raise build_file_error(message) from error


def _check_expanded_size(content: bytes) -> None:
    # zipfile never reads more of a member than its declared size.
    with ZipFile(io.BytesIO(content)) as archive:
        expanded_bytes = sum(member.file_size for member in archive.infolist())
    if expanded_bytes > MAX_EXPANDED_BYTES:
        raise build_file_error(
            f"The workbook expands to {expanded_bytes} bytes, and the limit is "
            f"{MAX_EXPANDED_BYTES}; split it, or save the sheet as CSV."
        )
    if expanded_bytes > MAX_EXPANSION_RATIO * len(content):
        raise build_file_error(
            f"The workbook expands past the limit of {MAX_EXPANSION_RATIO} times its size; "
            "save the sheet as CSV."
        )


def _find_header(sheet: Any, columns: Sequence[Column]) -> Header:
    # Some programs declare a smaller range than they fill.
    sheet.reset_dimensions()
    rows = islice(sheet.iter_rows(values_only=True), HEADER_SEARCH_ROW_COUNT)
    return find_header([list(map(format_cell, row[:MAX_COLUMN_COUNT])) for row in rows], columns)


def _choose_sheet(headers: dict[str, Header], sheet_names: Sequence[str]) -> str:
    if not headers:
        raise build_file_error(f"The sheet was not found; the workbook has {sheet_names}.")
    complete_names = [name for name, header in headers.items() if not header.missing_names]
    if len(complete_names) > 1:
        message = f"The sheets {complete_names} all have the columns; choose one with `sheet`."
        raise build_file_error(message)
    return max(headers, key=lambda name: get_header_score(headers[name]))


def _check_formulas(sheet_xml: bytes, header: Header) -> None:
    read_indexes = {index for indexes in header.indexes.values() for index in indexes}
    for match in _UNCALCULATED_FORMULA.finditer(sheet_xml):
        index, row_number = column_index_from_string(match[1].decode()) - 1, int(match[2])
        if index in read_indexes and row_number > header.row_number:
            message = "The formula has no result; open the workbook in a spreadsheet and save it."
            raise build_file_error(message, row_number, header.titles[index])


def _find_merged_ranges(sheet_xml: bytes, header: Header) -> dict[int, dict[int, int]]:
    """Return the last row of each range below the header, by first row and column index."""
    ranges: dict[int, dict[int, int]] = {}
    for letters, first_row, last_row in _MERGED_RANGE.findall(sheet_xml):
        index = column_index_from_string(letters.decode()) - 1
        if int(first_row) > header.row_number and index < len(header.titles):
            ranges.setdefault(int(first_row), {})[index] = int(last_row)
    return ranges


def _read_rows(sheet: Any, column_count: int) -> Iterator[list[str]]:
    with _translate_errors():
        for row in sheet.iter_rows(max_col=column_count, values_only=True):
            yield [value if type(value) is str else format_cell(value) for value in row]


def _fill_merged_cells(
    rows: Iterator[list[str]], ranges: dict[int, dict[int, int]]
) -> Iterator[list[str]]:
    """Repeat a merged cell's value in each row that it spans; only the first row stores it."""
    merged_values: dict[int, tuple[str, int]] = {}
    for row_number, row in enumerate(rows, 1):
        for index, last_row in ranges.get(row_number, {}).items():
            merged_values[index] = row[index], last_row
        if any(row):
            for index, (value, last_row) in merged_values.items():
                if row_number <= last_row:
                    row[index] = value
        yield row
