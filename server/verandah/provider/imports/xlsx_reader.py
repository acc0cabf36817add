"""Finds the sheet that has the columns, and reads it as the CSV that `xlsx_converter` makes."""

import pickle
import signal
import subprocess
import sys
from collections.abc import Iterator, Sequence

from verandah.provider.imports import xlsx_converter
from verandah.provider.imports.columns import Column, Header, get_header_score
from verandah.provider.imports.csv_reader import CsvFile
from verandah.provider.imports.errors import build_file_error
from verandah.provider.imports.xlsx_converter import Conversion, Sheet

# For a converter that is stuck without using the processor. The job is then attempted again.
CONVERSION_TIMEOUT_SECONDS = 300

_TOO_LARGE_EXIT_CODES = (xlsx_converter.TOO_LARGE_EXIT_CODE, -signal.SIGABRT, -signal.SIGXCPU)


def read_xlsx(
    content: bytes, columns: Sequence[Column], sheet_name: str | None
) -> tuple[Header, Iterator[list[str]]]:
    """Return the header and every row of `sheet_name`, or of the one sheet that has the columns."""
    conversion = _convert_workbook(content, sheet_name)
    sheets = conversion["sheets"]
    files = {name: CsvFile(sheet["csv"], ",") for name, sheet in sheets.items()}
    headers = {name: file.find_header(columns) for name, file in files.items()}
    sheet_name = _choose_sheet(headers, conversion["sheet_names"])
    _check_formulas(sheets[sheet_name], headers[sheet_name])
    return headers[sheet_name], files[sheet_name].read_rows()


def _convert_workbook(content: bytes, sheet_name: str | None) -> Conversion:
    # -P keeps the program's directory out of the import path.
    command = [sys.executable, "-P", xlsx_converter.__file__, *([sheet_name] if sheet_name else [])]
    result = subprocess.run(
        command, input=content, capture_output=True, timeout=CONVERSION_TIMEOUT_SECONDS
    )
    if result.returncode == xlsx_converter.DAMAGED_EXIT_CODE:
        raise build_file_error(
            "The file is damaged or is not an XLSX workbook; save it again as XLSX or CSV."
        )
    if result.returncode in _TOO_LARGE_EXIT_CODES:
        raise build_file_error(
            f"The workbook exceeds the limit of {xlsx_converter.MAX_TEXT_BYTES // 2**20} MB of "
            f"text, or takes more than {xlsx_converter.MAX_MEMORY_BYTES // 2**20} MB of memory or "
            f"{xlsx_converter.MAX_PROCESSOR_SECONDS} seconds to open. Delete other sheets and any "
            "cell far from the table, or split it."
        )
    result.check_returncode()
    conversion: Conversion = pickle.loads(result.stdout)
    return conversion


def _choose_sheet(headers: dict[str, Header], sheet_names: Sequence[str]) -> str:
    if not headers:
        raise build_file_error(f"The sheet was not found; the workbook has {sheet_names}.")
    complete_names = [name for name, header in headers.items() if not header.missing_names]
    if len(complete_names) > 1:
        message = f"The sheets {complete_names} all have the columns; choose one with `sheet`."
        raise build_file_error(message)
    return max(headers, key=lambda name: get_header_score(headers[name]))


def _check_formulas(sheet: Sheet, header: Header) -> None:
    for index in header.list_read_indexes():
        row_number = sheet["uncalculated_rows"].get(index, 0)
        if row_number > header.row_number:
            message = "The formula has no result; open the workbook in a spreadsheet and save it."
            raise build_file_error(message, row_number, header.titles[index])
