from datetime import timedelta

from tests.api import build_clock_item
from verandah.models.shifts import ReviewStatus, ShiftReview
from verandah.shifts.tasks import mark_missed_shifts, review_missing_clock_outs

SECOND = timedelta(seconds=1)


def test_shift_is_missed_60_minutes_after_its_start(factory, shift):
    factory.run_job(mark_missed_shifts, shift.start_at + timedelta(minutes=60))

    assert factory.reload(shift).status == "missed"


def test_shift_is_not_missed_a_second_earlier(factory, shift):
    factory.run_job(mark_missed_shifts, shift.start_at + timedelta(minutes=60) - SECOND)

    assert factory.reload(shift).status == "scheduled"


def test_missed_shift_opens_a_review(factory, shift):
    factory.run_job(mark_missed_shifts, shift.end_at)

    assert [review.reasons for review in factory.list_records(ShiftReview)] == [["missed"]]


def test_missing_clock_out_opens_a_review_4_hours_after_the_end(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift))

    factory.run_job(review_missing_clock_outs, shift.end_at + timedelta(hours=4))

    assert [review.reasons for review in factory.list_records(ShiftReview)] == [["no_clock_out"]]


def test_missing_clock_out_opens_no_review_a_second_earlier(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift))

    factory.run_job(review_missing_clock_outs, shift.end_at + timedelta(hours=4) - SECOND)

    assert factory.list_records(ShiftReview) == []


def test_job_never_invents_a_clock_out(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift))

    factory.run_job(review_missing_clock_outs, shift.end_at + timedelta(days=1))

    assert factory.reload(shift).clock_out_at is None


def test_job_does_not_reopen_an_accepted_review(factory, worker_api, shift):
    worker_api.push(build_clock_item(shift))
    factory.run_job(review_missing_clock_outs, shift.end_at + timedelta(hours=5))
    [review] = factory.list_records(ShiftReview)
    factory.update(review, status=ReviewStatus.ACCEPTED)

    factory.run_job(review_missing_clock_outs, shift.end_at + timedelta(hours=6))

    assert factory.reload(review).status == "accepted"
