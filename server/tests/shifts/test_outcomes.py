from decimal import Decimal

import pytest

from tests.api import record_queries
from tests.shifts.builders import (
    HOUR,
    build_confirmation_item,
    build_task_item,
    build_time_request_item,
    build_unconfirmed_item,
    list_pending_reasons,
    read_shift,
)
from verandah.models.shift_evidence import ShiftConfirmation, TaskOutcome
from verandah.models.users import Role

BUILDERS = [build_task_item, build_confirmation_item, build_time_request_item]


def test_task_outcome_is_pulled_with_its_reason(worker_api, shift):
    worker_api.push(build_task_item(shift, isDone=False, reason="The machine is broken."))

    [outcome] = worker_api.pull()["changed"]["taskOutcomes"]

    assert (outcome["isDone"], outcome["reason"]) == (False, "The machine is broken.")


def test_repeated_task_outcome_is_stored_once(factory, worker_api, shift):
    item = build_task_item(shift)
    worker_api.push(item)

    assert worker_api.push_statuses(item) == ["ok"]
    assert len(factory.list_records(TaskOutcome)) == 1


def test_both_distances_are_stored_exactly(factory, worker_api, shift):
    worker_api.push(build_confirmation_item(shift, travelToClientKm=12.3, travelWithClientKm=0.7))

    [stored] = factory.list_records(ShiftConfirmation)

    assert stored.travel_to_client_km == Decimal("12.3")
    assert stored.travel_with_client_km == Decimal("0.7")


def test_coordinator_reads_the_signature(worker_api, coordinator_api, shift):
    worker_api.push(build_confirmation_item(shift, method="signature", signature="M1 2L30 40"))

    assert read_shift(coordinator_api, shift)["confirmations"][0]["signature"] == "M1 2L30 40"


@pytest.mark.parametrize(
    "overrides",
    [
        {"travelToClientKm": -1},
        {"travelWithClientKm": 2000.1},
        {"confirmerName": " "},
        {"method": "signature"},
        {"method": "signature", "signature": "<script>"},
        {"signature": "M1 2L3 4"},
        {"outcome": "client_absent"},
    ],
    ids=str,
)
def test_invalid_confirmation_is_rejected(worker_api, shift, overrides):
    [result] = worker_api.push(build_confirmation_item(shift, **overrides))

    assert result["code"] == "validation_failed"


def test_unconfirmed_shift_requires_a_reason(worker_api, shift):
    assert worker_api.push_statuses(build_unconfirmed_item(shift, reason=None)) == ["rejected"]


def test_absent_client_opens_a_review(worker_api, coordinator_api, shift):
    worker_api.push(build_unconfirmed_item(shift, outcome="client_absent"))

    assert list_pending_reasons(coordinator_api) == [["client_absent"]]


def test_ordinary_confirmation_opens_no_review(worker_api, coordinator_api, shift):
    assert worker_api.push_statuses(build_confirmation_item(shift)) == ["ok"]
    assert list_pending_reasons(coordinator_api) == []


def test_time_request_opens_a_review(worker_api, coordinator_api, past_shift):
    worker_api.push(build_time_request_item(past_shift))

    assert list_pending_reasons(coordinator_api) == [["time_correction"]]


def test_time_request_alone_changes_no_time(factory, worker_api, past_shift):
    assert worker_api.push_statuses(build_time_request_item(past_shift)) == ["ok"]
    assert factory.reload(past_shift).clock_in_at is None


def test_time_request_that_ends_before_it_starts_is_rejected(worker_api, past_shift):
    item = build_time_request_item(past_shift, clockOutAt=(past_shift.start_at - HOUR).isoformat())

    assert worker_api.push_statuses(item) == ["rejected"]


@pytest.mark.parametrize("build_evidence", BUILDERS)
def test_unassigned_worker_cannot_add_evidence(factory, shift, build_evidence):
    other_api = factory.sign_in(factory.create_user(Role.WORKER))

    [result] = other_api.push(build_evidence(shift))

    assert result["code"] == "not_found"


def test_next_worker_does_not_pull_the_previous_workers_outcomes(factory, worker_api, shift):
    worker_api.push(build_task_item(shift))
    next_worker = factory.create_user(Role.WORKER)
    factory.update_shift(shift, worker_id=next_worker.id)

    assert factory.sign_in(next_worker).pull_ids("taskOutcomes") == set()


def test_query_count_is_independent_of_the_outcome_count(worker_api, shift):
    with record_queries() as few_queries:
        worker_api.push(*(build_task_item(shift) for _ in range(5)))
    with record_queries() as many_queries:
        worker_api.push(*(build_task_item(shift) for _ in range(200)))

    assert len(many_queries) == len(few_queries)
