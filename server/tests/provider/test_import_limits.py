"""A file past a limit is refused with that limit's name, by a process with capped memory."""

import resource
import subprocess
import sys
from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
import xlsxwriter

SERVER_DIRECTORY = Path(__file__).parents[2]
MEGABYTE = 1024 * 1024
# Processor time, unlike elapsed time, hardly depends on the machine's load.
MAX_PROCESSOR_SECONDS = 20
SHEET, STRINGS, STYLES = "xl/worksheets/sheet1.xml", "xl/sharedStrings.xml", "xl/styles.xml"
WORKBOOK_LIMITS = "50 MB of text, or takes more than 512 MB of memory"

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="macOS has no memory cap")


def get_child_processor_seconds():
    usage = resource.getrusage(resource.RUSAGE_CHILDREN)
    return usage.ru_utime + usage.ru_stime


def read_capped_file(content):
    command = [sys.executable, "-m", "tests.provider.read_capped_file"]
    start_seconds = get_child_processor_seconds()
    result = subprocess.run(command, input=content, capture_output=True, cwd=SERVER_DIRECTORY)
    assert result.returncode == 0, result.stderr.decode()
    assert get_child_processor_seconds() - start_seconds < MAX_PROCESSOR_SECONDS
    return result.stdout.decode().strip()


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
def test_compressed_workbook_is_refused(paddings):
    assert WORKBOOK_LIMITS in read_capped_file(build_padded_workbook(*paddings))


@pytest.mark.parametrize(
    "padding",
    [(STYLES, b"</cellXfs>", b"<xf/>", 2_000_000), (SHEET, b"</row>", b"<c/>", 2_000_000)],
    ids=["many styles", "many blank cells"],
)
def test_padding_without_values_is_skipped(padding):
    assert read_capped_file(build_padded_workbook(padding)) == "row_count=1"


def test_workbook_of_100000_rows_is_read():
    content = build_padded_workbook(build_row_padding(99_999))

    assert read_capped_file(content) == "row_count=100000"


def test_workbook_past_100000_rows_is_refused():
    content = build_padded_workbook(build_row_padding(100_000))

    assert "limit of 100000 rows" in read_capped_file(content)


def test_csv_past_100000_rows_is_refused():
    assert "limit of 100000 rows" in read_capped_file(b"name\n" + b"a\n" * 9_000_000)


def test_row_of_totals_does_not_count_towards_the_limit():
    assert read_capped_file(b"name\n" + b"North\n" * 100_000 + b"Total\n") == "row_count=100000"


def test_csv_row_of_millions_of_cells_is_refused():
    content = b"name\nNorth" + b",ab" * 6 * MEGABYTE

    assert "limit of 1000000 characters" in read_capped_file(content)


@pytest.mark.parametrize(
    ("header_padding", "row_padding"),
    [(b"," * 999, b""), (b",x" * 59, b",ab" * 59)],
    ids=["wide header", "wide rows"],
)
def test_ignored_columns_take_no_memory(header_padding, row_padding):
    content = b"name" + header_padding + (b"\nNorth" + row_padding) * 100_000

    assert read_capped_file(content) == "row_count=100000"
