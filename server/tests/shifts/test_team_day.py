from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.api import record_queries
from verandah.models.shifts import ShiftStatus
from verandah.models.users import Role

NOON = datetime(2027, 3, 10, 12, tzinfo=ZoneInfo("Australia/Sydney"))


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOON.timestamp(), tick=False):
        yield


@pytest.fixture
def add_shift(factory, worker, client):
    def create_shift(minutes_from_noon, status=ShiftStatus.SCHEDULED):
        start_at = NOON + timedelta(minutes=minutes_from_noon)
        return str(factory.create_shift(worker, client, start_at=start_at, status=status).id)

    return create_shift


def read_day(api, **query):
    return api.get("/team/shifts", query_string={"day": "2027-03-10"} | query).json


def list_ids(day):
    return [item["shift"]["id"] for item in day["items"]]


def test_day_counts_each_kind_of_progress(coordinator_api, add_shift):
    add_shift(60)
    add_shift(-30)
    add_shift(-90, ShiftStatus.MISSED)
    add_shift(-30, ShiftStatus.IN_PROGRESS)
    add_shift(-300, ShiftStatus.COMPLETED)
    add_shift(60, ShiftStatus.CANCELLED)

    counts = read_day(coordinator_api)["counts"]

    assert counts == {"notStarted": 1, "late": 2, "inProgress": 1, "done": 1}


def test_shift_is_late_only_after_5_minutes(coordinator_api, add_shift):
    add_shift(-5)
    late_id = add_shift(-6)

    assert list_ids(read_day(coordinator_api, progress="late")) == [late_id]


def test_day_includes_a_shift_that_runs_past_midnight(coordinator_api, add_shift):
    add_shift(-14 * 60)
    overnight_id = add_shift(-13 * 60)
    add_shift(12 * 60)

    assert list_ids(read_day(coordinator_api)) == [overnight_id]


def test_pages_follow_the_start_time(coordinator_api, add_shift):
    third_id, first_id, second_id = add_shift(180), add_shift(60), add_shift(120)

    first_page = read_day(coordinator_api, limit=2)
    second_page = read_day(coordinator_api, limit=2, cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(second_page) == [first_id, second_id, third_id]


def test_vacant_shift_has_no_worker(factory, coordinator_api, shift):
    factory.update_shift(shift, worker_id=None)

    assert read_day(coordinator_api)["items"][0]["worker"] is None


def test_other_teams_shifts_are_omitted(other_team_api, add_shift):
    add_shift(60)

    assert read_day(other_team_api)["items"] == []


def test_query_count_is_independent_of_the_worker_count(factory, coordinator_api, client, shift):
    with record_queries() as few_queries:
        read_day(coordinator_api)
    for _ in range(10):
        factory.create_shift(factory.create_user(Role.WORKER), client)

    with record_queries() as many_queries:
        read_day(coordinator_api)

    assert len(many_queries) == len(few_queries)
