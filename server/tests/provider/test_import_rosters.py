from datetime import UTC, datetime, timedelta

import pytest

from tests.api import get_now
from tests.provider.builders import approve_request, build_roster, get_changed_counts
from verandah.models.shifts import Shift, ShiftCorrection
from verandah.models.users import Role

pytestmark = pytest.mark.usefixtures("people")

MONDAY = ",C1,U1,08/03/2027,9:00,11:00"
TUESDAY = ",C1,U1,09/03/2027,9:00,11:00"
REPLACE_WEEK = {"replaceFrom": "2027-03-08", "replaceTo": "14/03/2027"}


@pytest.fixture
def import_rows(office):
    return lambda *rows, **options: office.import_valid_file(
        "shifts", build_roster(*rows), **options
    )


def list_shifts(factory):
    return sorted(factory.list_records(Shift), key=lambda shift: shift.start_at)


def test_times_are_local_and_dates_are_day_first(factory, import_rows):
    import_rows("S1,C1,U1,03/04/2027,9am,11:30")

    assert list_shifts(factory)[0].start_at == datetime(2027, 4, 2, 22, tzinfo=UTC)


@pytest.mark.parametrize(
    ("date", "times", "hours"),
    [
        ("13/03/2027", "22:00,6:00", 8),
        ("13/03/2027", "22:00,24:00", 2),
        ("13/03/2027", "10pm,midnight", 2),
        ("03/04/2027", "22:00,6:00", 9),
        ("02/10/2027", "22:00,6:00", 7),
        ("04/04/2027", "02:30+11:00,6:00", 4.5),
        ("04/04/2027", "02:30+10:00,6:00", 3.5),
        ("04/04/2027", "02:30+11:00,02:00+10:00", 0.5),
    ],
)
def test_duration_of_a_night_shift(factory, import_rows, date, times, hours):
    import_rows(f"S1,C1,U1,{date},{times}")

    [shift] = list_shifts(factory)
    assert shift.end_at - shift.start_at == timedelta(hours=hours)


@pytest.mark.parametrize(
    ("cells", "column", "cause"),
    [
        ("03/10/2027,02:30,6:00", "start_time", "daylight saving skips it"),
        ("03/04/2027,22:00,02:30", "end_time", "daylight saving repeats it"),
    ],
)
def test_skipped_or_repeated_time_names_the_row_and_cause(office, cells, column, cause):
    error = office.get_import_error("shifts", build_roster(MONDAY, f"S2,C1,U1,{cells}"))

    assert (error["row"], error["column"], error["value"]) == (3, column, "02:30")
    assert cause in error["message"]


def test_equal_start_and_end_is_refused(office):
    error = office.get_import_error("shifts", build_roster(",C1,U1,08/03/2027,9:00,9am"))

    assert "end_date" in error["message"]


def test_end_date_gives_a_24_hour_shift(factory, office):
    roster = "client,worker,date,start,end,end date\nC1,U1,08/03/2027,9:00,9:00,09/03/2027"

    office.import_valid_file("shifts", roster)

    [shift] = list_shifts(factory)
    assert shift.end_at - shift.start_at == timedelta(hours=24)


@pytest.mark.parametrize("worker", ["", "Vacant", "-"])
def test_shift_without_a_worker_is_vacant(factory, import_rows, worker):
    import_rows(f",C1,{worker},08/03/2027,9:00,11:00")

    assert list_shifts(factory)[0].worker_id is None


def test_unrecognised_worker_header_does_not_make_shifts_vacant(office):
    error = office.get_import_error("shifts", "client,carer,date,start,end\nC1,U1,8/3/27,9am,1pm")

    assert (error["row"], error["column"]) == (1, "worker_external_id")


def test_name_column_is_read_where_the_id_is_blank(factory, office, people):
    roster = "client,worker id,worker name,date,start,end\nC1,,Sam Taylor,8/3/27,9am,1pm"

    office.import_valid_file("shifts", roster)

    assert list_shifts(factory)[0].worker_id == people["U2"].id


@pytest.mark.parametrize("name", ["Priya Nair", "PRIYA  nair", '"Nair, Priya"'])
def test_people_can_be_named(factory, import_rows, people, name):
    import_rows(f",Margaret Chen,{name},08/03/2027,9:00,11:00")

    [shift] = list_shifts(factory)
    assert (shift.client_id, shift.worker_id) == (people["C1"].id, people["U1"].id)


def test_ambiguous_name_is_refused(factory, office):
    factory.create_user(Role.WORKER, display_name="Priya Nair")

    error = office.get_import_error("shifts", build_roster(",C1,Priya Nair,8/3/27,9am,1pm"))

    assert error["message"] == "'Priya Nair' matches 2 records; use the external id."


def test_shift_without_an_id_matches_on_client_worker_and_start(import_rows):
    import_rows(MONDAY, TUESDAY)

    result = import_rows(MONDAY.replace("11:00", "12:00"), TUESDAY, TUESDAY.replace("U1", "U2"))

    assert get_changed_counts(result) == {"updated": 1, "unchanged": 1, "created": 1}


def test_two_vacant_shifts_at_one_time_stay_two(import_rows):
    rows = [",C1,,08/03/2027,9:00,11:00", ",C1,,08/03/2027,9:00,13:00"]
    import_rows(*rows)

    assert get_changed_counts(import_rows(*reversed(rows))) == {"unchanged": 2}


def test_repeated_row_names_the_first_one(office):
    error = office.get_import_error("shifts", build_roster(MONDAY, MONDAY))

    assert (error["row"], error["message"]) == (3, "Row 2 has the same client, worker and start.")


def test_ids_can_be_added_to_a_roster_later(factory, import_rows):
    import_rows(MONDAY)

    import_rows(f"S1{MONDAY}")

    assert [shift.external_id for shift in list_shifts(factory)] == ["S1"]


def test_shift_that_the_file_lacks_stays_by_default(factory, import_rows):
    import_rows(MONDAY, TUESDAY)

    import_rows(TUESDAY)

    assert [shift.cancelled_at for shift in list_shifts(factory)] == [None, None]


def test_replace_range_covers_whole_local_days(factory, import_rows):
    starts = ["07/03/2027,23:59", "08/03/2027,0:00", "14/03/2027,23:59", "15/03/2027,0:00"]
    import_rows(*(f",C1,U1,{start},6:00" for start in starts))

    import_rows(",C1,U1,20/03/2027,9:00,11:00", **REPLACE_WEEK)

    cancellations = [shift.cancelled_at is not None for shift in list_shifts(factory)]
    assert cancellations == [False, True, True, False, False]


def test_replacing_again_changes_nothing(import_rows):
    import_rows(MONDAY, TUESDAY)
    import_rows(TUESDAY, **REPLACE_WEEK)

    assert get_changed_counts(import_rows(TUESDAY, **REPLACE_WEEK)) == {"unchanged": 1}


def test_replace_range_keeps_a_started_shift(factory, import_rows, coordinator):
    import_rows(MONDAY, TUESDAY)
    shift = list_shifts(factory)[0]
    factory.create(
        ShiftCorrection,
        shift_id=shift.id,
        worker_id=shift.worker_id,
        coordinator_id=coordinator.id,
        clock_in_at=shift.start_at,
        reason="Flat battery",
        created_at=get_now(),
    )
    factory.update_shift(shift)

    result = import_rows(TUESDAY, **REPLACE_WEEK)

    assert factory.reload(shift).cancelled_at is None
    assert [item["reason"] for item in result["differences"]] == ["clock_evidence"]


def test_file_without_rows_cannot_cancel_a_week(factory, office, import_rows):
    import_rows(MONDAY)

    result = office.import_file("shifts", build_roster(), **REPLACE_WEEK)

    assert (result["status"], list_shifts(factory)[0].cancelled_at) == ("failed", None)


def test_stale_row_without_an_id_does_not_undo_an_approved_reschedule(factory, import_rows):
    import_rows(MONDAY)
    [shift] = list_shifts(factory)
    approve_request(factory, shift, moved_by=timedelta(days=1))

    result = import_rows(MONDAY, **REPLACE_WEEK)

    assert get_changed_counts(result) == {"unchanged": 1}
    assert result["differences"][0]["storedValue"] == "2027-03-09T09:00:00+11:00"


def test_replace_range_keeps_a_shift_that_a_request_moved_into_it(factory, import_rows):
    import_rows(",C1,U1,07/03/2027,9:00,11:00")
    [shift] = list_shifts(factory)
    approve_request(factory, shift, moved_by=timedelta(days=1))

    import_rows(TUESDAY, **REPLACE_WEEK)

    assert factory.reload(shift).cancelled_at is None


def test_dry_run_shows_the_changes_without_making_them(factory, import_rows):
    import_rows(MONDAY, TUESDAY)
    row_values = [(shift.end_at, shift.cancelled_at) for shift in list_shifts(factory)]

    result = import_rows(TUESDAY.replace("11:00", "12:00"), dryRun="true", **REPLACE_WEEK)

    cancellation, update = result["changes"]
    assert cancellation["values"]["startAt"] == "2027-03-08T09:00:00+11:00"
    assert (update["row"], update["values"]) == (2, {"endAt": "2027-03-09T12:00:00+11:00"})
    assert [(shift.end_at, shift.cancelled_at) for shift in list_shifts(factory)] == row_values
