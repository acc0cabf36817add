from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from verandah.provider.imports.cells import (
    parse_cents,
    parse_coordinate,
    parse_digits,
    parse_list,
)
from verandah.provider.imports.dates import convert_to_utc, parse_birth_date, parse_date, parse_time

TODAY = date(2027, 1, 11)
ZONES = [ZoneInfo(f"Australia/{city}") for city in ("Sydney", "Adelaide", "Perth", "Lord_Howe")]

property_test = settings(deadline=None, database=None, derandomize=True)


@pytest.mark.parametrize(
    "text",
    [
        "03/04/2027",
        "3/4/27",
        "3.4.2027",
        "2027-04-03",
        "20270403",
        "3-Apr-27",
        "3rd April 2027",
        "Sat 03/04/2027",
        "Saturday, 3 April 2027",
        "April 3, 2027",
        "3/04/2027 12:00:00 AM",
        "2027-04-03T00:00:00.000Z",
    ],
)
def test_date_is_3_april(text):
    assert parse_date(text) == date(2027, 4, 3)


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("04/13/2027", "day first"),
        ("29/02/2027", "no such day"),
        ("Thu 03/04/2027", "is a Saturday"),
        ("3 April", "day, month and year"),
        ("46480", "day number"),
        ("2027-04-02T13:00:00Z", "another local date"),
    ],
)
def test_doubtful_date_names_the_cause(text, cause):
    with pytest.raises(ValueError, match=cause):
        parse_date(text)


@pytest.mark.parametrize(("text", "year"), [("1/3/50", 1950), ("1/3/05", 2005), ("1/3/28", 1928)])
def test_two_digit_birth_year_gives_a_possible_age(text, year):
    assert parse_birth_date(text, TODAY).year == year


def test_birth_year_of_a_child_or_a_centenarian_is_refused():
    with pytest.raises(ValueError, match="century is ambiguous"):
        parse_birth_date("1/3/25", TODAY)


@pytest.mark.parametrize("text", ["9am", "9:00", "09:00:00", "9.00 a.m.", "0900", "9:00\u202fAM"])
def test_time_is_9_in_the_morning(text):
    assert parse_time(text).time_of_day == timedelta(hours=9)


@pytest.mark.parametrize("text", ["9", "9.5", "0.375", "25:00", "9:60", "17:00 am", "9:00-11:00pm"])
def test_doubtful_time_is_refused(text):
    with pytest.raises(ValueError, match=r"Not a time|contradicts"):
        parse_time(text)


@pytest.mark.parametrize(
    ("text", "cents"),
    [
        ("$10,250.00", 1_025_000),
        ("10,250", 1_025_000),
        ("AUD 10 250.5", 1_025_050),
        ("10.250,50", 1_025_050),
        ("250.0000", 25_000),
        ("($250.00)", -25_000),
        ("$ -", 0),
    ],
)
def test_amount_in_cents(text, cents):
    assert parse_cents(text) == cents


@pytest.mark.parametrize("text", ["10.250", "1,02,50", "NaN", "1e3", "about 250", "US$250", "$"])
def test_doubtful_amount_is_refused(text):
    with pytest.raises(ValueError, match="Not an amount"):
        parse_cents(text)


def test_amount_of_thousands_of_digits_is_refused():
    with pytest.raises(ValueError, match="longer than 30 characters"):
        parse_cents("9" * 100_000)


@pytest.mark.parametrize("parse", [parse_cents, parse_digits])
def test_scientific_notation_is_refused_as_rounded(parse):
    with pytest.raises(ValueError, match="may be rounded"):
        parse("1.03E+04")


@pytest.mark.parametrize("text", ["-33.9111", "\u221233.9111", "-33,9111", "(33.9111)"])
def test_coordinate_keeps_its_sign(text):
    assert parse_coordinate(text) == -33.9111


@pytest.mark.parametrize("text", ["430 000 001", "430,000,001", "430000001.0", '="430000001"'])
def test_number_format_is_removed_from_digits(text):
    assert parse_digits(text) == "430000001"


def test_comma_does_not_split_a_list():
    assert parse_list("Shop, then cook; Walk\nRead;") == ["Shop, then cook", "Walk", "Read"]


@property_test
@given(
    st.dates(date(1900, 1, 1), date(2999, 12, 31)),
    st.sampled_from(["%d/%m/%Y", "%Y-%m-%d", "%d-%b-%Y", "%A, %d %B %Y", "%a %b %d %Y", "%Y%m%d"]),
)
def test_formatted_date_is_read_back(day, date_format):
    assert parse_date(day.strftime(date_format)) == day


@property_test
@given(st.times(), st.sampled_from(["%H:%M", "%H%M", "%H.%M", "%I:%M %p", "%I:%M:00%p"]))
def test_formatted_time_is_read_back(time_of_day, time_format):
    expected = timedelta(hours=time_of_day.hour, minutes=time_of_day.minute)

    assert parse_time(time_of_day.strftime(time_format)).time_of_day == expected


@property_test
@given(st.integers(0, 10**12), st.sampled_from(["{}.{:02}", "${:,}.{:02}", "{},{:02}"]))
def test_formatted_amount_is_read_back(cents, amount_format):
    assert parse_cents(amount_format.format(*divmod(cents, 100))) == cents


@property_test
@given(
    st.sampled_from(ZONES),
    st.sampled_from([datetime(2027, 4, 3, 12, tzinfo=UTC), datetime(2027, 10, 2, 12, tzinfo=UTC)]),
    st.integers(0, 8 * 60),
)
def test_local_time_with_its_offset_is_read_back_across_daylight_saving(zone, evening, minutes):
    instant = evening + timedelta(minutes=minutes)
    cell = parse_time(instant.astimezone(zone).isoformat())

    assert convert_to_utc(cell.day, cell, zone) == instant


@property_test
@given(st.text("0123456789/-.:,+ $()apmtz٣", max_size=24) | st.text())
def test_parsers_raise_only_value_errors_with_a_sentence(text):
    for parse in (parse_date, parse_time, parse_cents, parse_coordinate, parse_digits):
        try:
            parse(text)
        except ValueError as error:
            assert str(error).endswith(".")  # noqa: PT017
