"""Parsers of dates and local times. Numeric dates are day first, unless the year is first."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from verandah.provider.imports.cells import normalise_symbols

MIN_YEAR, MAX_YEAR = 1900, 2999
MAX_AGE_YEARS = 110
# A roster repeats a few hundred dates and times many times.
_CACHE_SIZE = 4096

# calendar's names depend on the locale.
_MONTHS = (
    *("january", "february", "march", "april", "may", "june", "july"),
    *("august", "september", "october", "november", "december"),
)
_WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")

_DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
_YEAR = r"(?P<year>\d{4}|\d\d)"
_DATE_PATTERNS = [
    re.compile(rf"(?:(?P<weekday>[a-z]{{3,9}})[.,]? +)??{pattern}(?:[ t,]+(?P<time>.+))?", re.ASCII)
    for pattern in (
        r"(?P<year>\d{4})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)",
        r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)",
        rf"{_DAY}[-/.](?P<month>\d\d?)[-/.]{_YEAR}",
        rf"{_DAY}[-/. ]*(?P<month>[a-z]{{3,9}})[-/., ]*{_YEAR}",
        rf"(?P<month>[a-z]{{3,9}})\.? {_DAY},? (?P<year>\d{{4}})",
    )
]
_TIME_PATTERN = re.compile(
    r"(?P<hour>\d\d?)(?:[:.]?(?P<minute>\d\d)(?::(?P<second>\d\d)(?:\.0+)?)?)?"
    r" *(?:(?P<meridiem>[ap])\.?m?\.?|hrs|h)?"
    r" *(?P<offset>z|[+-](?:0\d|1[0-4]):[0-5]\d)?",
    re.ASCII,
)
_SERIAL_DATE = re.compile(r"\d{5}(\.\d+)?")
_TIME_WORDS = {"noon": "12:00", "midday": "12:00", "midnight": "00:00"}


@dataclass(frozen=True)
class TimeCell:
    # From midnight; 24:00 is one day.
    time_of_day: timedelta
    # Given only to select one of the two times that daylight saving repeats.
    utc_offset: timedelta | None = None
    # Given when the cell holds a date too.
    day: date | None = None


@lru_cache(_CACHE_SIZE)
def parse_date(text: str) -> date:
    """A two-digit year is in this century."""
    return _parse_date_match(_match_whole_date(text), century=2000)


def parse_birth_date(text: str, today: date) -> date:
    """A two-digit year is accepted if only one century gives a possible age."""
    match = _match_whole_date(text)
    if len(match["year"]) == 4:
        return _parse_date_match(match, century=0)
    centuries = [
        century
        for century in (1900, 2000)
        if 0 <= today.year - (century + int(match["year"])) <= MAX_AGE_YEARS
    ]
    if len(centuries) != 1:
        raise ValueError("The century is ambiguous; write the year with four digits.")
    return _parse_date_match(match, centuries[0])


@lru_cache(_CACHE_SIZE)
def parse_time(text: str) -> TimeCell:
    text = _normalise_text(text)
    date_match = _match_date(text)
    if date_match is None or date_match["time"] is None:
        return _parse_time_of_day(text, day=None)
    return _parse_time_of_day(date_match["time"], _parse_date_match(date_match, century=2000))


@lru_cache(_CACHE_SIZE)
def convert_to_utc(day: date, cell: TimeCell, zone_info: ZoneInfo) -> datetime:
    """Return the one instant at which clocks in `zone_info` show this day and time."""
    local_time = datetime.combine(day, time.min, zone_info) + cell.time_of_day
    # Inside a transition, fold 0 has the offset from before it and fold 1 the offset after it.
    first, second = local_time, local_time.replace(fold=1)
    label = f"{local_time:%H:%M on %d/%m/%Y}"
    if first.astimezone(UTC) > second.astimezone(UTC):
        raise ValueError(f"{label} does not exist in {zone_info}: daylight saving skips it.")
    if cell.utc_offset is not None:
        for candidate in (first, second):
            if candidate.utcoffset() == cell.utc_offset:
                return candidate.astimezone(UTC)
        raise ValueError(f"The UTC offset is not that of {zone_info} at {label}.")
    if first.utcoffset() != second.utcoffset():
        raise ValueError(
            f"{label} occurs twice in {zone_info}: daylight saving repeats it. Write "
            f"{_format_time(first)} for the first or {_format_time(second)} for the second."
        )
    return first.astimezone(UTC)


def _format_time(local_time: datetime) -> str:
    return local_time.isoformat(timespec="minutes").partition("T")[2]


def _normalise_text(text: str) -> str:
    return " ".join(normalise_symbols(text).lower().split())


def _match_date(text: str) -> re.Match[str] | None:
    return next(filter(None, (pattern.fullmatch(text) for pattern in _DATE_PATTERNS)), None)


def _match_whole_date(text: str) -> re.Match[str]:
    match = _match_date(_normalise_text(text))
    if _SERIAL_DATE.fullmatch(text):
        raise ValueError("This is a spreadsheet's day number; format the column as dates.")
    if match is None:
        raise ValueError("Not a date with a day, month and year, such as 31/01/2027.")
    if match["time"]:
        cell = _parse_time_of_day(match["time"], day=None)
        if cell.time_of_day and cell.utc_offset is not None:
            raise ValueError("A time with a UTC offset can be another local date; give the date.")
    return match


def _parse_date_match(match: re.Match[str], century: int) -> date:
    year = int(match["year"]) + (century if len(match["year"]) == 2 else 0)
    month_text = match["month"]
    month = int(month_text) if month_text.isdigit() else _find_name_index(_MONTHS, month_text) + 1
    if month > len(_MONTHS):
        raise ValueError(f"There is no month {month}; dates are day first, as in 31/01/2027.")
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValueError(f"The year must be from {MIN_YEAR} to {MAX_YEAR}.")
    try:
        day = date(year, month, int(match["day"]))
    except ValueError as error:
        raise ValueError("There is no such day in the calendar.") from error
    if match["weekday"] and _find_name_index(_WEEKDAYS, match["weekday"]) != day.weekday():
        raise ValueError(f"{day:%d/%m/%Y} is a {_WEEKDAYS[day.weekday()].title()}.")
    return day


def _find_name_index(names: tuple[str, ...], abbreviation: str) -> int:
    for index, name in enumerate(names):
        if name.startswith(abbreviation):
            return index
    raise ValueError(f"Not a date: {abbreviation!r} is not a month or weekday.")


def _parse_time_of_day(text: str, day: date | None) -> TimeCell:
    match = _TIME_PATTERN.fullmatch(_TIME_WORDS.get(text, text))
    # A bare hour is refused: a shift from 9 to 5 would last 20 hours.
    if match is None or not (match["minute"] or match["meridiem"]):
        raise ValueError("Not a time, such as 9:00, 17:30 or 5:30pm.")
    hour, minute, second = (int(match[name] or 0) for name in ("hour", "minute", "second"))
    if match["meridiem"] and 1 <= hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    elif match["meridiem"] and (match["meridiem"] == "p") != (hour > 12):
        raise ValueError("The hour contradicts am or pm.")
    time_of_day = timedelta(hours=hour, minutes=minute, seconds=second)
    if minute > 59 or second > 59 or time_of_day > timedelta(days=1):
        raise ValueError("Not a time from 0:00 to 24:00.")
    offset_text = match["offset"]
    offset = time.fromisoformat(f"00:00{offset_text.upper()}").utcoffset() if offset_text else None
    return TimeCell(time_of_day, offset, day)
