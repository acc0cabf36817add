import csv
import io
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from verandah.provider.imports.columns import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Column,
    Header,
    choose_header,
    get_header_score,
)
from verandah.provider.imports.errors import InvalidFileError, build_file_error

DELIMITERS = ",;\t|"
# `csv` builds an object for each cell of a row, however many there are.
MAX_ROW_LENGTH = 1_000_000
# By the name that a user gives. The first two drop a byte-order mark.
CODECS = {
    "utf-8": "utf-8-sig",
    "utf-16": "utf-16",
    "windows-1252": "cp1252",
    "macintosh": "mac-roman",
}


@dataclass(frozen=True)
class CsvFile:
    # UTF-8, because `io.StringIO` would hold four bytes for each character.
    content: bytes
    delimiter: str

    def find_header(self, columns: Sequence[Column]) -> Header:
        rows = []
        # With the wrong delimiter, quotes are misplaced.
        with suppress(InvalidFileError):
            for row in islice(self.read_rows(), HEADER_SEARCH_ROW_COUNT):
                rows.append(row[:MAX_COLUMN_COUNT])
        return choose_header(rows, columns)

    def read_rows(self) -> Iterator[list[str]]:
        row_number, row_length = 1, 0

        def read_lines() -> Iterator[str]:
            nonlocal row_length
            for line in io.TextIOWrapper(io.BytesIO(self.content), "utf-8", newline=""):
                row_length += len(line)
                if row_length > MAX_ROW_LENGTH:
                    message = f"The row exceeds the limit of {MAX_ROW_LENGTH} characters."
                    raise build_file_error(message, row_number)
                yield line

        # Without `strict`, an unclosed quote would turn the remaining rows into one cell.
        rows = csv.reader(
            read_lines(), delimiter=self.delimiter, skipinitialspace=True, strict=True
        )
        try:
            for row in rows:
                yield row
                row_number, row_length = row_number + 1, 0
        except csv.Error as error:
            raise build_file_error(
                f"The row has an unclosed or misplaced quotation mark, or a huge cell ({error}).",
                row_number,
            ) from error


def read_csv(
    content: bytes, columns: Sequence[Column], encoding: str
) -> tuple[Header, Iterator[list[str]]]:
    """Return the header and every row. The delimiter is the one that reveals the most columns."""
    content = _decode_content(content, encoding).encode()
    files = [CsvFile(content, delimiter) for delimiter in DELIMITERS]
    headers = {file: file.find_header(columns) for file in files}
    file = max(files, key=lambda file: get_header_score(headers[file]))
    return headers[file], file.read_rows()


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
