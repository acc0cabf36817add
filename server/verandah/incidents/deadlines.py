"""Reporting deadlines. Rules change, so all of them are in this module's tables."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cache

import holidays

from verandah.models.incidents import (
    DeadlineKind,
    IncidentClassification,
    ReportableType,
    ReportingScheme,
)
from verandah.models.organisations import AustralianState, Organisation

SHORTEST_PERIOD = timedelta(hours=24)
SHORTEST_PERIOD_REMINDER_LEAD = timedelta(hours=6)
# A deadline that names only a day ends at the close of business, which errs early.
START_OF_BUSINESS, CLOSE_OF_BUSINESS = time(9), time(17)


@dataclass(frozen=True)
class BusinessDays:
    count: int


# The time from awareness to a deadline, or the deadline's own date.
Period = timedelta | BusinessDays | date

REPORTABLE_TYPES = {
    ReportingScheme.NDIS: [
        ReportableType.DEATH,
        ReportableType.SERIOUS_INJURY,
        ReportableType.ABUSE_OR_NEGLECT,
        ReportableType.UNLAWFUL_CONTACT,
        ReportableType.SEXUAL_MISCONDUCT,
        ReportableType.UNAUTHORISED_RESTRICTIVE_PRACTICE,
    ],
    ReportingScheme.SIRS: [
        ReportableType.UNREASONABLE_FORCE,
        ReportableType.UNLAWFUL_SEXUAL_CONTACT,
        ReportableType.PSYCHOLOGICAL_ABUSE,
        ReportableType.UNEXPECTED_DEATH,
        ReportableType.STEALING_OR_COERCION,
        ReportableType.NEGLECT,
        ReportableType.INAPPROPRIATE_RESTRICTIVE_PRACTICE,
        ReportableType.UNEXPLAINED_ABSENCE,
    ],
}


@dataclass(frozen=True)
class DeadlineTimes:
    due_at: datetime
    remind_at: datetime


def get_periods(classification: IncidentClassification) -> dict[DeadlineKind, Period]:
    first_notice, full_report = DeadlineKind.FIRST_NOTICE, DeadlineKind.FULL_REPORT
    match classification:
        case IncidentClassification(scheme=ReportingScheme.NDIS, caused_harm=False):
            return {first_notice: BusinessDays(5)}
        case IncidentClassification(scheme=ReportingScheme.NDIS):
            return {first_notice: timedelta(hours=24), full_report: BusinessDays(5)}
        case IncidentClassification(scheme=ReportingScheme.SIRS, priority=1):
            return {first_notice: timedelta(hours=24)}
        case IncidentClassification(scheme=ReportingScheme.SIRS, priority=2):
            return {first_notice: timedelta(days=30)}
        case IncidentClassification(scheme=ReportingScheme.CIMS):
            return {first_notice: BusinessDays(3)}
        case IncidentClassification(scheme=ReportingScheme.OTHER, due_date=date() as due_date):
            return {first_notice: due_date}
    raise ValueError(f"no reporting rule for classification_id={classification.id}")


def calculate_deadlines(
    classification: IncidentClassification, aware_at: datetime, organisation: Organisation
) -> dict[DeadlineKind, DeadlineTimes]:
    deadlines = {}
    for kind, period in get_periods(classification).items():
        due_at = _calculate_due_time(period, aware_at, organisation)
        deadlines[kind] = DeadlineTimes(
            due_at, _calculate_reminder_time(period, due_at, organisation)
        )
    return deadlines


def add_business_days(start_date: date, day_count: int, state: AustralianState) -> date:
    """Count from the day after `start_date`, or from the day before if `day_count` is negative."""
    return _get_holidays(state).get_nth_working_day(start_date, day_count)


def _calculate_due_time(period: Period, aware_at: datetime, organisation: Organisation) -> datetime:
    if isinstance(period, timedelta):
        return aware_at.astimezone(UTC) + period
    if isinstance(period, BusinessDays):
        aware_date = aware_at.astimezone(organisation.zone_info).date()
        due_date = add_business_days(aware_date, period.count, organisation.state)
    else:
        due_date = period
    return datetime.combine(due_date, CLOSE_OF_BUSINESS, organisation.zone_info).astimezone(UTC)


def _calculate_reminder_time(
    period: Period, due_at: datetime, organisation: Organisation
) -> datetime:
    if period == SHORTEST_PERIOD:
        return due_at - SHORTEST_PERIOD_REMINDER_LEAD
    due_date = due_at.astimezone(organisation.zone_info).date()
    reminder_date = add_business_days(due_date, -1, organisation.state)
    remind_at = datetime.combine(reminder_date, START_OF_BUSINESS, organisation.zone_info)
    return remind_at.astimezone(UTC)


@cache
def _get_holidays(state: AustralianState) -> holidays.HolidayBase:
    return holidays.country_holidays("AU", subdiv=state.value)
