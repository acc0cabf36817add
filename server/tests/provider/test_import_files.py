"""Files as office staff save them, read without a database."""

import csv
import io
from datetime import UTC, date, datetime, time, timedelta
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.provider.builders import (
    ROSTER_HEADER,
    build_roster,
    build_workbook,
    read_sample,
    save_workbook,
)
from verandah.models.imports import ImportKind
from verandah.models.organisations import Organisation
from verandah.provider.imports import table, xlsx_reader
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


def test_row_limit_is_named(monkeypatch):
    monkeypatch.setattr(table, "MAX_ROW_COUNT", 2)

    assert len(load_records(build_roster(ROW, ROW))) == 2
    assert "limit of 2 rows" in get_error(build_roster(ROW, ROW, ROW)).message


def test_workbook_that_expands_past_the_limit_is_not_opened(monkeypatch):
    monkeypatch.setattr(xlsx_reader, "MAX_EXPANDED_BYTES", 1_000_000)
    file = io.BytesIO(save_workbook(build_workbook([HEADER_CELLS, ROW_CELLS])))
    with ZipFile(file, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", b" " * 1_000_000)

    assert "the limit is 1000000" in get_error(file.getvalue()).message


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


def test_sheet_with_the_columns_is_found():
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS])
    workbook.create_sheet("Instructions", 0).append(["Fill in the next sheet"])

    assert len(load_records(save_workbook(workbook))) == 1


def test_two_sheets_with_the_columns_need_a_choice():
    workbook = build_workbook([HEADER_CELLS, ROW_CELLS])
    workbook.copy_worksheet(workbook.active).append(ROW_CELLS)
    content = save_workbook(workbook)

    assert "['Sheet', 'Sheet Copy']" in get_error(content).message
    assert len(load_records(content, sheet_name="Sheet Copy")) == 2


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
