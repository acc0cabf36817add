"""Files as office staff save them, read without a database."""

import csv
import io
from datetime import UTC, date, datetime, time, timedelta

import pytest
import xlsxwriter
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl.chart import BarChart

from tests.provider.builders import (
    ROSTER_HEADER,
    build_roster,
    build_workbook,
    read_sample,
    save_workbook,
)
from verandah.models.imports import ImportKind
from verandah.models.organisations import Organisation
from verandah.provider.imports import table
from verandah.provider.imports.errors import InvalidFileError
from verandah.provider.imports.layouts import build_layout
from verandah.provider.imports.rows import RowLoader
from verandah.provider.records.changes import WriteContext, WriteOptions

CONTEXT = WriteContext(
    Organisation(timezone="Australia/Sydney"), datetime(2027, 1, 11, tzinfo=UTC), WriteOptions()
)
ROW = "S1,C1,U1,03/04/2027,09:00,17:30"
HEADER_CELLS, ROW_CELLS = ROSTER_HEADER.split(","), ROW.split(",")


def load_records(content, kind="shifts", encoding="utf-8", sheet_name=None):
    layout = build_layout(ImportKind(kind), CONTEXT)
    content = content.encode() if isinstance(content, str) else content
    header, rows = table.read_table(
        content, layout.columns, encoding=encoding, sheet_name=sheet_name
    )
    loader = RowLoader(layout, header)
    for row in rows:
        loader.load_row(row)
    if loader.errors:
        raise InvalidFileError([loader.describe_error(error) for error in loader.errors])
    return list(loader.records.values())


def get_error(content, **options):
    with pytest.raises(InvalidFileError) as raised:
        load_records(content, **options)
    return raised.value.errors[0]


def write_csv(rows, **options):
    file = io.StringIO()
    csv.writer(file, **options).writerows(rows)
    return file.getvalue()


VARIATIONS = {
    "byte-order mark": lambda rows: "\ufeff" + write_csv(rows, quoting=csv.QUOTE_ALL),
    "CRLF": lambda rows: write_csv(rows, lineterminator="\r\n"),
    "CR": lambda rows: write_csv(rows, lineterminator="\r"),
    "semicolons": lambda rows: write_csv(rows, delimiter=";"),
    "tabs": lambda rows: write_csv(rows, delimiter="\t"),
    "separator line": lambda rows: "sep=;\n" + write_csv(rows, delimiter=";"),
    "title": lambda rows: write_csv([["Waratah Care"], ["Date", "8/3/27"], [], *rows]),
    "blank rows": lambda rows: write_csv([rows[0], [], [" "], *rows[1:], [""] * 20]),
    "header case": lambda rows: write_csv(
        [[title.replace("_", " ").upper() for title in rows[0]], *rows[1:]]
    ),
    "padding": lambda rows: write_csv([[f" {cell}\xa0" for cell in row] for row in rows]),
    "column order": lambda rows: write_csv([["", *reversed(row)] for row in rows]),
    "repeated header": lambda rows: write_csv([*rows[:2], rows[0], *rows[2:]]),
    "totals": lambda rows: write_csv([*rows, ["Total", "", "12"]]),
    "numbered blank rows": lambda rows: write_csv(
        [["No.", *rows[0]], *([number, *row] for number, row in enumerate([*rows[1:], [], []]))]
    ),
    "indented workbook": lambda rows: save_workbook(
        build_workbook([[], [], *([None, None, *row] for row in rows)])
    ),
    "workbook": lambda rows: save_workbook(build_workbook([["Waratah Care"], [], *rows])),
}


@pytest.mark.parametrize("kind", ImportKind)
@pytest.mark.parametrize("variation", VARIATIONS)
def test_variation_reads_like_the_clean_file(kind, variation):
    sample = read_sample(kind)
    rows = list(csv.reader(io.StringIO(sample)))

    assert load_records(VARIATIONS[variation](rows), kind) == load_records(sample, kind)


@pytest.mark.parametrize("encoding", ["windows-1252", "utf-16", "macintosh"])
def test_given_encoding_keeps_accents(encoding):
    content = "name\nZoë's café".encode(encoding)

    assert load_records(content, "teams", encoding) == [{"name": "Zoë's café"}]


def test_file_in_another_encoding_names_the_row_and_the_fix():
    error = get_error("name\nNorth\nCafé".encode("cp1252"), kind="teams")

    assert (error.row, "windows-1252" in error.message) == (3, True)


@pytest.mark.parametrize(
    ("content", "row", "cause"),
    [
        ("", None, "empty"),
        (build_roster(), 1, "no rows"),
        (ROW, 1, "lacks required columns"),
        (f"{ROSTER_HEADER},Date\n{ROW},04/04/2027", 1, "twice"),
        (build_roster(ROW, f'"{ROW}', ROW), 3, "quotation mark"),
        (f"{ROSTER_HEADER},tasks\n{ROW},Lunch, then a walk", 2, "more cells than the header"),
        (build_roster(ROW.replace("U1", "#N/A")), 2, "spreadsheet error"),
        (build_roster(ROW.replace("S1", "1.23457E+11")), 2, "rounded"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", None, "XLS format"),
        (b"PK\x03\x04 truncated", None, "damaged"),
    ],
)
def test_unreadable_file_names_the_row_and_cause(content, row, cause):
    error = get_error(content)

    assert (error.row, cause in error.message) == (row, True)


@pytest.mark.parametrize(
    "times",
    [
        (time(9), time(17, 30)),
        (timedelta(hours=9), timedelta(hours=17, minutes=29, seconds=59.999)),
        (datetime.fromisoformat("2027-04-03 09:00"), datetime.fromisoformat("2027-04-03 17:30")),
        (900, 1730),
    ],
)
def test_typed_workbook_cells_read_like_text(times):
    workbook = build_workbook([HEADER_CELLS, [1001.0, 7, "U1", date(2027, 4, 3), *times]])

    assert load_records(save_workbook(workbook)) == load_records(
        build_roster("1001,7,U1,03/04/2027,09:00,17:30")
    )


def test_merged_worker_cell_applies_to_each_of_its_rows():
    vacant_cells = ["S3", "C1", None, "04/04/2027", "9am", "5pm"]
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS, ROW_CELLS, vacant_cells])
    workbook.active.merge_cells("C2:C3")

    records = load_records(save_workbook(workbook))

    assert [record["worker_external_id"] for record in records] == ["U1", "U1", None]


def test_formula_without_a_result_is_not_read_as_blank():
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS])
    workbook.active["C2"] = "=Staff!A1"

    error = get_error(save_workbook(workbook))

    assert (error.row, error.column) == (2, "worker_external_id")


def test_workbook_error_names_the_row_as_the_spreadsheet_numbers_it():
    workbook = build_workbook([[], [], [None, *HEADER_CELLS], [], [None, *ROW_CELLS]])
    workbook.active["D5"] = "#REF!"

    error = get_error(save_workbook(workbook))

    assert (error.row, error.column, error.value) == (5, "worker_external_id", "#REF!")


def test_windows_line_break_in_a_workbook_separates_list_items():
    file = io.BytesIO()
    # Like Excel, XlsxWriter stores a carriage return as _x000D_.
    with xlsxwriter.Workbook(file) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write_row(0, 0, [*HEADER_CELLS, "tasks"])
        sheet.write_row(1, 0, [*ROW_CELLS, "Lunch\r\nWalk"])

    assert load_records(file.getvalue())[0]["tasks"] == ["Lunch", "Walk"]


@pytest.mark.parametrize("end", [datetime.fromisoformat("2027-04-04"), timedelta(hours=24)])
def test_workbook_shift_can_end_at_midnight(end):
    workbook = build_workbook([HEADER_CELLS, [*ROW_CELLS[:-1], end]])

    [record] = load_records(save_workbook(workbook))

    assert record["end_at"] == datetime.fromisoformat("2027-04-04T00:00+11:00")


def test_hidden_sheet_is_not_read():
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS])
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert len(load_records(save_workbook(workbook))) == 1


def test_blank_and_chart_sheets_are_skipped():
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS])
    workbook.create_sheet("Blank")
    workbook.create_chartsheet("Hours").add_chart(BarChart())

    assert len(load_records(save_workbook(workbook))) == 1


def test_sheet_with_the_columns_is_found():
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS])
    workbook.create_sheet("Instructions", 0).append(["Fill in the next sheet"])

    assert len(load_records(save_workbook(workbook))) == 1


@pytest.fixture
def two_rosters():
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS])
    workbook.copy_worksheet(workbook.active).append(ROW_CELLS)
    return save_workbook(workbook)


def test_two_sheets_with_the_columns_need_a_choice(two_rosters):
    assert "['Sheet', 'Sheet Copy']" in get_error(two_rosters).message


def test_chosen_sheet_is_read(two_rosters):
    assert len(load_records(two_rosters, sheet_name="Sheet Copy")) == 2


def test_unknown_sheet_lists_the_workbooks_own(two_rosters):
    assert "has ['Sheet', 'Sheet Copy']" in get_error(two_rosters, sheet_name="March").message


@settings(deadline=None, database=None, derandomize=True)
@given(st.sampled_from(ImportKind), st.integers(0, 600), st.binary(max_size=8), st.integers(0, 8))
def test_corrupted_csv_is_read_or_refused_with_a_cause(kind, offset, inserted, removed_length):
    sample = read_sample(kind).encode()

    try:
        assert load_records(sample[:offset] + inserted + sample[offset + removed_length :], kind)
    except InvalidFileError as error:
        assert all(row_error.row for row_error in error.errors)  # noqa: PT017


@settings(deadline=None, database=None, derandomize=True)
@given(
    st.lists(
        st.text(st.sampled_from("aZé ,;\"='ễع🌳"), min_size=1).map(lambda text: f"N{text}x"),
        min_size=1,
        max_size=5,
    ),
    st.sampled_from(",;\t"),
)
def test_written_names_are_read_back(names, delimiter):
    content = write_csv([["external_id", "name"], *enumerate(names)], delimiter=delimiter)

    records = load_records(content, "teams")

    assert [record["name"] for record in records] == [" ".join(name.split()) for name in names]
