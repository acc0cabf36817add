from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from verandah.incidents.deadlines import add_business_days, calculate_deadlines
from verandah.models.incidents import DeadlineKind, IncidentClassification, ReportingScheme
from verandah.models.organisations import AustralianState, Organisation

SYDNEY = ZoneInfo("Australia/Sydney")
ORGANISATION = Organisation(timezone="Australia/Sydney", state=AustralianState.NSW)
FRIDAY_MORNING = datetime(2027, 1, 22, 8, tzinfo=SYDNEY)


def calculate_due_times(aware_at=FRIDAY_MORNING, **values):
    deadlines = calculate_deadlines(IncidentClassification(**values), aware_at, ORGANISATION)
    return {
        kind.value: f"{times.due_at.astimezone(SYDNEY):%Y-%m-%d %H:%M}"
        for kind, times in deadlines.items()
    }


@pytest.mark.parametrize(
    ("start_date", "state", "expected_date"),
    [
        (date(2027, 1, 22), AustralianState.NSW, date(2027, 2, 1)),
        (date(2027, 3, 25), AustralianState.VIC, date(2027, 4, 5)),
        # Labour Day on 8 March is a holiday in Victoria but not in New South Wales.
        (date(2027, 3, 5), AustralianState.VIC, date(2027, 3, 15)),
        (date(2027, 3, 5), AustralianState.NSW, date(2027, 3, 12)),
        (date(2027, 2, 6), AustralianState.NSW, date(2027, 2, 12)),
    ],
)
def test_five_business_days_skip_weekends_and_state_holidays(start_date, state, expected_date):
    assert add_business_days(start_date, 5, state) == expected_date


@pytest.mark.parametrize(
    ("values", "expected_times"),
    [
        (
            {"scheme": ReportingScheme.NDIS},
            {"first_notice": "2027-01-23 08:00", "full_report": "2027-02-01 17:00"},
        ),
        (
            {"scheme": ReportingScheme.NDIS, "caused_harm": True},
            {"first_notice": "2027-01-23 08:00", "full_report": "2027-02-01 17:00"},
        ),
        (
            {"scheme": ReportingScheme.NDIS, "caused_harm": False},
            {"first_notice": "2027-02-01 17:00"},
        ),
        ({"scheme": ReportingScheme.SIRS, "priority": 1}, {"first_notice": "2027-01-23 08:00"}),
        ({"scheme": ReportingScheme.SIRS, "priority": 2}, {"first_notice": "2027-02-21 08:00"}),
        ({"scheme": ReportingScheme.CIMS}, {"first_notice": "2027-01-28 17:00"}),
        (
            {"scheme": ReportingScheme.OTHER, "due_date": date(2027, 3, 3)},
            {"first_notice": "2027-03-03 17:00"},
        ),
    ],
)
def test_each_scheme_has_its_deadlines(values, expected_times):
    assert calculate_due_times(**values) == expected_times


def test_business_days_count_from_the_local_date():
    thursday_in_utc = datetime.fromisoformat("2027-01-21T21:00:00+00:00")

    due_times = calculate_due_times(thursday_in_utc, scheme=ReportingScheme.CIMS)

    assert due_times == {"first_notice": "2027-01-28 17:00"}


def test_24_hours_are_elapsed_time_when_daylight_saving_ends():
    aware_at = datetime(2027, 4, 3, 12, tzinfo=SYDNEY)

    due_times = calculate_due_times(aware_at, scheme=ReportingScheme.SIRS, priority=1)

    assert due_times == {"first_notice": "2027-04-04 11:00"}


def test_reminder_for_a_monday_deadline_is_on_friday_morning():
    classification = IncidentClassification(scheme=ReportingScheme.NDIS)

    deadlines = calculate_deadlines(classification, FRIDAY_MORNING, ORGANISATION)

    assert deadlines[DeadlineKind.FULL_REPORT].remind_at == datetime(2027, 1, 29, 9, tzinfo=SYDNEY)
