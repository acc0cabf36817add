import csv
import io
from collections.abc import Iterator, Sequence
from contextlib import suppress
from itertools import islice

from verandah.provider.imports.columns import (
    HEADER_SEARCH_ROW_COUNT,
    Column,
    Header,
    find_header,
    get_header_score,
)
from verandah.provider.imports.errors import InvalidFileError, build_file_error

DELIMITERS = ",;\t|"
MAX_COLUMN_COUNT = 1000
# By the name that a user gives. The first two drop a byte-order mark.
CODECS = {
    "utf-8": "utf-8-sig",
    "utf-16": "utf-16",
    "windows-1252": "cp1252",
    "macintosh": "mac-roman",
}


def read_csv(
    content: bytes, columns: Sequence[Column], encoding: str
) -> tuple[Header, Iterator[list[str]]]:
    """Return the header and every row. The delimiter is the one that reveals the most columns."""
    text = _decode_content(content, encoding)
    headers = {delimiter: _find_header(text, delimiter, columns) for delimiter in DELIMITERS}
    delimiter = max(headers, key=lambda delimiter: get_header_score(headers[delimiter]))
    return headers[delimiter], _read_rows(text, delimiter)


def _decode_content(content: bytes, encoding: str) -> str:
    try:
        return content.decode(CODECS[encoding])
    except UnicodeDecodeError as error:
        raise build_file_error(
            f"The file is not {encoding} text. Save it as XLSX or 'CSV UTF-8', or give its "
            "encoding: windows-1252 for Excel's 'CSV', utf-16 for its 'Unicode Text'.",
            row=error.object.count(b"\n", 0, error.start) + 1,
            value=repr(error.object[max(error.start - 20, 0) : error.end])[2:-1],
        ) from error


def _find_header(text: str, delimiter: str, columns: Sequence[Column]) -> Header:
    rows = []
    # With the wrong delimiter, quotes are misplaced.
    with suppress(InvalidFileError):
        for row in islice(_read_rows(text, delimiter), HEADER_SEARCH_ROW_COUNT):
            rows.append(row[:MAX_COLUMN_COUNT])
    return find_header(rows, columns)


def _read_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would turn the remaining rows into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_count = 0
    try:
        for row in reader:
            row_count += 1
            yield row
    except csv.Error as error:
        raise build_file_error(
            f"The row has an unclosed or misplaced quotation mark, or a huge cell ({error}).",
            row=row_count + 1,
        ) from error
