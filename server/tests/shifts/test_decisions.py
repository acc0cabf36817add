from uuid import uuid4

import pytest

from tests.api import SITE_LAT, SITE_LNG, build_clock_item, get_now
from tests.shifts.builders import (
    HOUR,
    accept_reviews,
    build_time_request_item,
    build_worked_items,
    correct_times,
    list_pending_reasons,
    list_reviews,
    read_shift,
)
from verandah.models.notifications import Notification
from verandah.models.shifts import ClockEvent
from verandah.models.users import Role
from verandah.shifts.tasks import mark_missed_shifts


@pytest.fixture
def missed_shifts(factory, worker, client):
    shifts = [factory.create_shift(worker, client, starts_in=-hours * HOUR) for hours in (3, 6)]
    factory.run_job(mark_missed_shifts)
    return shifts


def test_several_reviews_are_accepted_at_once(coordinator_api, missed_shifts):
    response = accept_reviews(coordinator_api, list_reviews(coordinator_api))

    assert response.status_code == 204
    assert list_reviews(coordinator_api) == []


def test_accepted_missed_shift_stays_missed(factory, coordinator_api, missed_shifts):
    accept_reviews(coordinator_api, list_reviews(coordinator_api))

    assert factory.reload(missed_shifts[0]).status == "missed"


def test_nothing_is_accepted_if_one_review_has_changed(worker_api, coordinator_api, missed_shifts):
    items = list_reviews(coordinator_api)
    worker_api.push(build_time_request_item(missed_shifts[0]))

    response = accept_reviews(coordinator_api, items)

    assert response.json["code"] == "review_changed"
    assert len(list_reviews(coordinator_api)) == 2


def test_unseen_second_request_is_not_accepted(worker_api, coordinator_api, past_shift):
    worker_api.push(build_time_request_item(past_shift))
    items = list_reviews(coordinator_api)
    worker_api.push(build_time_request_item(past_shift, clockOutAt=get_now().isoformat()))

    assert accept_reviews(coordinator_api, items).status_code == 409


def test_accepting_a_request_records_its_times(factory, worker_api, coordinator_api, past_shift):
    worker_api.push(build_time_request_item(past_shift))

    accept_reviews(coordinator_api, list_reviews(coordinator_api))

    stored = factory.reload(past_shift)
    assert stored.status == "completed"
    assert (stored.clock_in_at, stored.clock_out_at) == (past_shift.start_at, past_shift.end_at)


def test_accepting_work_on_a_moved_shift_completes_it(
    factory, worker_api, coordinator_api, past_shift
):
    factory.update_shift(past_shift, start_at=get_now() + HOUR, end_at=get_now() + 3 * HOUR)
    worker_api.push(*build_worked_items(past_shift))

    accept_reviews(coordinator_api, list_reviews(coordinator_api))

    stored = factory.reload(past_shift)
    assert (stored.status, stored.clock_in_at) == ("completed", past_shift.start_at)


def test_requested_start_after_the_clock_out_is_not_accepted(
    worker_api, coordinator_api, past_shift
):
    late_start = (past_shift.end_at + HOUR / 2).isoformat()
    worker_api.push(
        *build_worked_items(past_shift),
        build_time_request_item(past_shift, clockInAt=late_start, clockOutAt=None),
    )

    assert accept_reviews(coordinator_api, list_reviews(coordinator_api)).status_code == 422


def test_other_teams_coordinator_cannot_accept(coordinator_api, other_team_api, missed_shifts):
    assert accept_reviews(other_team_api, list_reviews(coordinator_api)).status_code == 404


def test_correction_replaces_the_shifts_times(factory, worker_api, coordinator_api, past_shift):
    worker_api.push(*build_worked_items(past_shift))

    correct_times(coordinator_api, past_shift, clockOutAt=(past_shift.start_at + HOUR).isoformat())

    assert factory.reload(past_shift).clock_out_at == past_shift.start_at + HOUR


def test_correction_keeps_the_original_events(factory, worker_api, coordinator_api, past_shift):
    worker_api.push(*build_worked_items(past_shift))

    correct_times(coordinator_api, past_shift, clockOutAt=(past_shift.start_at + HOUR).isoformat())

    [event] = factory.list_records(ClockEvent, kind="clock_out")
    assert event.occurred_at == past_shift.end_at


def test_correction_closes_the_review_that_it_names(worker_api, coordinator_api, past_shift):
    worker_api.push(build_time_request_item(past_shift))
    version = read_shift(coordinator_api, past_shift)["review"]["version"]

    correct_times(coordinator_api, past_shift, reviewVersion=version)

    assert read_shift(coordinator_api, past_shift)["review"]["status"] == "corrected"


def test_correction_leaves_an_unseen_review_open(worker_api, coordinator_api, past_shift):
    worker_api.push(build_time_request_item(past_shift))

    correct_times(coordinator_api, past_shift)

    assert list_pending_reasons(coordinator_api) == [["time_correction"]]


def test_correction_notifies_the_worker(factory, worker, coordinator_api, past_shift):
    correct_times(coordinator_api, past_shift)

    [notification] = factory.list_records(Notification, user_id=worker.id)
    assert notification.kind == "shift_times_corrected"


def test_worker_pulls_the_reason_for_a_correction(worker_api, coordinator_api, past_shift):
    correct_times(coordinator_api, past_shift, reason="Agreed by phone.")

    assert worker_api.pull()["changed"]["shiftCorrections"][0]["reason"] == "Agreed by phone."


def test_correction_requires_a_reason(coordinator_api, past_shift):
    assert correct_times(coordinator_api, past_shift, reason=" ").status_code == 422


def test_correction_into_the_future_is_refused(coordinator_api, shift):
    assert correct_times(coordinator_api, shift).json["code"] == "time_in_future"


def test_correction_for_an_unassigned_worker_is_refused(factory, coordinator_api, past_shift):
    other_id = str(factory.create_user(Role.WORKER).id)

    assert correct_times(coordinator_api, past_shift, workerId=other_id).status_code == 404


def test_other_teams_coordinator_cannot_correct(other_team_api, past_shift):
    assert correct_times(other_team_api, past_shift).status_code == 404


def test_other_organisation_cannot_read_the_shift(other_factory, shift):
    other_api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert other_api.get(f"/team/shifts/{shift.id}").status_code == 404


def set_site(api, shift, clock_event_id):
    return api.post(f"/team/shifts/{shift.id}/site", json={"clockEventId": clock_event_id})


def test_missing_site_is_set_from_a_clock_in(factory, worker_api, coordinator_api, client, shift):
    factory.update(client, site_lat=None, site_lng=None)
    worker_api.push(build_clock_item(shift, distance_m=0))

    set_site(coordinator_api, shift, read_shift(coordinator_api, shift)["siteEventId"])

    stored = factory.reload(client)
    assert (stored.site_lat, stored.site_lng) == (SITE_LAT, SITE_LNG)


def test_existing_site_is_not_replaced(worker_api, coordinator_api, shift):
    item = build_clock_item(shift, distance_m=800)
    worker_api.push(item)

    assert set_site(coordinator_api, shift, item["recordId"]).json["code"] == "site_not_settable"


def test_outing_cannot_set_the_site(factory, worker_api, coordinator_api, client, shift):
    factory.update(client, site_lat=None, site_lng=None)
    factory.update_shift(shift, address="Aquatic centre")
    item = build_clock_item(shift)
    worker_api.push(item)

    assert set_site(coordinator_api, shift, item["recordId"]).status_code == 409


def test_unknown_clock_event_cannot_set_the_site(coordinator_api, shift):
    assert set_site(coordinator_api, shift, str(uuid4())).status_code == 404
