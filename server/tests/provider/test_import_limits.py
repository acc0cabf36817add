"""A file past a limit is refused with that limit's name, by a process with capped memory."""

import sys
from contextlib import closing
from functools import partial
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
import xlsxwriter

from tests.security.capped_process import MEGABYTE, CappedProcess
from verandah.provider.imports.columns import Blank, Column
from verandah.provider.imports.errors import InvalidFileError
from verandah.provider.imports.table import read_table

MAX_READER_BYTES = 250 * MEGABYTE
SHEET, STRINGS, STYLES = "xl/worksheets/sheet1.xml", "xl/sharedStrings.xml", "xl/styles.xml"
WORKBOOK_LIMITS = "50 MB of text, or takes more than 512 MB of memory"

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="macOS has no memory cap")


def describe_table(content):
    columns = [Column("name", Blank.ERROR)]
    try:
        _, rows = read_table(content, columns, encoding="utf-8", sheet_name=None)
    except InvalidFileError as error:
        return str(error)
    return f"row_count={len(rows)}"


@pytest.fixture(scope="module")
def read_capped_file(config):
    with closing(CappedProcess(config)) as process:
        yield partial(process.call_function, describe_table, max_bytes=MAX_READER_BYTES)


def build_padded_workbook(*paddings):
    """Each padding is a member's path, a closing tag, and XML to repeat before its last use."""
    original, padded = BytesIO(), BytesIO()
    with xlsxwriter.Workbook(original, {"in_memory": True}) as workbook:
        workbook.add_worksheet().write_column(0, 0, ["name", "North"])
    with ZipFile(original) as source, ZipFile(padded, "w", ZIP_DEFLATED, compresslevel=1) as target:
        members = {path: source.read(path) for path in source.namelist()}
        for path, closing_tag, xml, repeat_count in paddings:
            start, _, end = members[path].rpartition(closing_tag)
            members[path] = b"".join([start, xml * repeat_count, closing_tag, end])
        for path, content in members.items():
            target.writestr(path, content)
    return padded.getvalue()


def build_row_padding(row_count):
    """Repeat the last shared string in `row_count` more rows."""
    return SHEET, b"</sheetData>", b'<row><c t="s"><v>1</v></c></row>', row_count


@pytest.mark.parametrize(
    "paddings",
    [
        [(STRINGS, b"</sst>", b"<si><t>a</t></si>", 9_000_000)],
        [(STRINGS, b"</t>", b"a", 100 * MEGABYTE)],
        [(STRINGS, b"</t>", b"a", 30_000), build_row_padding(90_000)],
        [(STRINGS, b"</t>", b"a", 1000), build_row_padding(60_000)],
        [(SHEET, b"</row>", b"<c><v>1</v></c>", 8_000_000)],
        [(SHEET, b"</sheetData>", b'<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', 1)],
    ],
    ids=["many strings", "huge cell", "repeated string", "much text", "wide row", "distant cell"],
)
def test_compressed_workbook_is_refused(read_capped_file, paddings):
    assert WORKBOOK_LIMITS in read_capped_file(build_padded_workbook(*paddings))


@pytest.mark.parametrize(
    "padding",
    [(STYLES, b"</cellXfs>", b"<xf/>", 2_000_000), (SHEET, b"</row>", b"<c/>", 2_000_000)],
    ids=["many styles", "many blank cells"],
)
def test_padding_without_values_is_skipped(read_capped_file, padding):
    assert read_capped_file(build_padded_workbook(padding)) == "row_count=1"


def test_converter_caps_its_own_memory():
    """Without a cap, this workbook would take 900 MB and be read."""
    padding = SHEET, b"</sheetData>", b'<row r="1048576"><c r="Z1048576"><v>1</v></c></row>', 1

    assert WORKBOOK_LIMITS in describe_table(build_padded_workbook(padding))


def test_workbook_of_100000_rows_is_read(read_capped_file):
    content = build_padded_workbook(build_row_padding(99_999))

    assert read_capped_file(content) == "row_count=100000"


def test_workbook_past_100000_rows_is_refused(read_capped_file):
    content = build_padded_workbook(build_row_padding(100_000))

    assert "limit of 100000 rows" in read_capped_file(content)


def test_csv_past_100000_rows_is_refused(read_capped_file):
    assert "limit of 100000 rows" in read_capped_file(b"name\n" + b"a\n" * 9_000_000)


def test_row_of_totals_does_not_count_towards_the_limit(read_capped_file):
    assert read_capped_file(b"name\n" + b"North\n" * 100_000 + b"Total\n") == "row_count=100000"


def test_csv_row_of_millions_of_cells_is_refused(read_capped_file):
    content = b"name\nNorth" + b",ab" * 6 * MEGABYTE

    assert "limit of 1000000 characters" in read_capped_file(content)


@pytest.mark.parametrize(
    ("header_padding", "row_padding"),
    [(b"," * 999, b""), (b",x" * 59, b",ab" * 59)],
    ids=["wide header", "wide rows"],
)
def test_ignored_columns_take_no_memory(read_capped_file, header_padding, row_padding):
    content = b"name" + header_padding + (b"\nNorth" + row_padding) * 100_000

    assert read_capped_file(content) == "row_count=100000"
