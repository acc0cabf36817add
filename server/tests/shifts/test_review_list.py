from datetime import datetime
from uuid import uuid4

import pytest

from tests.api import build_clock_item, build_note_item, get_now, record_queries
from tests.shifts.builders import (
    HOUR,
    accept_reviews,
    build_confirmation_item,
    build_time_request_item,
    build_unconfirmed_item,
    build_worked_items,
    list_pending_reasons,
    list_reviews,
    read_shift,
)
from verandah.models.notes import Note
from verandah.models.users import Role
from verandah.shifts.tasks import mark_missed_shifts, review_missing_clock_outs


def test_shift_with_two_problems_has_one_row(worker_api, coordinator_api, past_shift):
    worker_api.push(
        build_clock_item(past_shift, occurred_at=past_shift.start_at, distance_m=800),
        build_time_request_item(past_shift),
    )

    assert list_pending_reasons(coordinator_api) == [["time_correction", "outside_site"]]


def test_pages_follow_urgency_and_then_the_newest(
    factory, worker, client, worker_api, coordinator_api, past_shift
):
    factory.run_job(mark_missed_shifts)
    older, absent, newer = (factory.create_shift(worker, client) for _ in range(3))
    worker_api.push(build_clock_item(older, distance_m=800))
    worker_api.push(build_unconfirmed_item(absent, outcome="client_absent"))
    worker_api.push(build_clock_item(newer, distance_m=800))

    pages = [coordinator_api.get("/team/shift-reviews?limit=1").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(coordinator_api.get(f"/team/shift-reviews?limit=1&cursor={cursor}").json)

    shift_ids = [item["shift"]["id"] for page in pages for item in page["items"]]
    assert shift_ids == [str(shift.id) for shift in (absent, past_shift, newer, older)]


@pytest.mark.parametrize("cursor", ["", "1", f"1_{uuid4()}", f"{'9' * 30}_1_{uuid4()}"], ids=len)
def test_malformed_cursor_is_refused(coordinator_api, cursor):
    assert coordinator_api.get(f"/team/shift-reviews?cursor={cursor}").status_code == 422


def test_row_has_the_flagged_distance_and_reason(worker_api, coordinator_api, shift):
    worker_api.push(build_clock_item(shift, distance_m=800, reason="At the pool"))

    event = list_reviews(coordinator_api)[0]["flaggedEvent"]

    assert (event["distanceM"], event["reason"]) == (800, "At the pool")


def test_missed_shift_has_the_workers_last_sync_time(
    factory, worker_api, coordinator_api, past_shift
):
    before_sync = get_now()
    worker_api.pull()
    factory.run_job(mark_missed_shifts)

    worker = list_reviews(coordinator_api)[0]["worker"]

    assert before_sync <= datetime.fromisoformat(worker["lastSyncAt"]) <= get_now()


def test_late_sync_clears_a_missed_review(factory, worker_api, coordinator_api, past_shift):
    factory.run_job(mark_missed_shifts)

    worker_api.push(*build_worked_items(past_shift))

    assert list_reviews(coordinator_api) == []


def test_cancellation_clears_a_missed_review(factory, coordinator_api, past_shift):
    factory.run_job(mark_missed_shifts)

    factory.update_shift(past_shift, cancelled_at=get_now())

    assert list_reviews(coordinator_api) == []


def test_reassignment_after_a_clock_in_opens_a_review(factory, worker_api, coordinator_api, shift):
    worker_api.push(build_clock_item(shift))

    factory.update_shift(shift, worker_id=factory.create_user(Role.WORKER).id)

    assert list_pending_reasons(coordinator_api) == [["shift_changed"]]


def test_cancellation_after_a_clock_in_opens_a_review(factory, worker_api, coordinator_api, shift):
    worker_api.push(build_clock_item(shift))

    factory.update_shift(shift, cancelled_at=get_now())

    assert list_pending_reasons(coordinator_api) == [["shift_changed"]]


def test_reopened_review_omits_accepted_reasons(factory, worker_api, coordinator_api, shift):
    worker_api.push(build_clock_item(shift, distance_m=800))
    accept_reviews(coordinator_api, list_reviews(coordinator_api))

    factory.run_job(review_missing_clock_outs, shift.end_at + 4 * HOUR)

    assert list_pending_reasons(coordinator_api) == [["no_clock_out"]]


def test_coordinator_pulls_open_reviews(factory, coordinator_api, past_shift):
    factory.run_job(mark_missed_shifts)

    [review] = coordinator_api.pull()["changed"]["shiftReviews"]

    assert review["shiftId"] == str(past_shift.id)


def test_other_teams_coordinator_sees_no_review(factory, other_team_api, past_shift):
    factory.run_job(mark_missed_shifts)

    assert list_reviews(other_team_api) == []


def test_worker_may_not_list_reviews(worker_api):
    assert worker_api.get("/team/shift-reviews").status_code == 403


def test_query_count_is_independent_of_the_review_count(
    factory, coordinator_api, client, past_shift
):
    factory.run_job(mark_missed_shifts)
    with record_queries() as few_queries:
        list_reviews(coordinator_api)
    for _ in range(10):
        factory.create_shift(factory.create_user(Role.WORKER), client, starts_in=-3 * HOUR)
    factory.run_job(mark_missed_shifts)

    with record_queries() as many_queries:
        list_reviews(coordinator_api)

    assert len(many_queries) == len(few_queries)


@pytest.mark.parametrize("change", ["reassigned", "cancelled"])
class TestShiftChangedDuringOfflineWork:
    @pytest.fixture(autouse=True)
    def sync_after_the_change(self, factory, worker_api, past_shift, change):
        if change == "cancelled":
            factory.update_shift(past_shift, cancelled_at=past_shift.start_at + HOUR)
        else:
            factory.update_shift(past_shift, worker_id=factory.create_user(Role.WORKER).id)
        worker_api.push(
            *build_worked_items(past_shift),
            build_note_item(past_shift),
            build_confirmation_item(past_shift),
        )

    def test_note_is_stored(self, factory, past_shift):
        assert len(factory.list_records(Note, shift_id=past_shift.id)) == 1

    def test_review_names_the_worker_who_did_the_work(self, coordinator_api, worker):
        [item] = list_reviews(coordinator_api)

        assert item["review"]["pendingReasons"] == ["shift_changed"]
        assert item["evidenceAuthor"]["id"] == str(worker.id)

    def test_clock_events_are_kept_after_acceptance(self, coordinator_api, past_shift):
        assert accept_reviews(coordinator_api, list_reviews(coordinator_api)).status_code == 204

        events = read_shift(coordinator_api, past_shift)["clockEvents"]
        times = [datetime.fromisoformat(event["occurredAt"]) for event in events]
        assert times == [past_shift.start_at, past_shift.end_at]
