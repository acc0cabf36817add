"""Combines a roster row's date and local times into the shift's start and end."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from verandah.provider.imports.dates import TimeCell, convert_to_utc
from verandah.provider.records.changes import FieldError, Values


def combine_shift_times(values: Values, zone_info: ZoneInfo) -> Values:
    start_date: date = values.pop("date")
    start: TimeCell = values.pop("start_time")
    end: TimeCell = values.pop("end_time")
    if start.day not in (None, start_date):
        raise FieldError("start_time", "The cell's date differs from the date column.")
    end_date = values.pop("end_date", None) or end.day
    if end_date is None:
        end_date = start_date + timedelta(days=1) if _ends_next_day(start, end) else start_date
    values["start_at"] = _convert_time("start_time", start_date, start, zone_info)
    values["end_at"] = _convert_time("end_time", end_date, end, zone_info)
    return values


def _ends_next_day(start: TimeCell, end: TimeCell) -> bool:
    if start.utc_offset is not None and end.utc_offset is not None:
        return end.time_of_day - end.utc_offset < start.time_of_day - start.utc_offset
    if end.time_of_day == start.time_of_day:
        raise FieldError("end_time", "The end equals the start; a 24-hour shift needs an end_date.")
    return end.time_of_day < start.time_of_day


def _convert_time(column_name: str, day: date, cell: TimeCell, zone_info: ZoneInfo) -> datetime:
    try:
        return convert_to_utc(day, cell, zone_info)
    except ValueError as error:
        raise FieldError(column_name, str(error)) from error
