"""A program that converts a workbook's sheets to CSV, under limits on memory and processor time.

A small workbook can expand to gigabytes in many ways, and calamine aborts its process when an
allocation fails. The server therefore runs this file as a child process.

It reads the workbook from standard input and writes a pickled `Conversion` to standard output. Its
optional argument is the name of the one sheet to convert; the default is every visible sheet.
"""

import csv
import io
import pickle
import re
import resource
import sys
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta
from typing import TypedDict
from xml.etree import ElementTree
from zipfile import ZipFile

from python_calamine import CalamineSheet, CalamineWorkbook, CellError, SheetVisibleEnum
from xlsxwriter.utility import xl_cell_to_rowcol

MAX_MEMORY_BYTES = 512 * 1024 * 1024
MAX_PROCESSOR_SECONDS = 30
MAX_TEXT_BYTES = 50 * 1024 * 1024
DAMAGED_EXIT_CODE = 3
TOO_LARGE_EXIT_CODE = 4

# calamine reads a formula that has no result as a blank cell. With t="str", the result is "".
_UNCALCULATED_FORMULA = re.compile(
    rb'<c r="([A-Z]{1,3}\d{1,7})"(?: s="\d+"| t="n")*><f>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)
_RELATIONSHIP_ID = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}id"
# A time without a date is stored as a time on one of the first days of the calendar.
_LAST_EPOCH_DATE = date(1900, 1, 1)


class Sheet(TypedDict):
    # UTF-8 with commas. It starts at cell A1.
    csv: bytes
    # By column index, the number of the last row that has a formula without a result.
    uncalculated_rows: dict[int, int]


class Conversion(TypedDict):
    sheet_names: list[str]
    sheets: dict[str, Sheet]


class TextLimitError(Exception):
    """The converted sheets exceed `MAX_TEXT_BYTES` together."""


def main() -> None:
    _limit_resources()
    sheet_name = sys.argv[1] if len(sys.argv) > 1 else None
    try:
        pickle.dump(_convert_workbook(sys.stdin.buffer.read(), sheet_name), sys.stdout.buffer)
    except (MemoryError, TextLimitError):
        sys.exit(TOO_LARGE_EXIT_CODE)
    # zipfile, ElementTree and calamine each have errors of their own.
    except Exception as error:
        # calamine has no exception type for a sheet whose cells are too far apart.
        is_too_large = str(error).startswith("Cell limit exceeded")
        sys.exit(TOO_LARGE_EXIT_CODE if is_too_large else DAMAGED_EXIT_CODE)
    # calamine panics when it cannot allocate a Python object, and a panic is no `Exception`.
    except BaseException:
        sys.exit(TOO_LARGE_EXIT_CODE)


def _limit_resources() -> None:
    # A core dump would hold the workbook's personal data.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # The soft limit sends SIGXCPU, which tells this limit from an operator's SIGKILL.
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_PROCESSOR_SECONDS, MAX_PROCESSOR_SECONDS + 1))
    # macOS refuses a limit on the address space.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))


def _convert_workbook(content: bytes, sheet_name: str | None) -> Conversion:
    archive = ZipFile(io.BytesIO(content))
    paths = _find_sheet_paths(archive)
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheets: dict[str, Sheet] = {}
    remaining_bytes = MAX_TEXT_BYTES
    for metadata in workbook.sheets_metadata:
        name, is_visible = metadata.name, metadata.visible == SheetVisibleEnum.Visible
        if name == sheet_name or (sheet_name is None and is_visible):
            uncalculated_rows = _find_uncalculated_rows(archive.read(paths[name]))
            rows = _read_rows(workbook.get_sheet_by_name(name, load_merged_cells=True))
            sheets[name] = {
                "csv": _write_csv(rows, remaining_bytes),
                "uncalculated_rows": uncalculated_rows,
            }
            remaining_bytes -= len(sheets[name]["csv"])
    return {"sheet_names": workbook.sheet_names, "sheets": sheets}


def _find_sheet_paths(archive: ZipFile) -> dict[str, str]:
    relationships = ElementTree.fromstring(archive.read("xl/_rels/workbook.xml.rels"))
    targets = {element.attrib["Id"]: element.attrib["Target"] for element in relationships}
    paths = {}
    for element in ElementTree.fromstring(archive.read("xl/workbook.xml")).iterfind(".//{*}sheet"):
        target = targets[element.attrib[_RELATIONSHIP_ID]]
        paths[element.attrib["name"]] = target[1:] if target.startswith("/") else f"xl/{target}"
    return paths


def _find_uncalculated_rows(sheet_xml: bytes) -> dict[int, int]:
    references = (match[1].decode() for match in _UNCALCULATED_FORMULA.finditer(sheet_xml))
    return {column: row_index + 1 for row_index, column in map(xl_cell_to_rowcol, references)}


def _read_rows(sheet: CalamineSheet) -> Iterator[list[str]]:
    """Repeat a merged cell's value in each row that it spans; only the first row stores it."""
    if sheet.start is None:
        return
    # calamine yields the blank rows above the first value, but not the blank columns before it.
    padding = [""] * sheet.start[1]
    ranges_by_first_row = defaultdict(list)
    for (first_row, column), (last_row, _) in sheet.merged_cell_ranges or []:
        ranges_by_first_row[first_row].append((column, last_row))
    merged_values: dict[int, tuple[str, int]] = {}
    value_rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    for row_index, values in enumerate(value_rows):
        row = padding + [value if type(value) is str else _format_cell(value) for value in values]
        for column, last_row in ranges_by_first_row.get(row_index, []):
            if column < len(row):
                merged_values[column] = row[column], last_row
        if any(row):
            for column, (text, last_row) in merged_values.items():
                if row_index <= last_row:
                    row[column] = text
        yield row


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        # A spreadsheet shows 15 significant digits; the rest is binary rounding error.
        return f"{value:.15g}"
    if isinstance(value, CellError):
        return value.value
    if type(value) is date:
        value = datetime.combine(value, time.min)
    if isinstance(value, datetime) and value.date() > _LAST_EPOCH_DATE:
        return (value + timedelta(seconds=0.5)).isoformat(" ", "seconds")
    if isinstance(value, datetime | time):
        seconds = value.second + value.microsecond / 1e6
        value = timedelta(hours=value.hour, minutes=value.minute, seconds=seconds)
    if isinstance(value, timedelta):
        minutes, seconds = divmod(round(value.total_seconds()), 60)
        return f"{minutes // 60:02}:{minutes % 60:02}:{seconds:02}"
    return str(value)


def _write_csv(rows: Iterator[list[str]], max_bytes: int) -> bytes:
    buffer = io.BytesIO()
    file = io.TextIOWrapper(buffer, "utf-8", newline="", write_through=True)
    writer = csv.writer(file)
    for row in rows:
        writer.writerow(row if any(row) else [])
        if buffer.tell() > max_bytes:
            raise TextLimitError
    return buffer.getvalue()


if __name__ == "__main__":
    main()
