from datetime import timedelta

import pytest

from tests.api import SITE_LAT, SITE_LNG, build_clock_item, build_note_item, get_now
from verandah.models.notes import Note
from verandah.models.shifts import ClockEvent, ShiftReview
from verandah.models.users import Role
from verandah.shifts.tasks import mark_missed_shifts


def list_open_reasons(factory):
    reviews = factory.list_records(ShiftReview, status="open")
    return [reason for review in reviews for reason in review.reasons]


def build_whole_shift(shift):
    return [
        build_clock_item(shift, "clock_in", shift.start_at),
        build_note_item(shift),
        build_clock_item(shift, "clock_out", shift.end_at),
    ]


def test_clock_in_returns_the_shift_status(worker_api, shift):
    [result] = worker_api.push(build_clock_item(shift))

    assert result["shiftStatus"] == "in_progress"


def test_clock_in_stores_the_distance_that_the_server_computes(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift, distance_m=120))

    stored_shift = factory.reload(shift)
    assert (stored_shift.location_flag, stored_shift.clock_in_distance_m) == ("ok", 120)


def test_clock_in_on_site_opens_no_review(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift))

    assert list_open_reasons(factory) == []


def test_clock_in_800_m_away_opens_a_review(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift, distance_m=800, reason="At the pool"))

    assert list_open_reasons(factory) == ["outside_site"]


def test_clock_in_without_a_fix_is_unavailable(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift, lat=None, lng=None, reason="No signal"))

    assert factory.reload(shift).location_flag == "unavailable"


def test_outing_coordinates_replace_the_clients(factory, worker, worker_api):
    client = factory.create_client(site_lat=-30, site_lng=150)
    shift = factory.create_shift(worker, client, site_lat=SITE_LAT, site_lng=SITE_LNG)

    worker_api.push(build_clock_item(shift))

    assert factory.reload(shift).clock_in_distance_m == 120


def test_clock_in_before_the_window_does_not_start_the_shift(factory, worker, client, worker_api):
    shift = factory.create_shift(worker, client, starts_in=timedelta(hours=2))

    [result] = worker_api.push(build_clock_item(shift))

    assert result["shiftStatus"] == "scheduled"
    assert list_open_reasons(factory) == ["outside_window"]


def test_clock_out_completes_the_shift(worker_api, shift):
    worker_api.push(build_clock_item(shift))

    [result] = worker_api.push(build_clock_item(shift, "clock_out"))

    assert result["shiftStatus"] == "completed"


def test_clock_out_requires_a_clock_in(worker_api, shift):
    [result] = worker_api.push(build_clock_item(shift, "clock_out"))

    assert (result["status"], result["code"]) == ("rejected", "clock_in_required")


def test_clock_in_to_another_workers_shift_is_not_found(factory, worker_api, client):
    shift = factory.create_shift(factory.create_user(Role.WORKER), client)

    [result] = worker_api.push(build_clock_item(shift))

    assert result["code"] == "not_found"


@pytest.mark.parametrize("change", ["cancelled", "reassigned", "moved"])
def test_offline_work_on_a_changed_shift_is_stored_for_review(
    factory, worker_api, past_shift, change
):
    values = {
        "cancelled": {"cancelled_at": get_now()},
        "reassigned": {"worker_id": factory.create_user(Role.WORKER).id},
        "moved": {
            "start_at": get_now() + timedelta(days=1),
            "end_at": get_now() + timedelta(days=2),
        },
    }
    factory.update_shift(past_shift, **values[change])

    worker_api.push(*build_whole_shift(past_shift))

    assert (len(factory.list_records(ClockEvent)), len(factory.list_records(Note))) == (2, 1)
    assert "shift_changed" in list_open_reasons(factory)


def test_cancellation_decides_the_status(factory, worker_api, shift):
    factory.update_shift(shift, cancelled_at=get_now())

    [result] = worker_api.push(build_clock_item(shift))

    assert result["shiftStatus"] == "cancelled"


def test_late_sync_turns_a_missed_shift_into_completed(factory, worker_api, past_shift):
    factory.run_job(mark_missed_shifts)

    worker_api.push(*build_whole_shift(past_shift))

    stored_shift = factory.reload(past_shift)
    assert (stored_shift.status, stored_shift.clock_in_at) == ("completed", past_shift.start_at)


def test_late_sync_clears_the_missed_review(factory, worker_api, past_shift):
    factory.run_job(mark_missed_shifts)

    worker_api.push(*build_whole_shift(past_shift))

    assert list_open_reasons(factory) == []


def test_corrected_time_from_a_fast_phone_is_plausible(factory, worker_api, shift):
    device_time = get_now() + timedelta(hours=2)

    worker_api.push(
        build_clock_item(shift, deviceTime=device_time.isoformat()), device_sent_at=device_time
    )

    assert list_open_reasons(factory) == []


def test_clock_changed_after_the_last_sync_opens_a_review(factory, worker_api, past_shift):
    item = build_clock_item(past_shift, occurred_at=past_shift.start_at)

    [result] = worker_api.push(item, device_sent_at=past_shift.start_at)

    assert result["status"] == "ok"
    assert list_open_reasons(factory) == ["implausible_time"]


def test_clock_change_that_the_phone_reports_opens_a_review(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift, clockChanged=True))

    assert list_open_reasons(factory) == ["implausible_time"]


def test_offline_clock_in_opens_a_review_if_the_shift_moved_to_a_housemate(
    factory, worker_api, past_shift
):
    factory.update_shift(past_shift, client_id=factory.create_client(full_name="Tom Lee").id)

    worker_api.push(build_clock_item(past_shift, occurred_at=past_shift.start_at))

    assert list_open_reasons(factory) == ["shift_changed"]
