from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.api import get_now
from tests.portal.builders import build_request, create_request, get_error, send_request
from tests.shared_cases import get_case_name, load_cases
from verandah.change_requests.rules import can_request_change
from verandah.models.change_requests import ChangeRequest
from verandah.models.clients import Permission
from verandah.models.notifications import Notification
from verandah.models.shifts import Shift, ShiftStatus


@pytest.mark.parametrize("case", load_cases("change-request-notice.json"), ids=get_case_name)
def test_notice_rule(case):
    start_at, now = (datetime.fromisoformat(case[key]) for key in ("startAt", "now"))
    shift = Shift(status=ShiftStatus(case["status"]), start_at=start_at)

    assert can_request_change(shift, now) == case["isAllowed"]


def test_request_for_a_visit_in_3_days_is_pending(participant_api, visit):
    create_request(participant_api, visit)

    [change_request] = participant_api.pull()["changed"]["changeRequests"]
    assert (change_request["shiftId"], change_request["status"]) == (str(visit.id), "pending")


def test_second_request_is_refused(participant_api, visit):
    create_request(participant_api, visit)

    assert get_error(send_request(participant_api, visit, "cancel")) == (409, "request_pending")


def test_simultaneous_requests_leave_one_pending(factory, sign_in_nominee, visit):
    apis = [sign_in_nominee() for _ in range(4)]

    with ThreadPoolExecutor(len(apis)) as executor:
        responses = list(executor.map(lambda api: send_request(api, visit), apis))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(factory.list_records(ChangeRequest)) == 1


def test_database_refuses_a_second_pending_request(factory, participant, participant_api, visit):
    create_request(participant_api, visit)

    with pytest.raises(IntegrityError, match="uq_change_requests_pending"):
        factory.create(
            ChangeRequest,
            shift_id=visit.id,
            client_id=visit.client_id,
            requester_id=participant.id,
            kind="cancel",
            original_start=visit.start_at,
            original_end=visit.end_at,
            reason="Away",
            created_at=get_now(),
        )


def test_retry_after_a_lost_response_notifies_once(factory, coordinator, participant_api, visit):
    body = build_request(visit)
    participant_api.post("/change-requests", json=body)

    assert participant_api.post("/change-requests", json=body).status_code == 201
    assert len(factory.list_records(Notification, user_id=coordinator.id)) == 1


def test_reused_id_with_other_values_is_a_conflict(participant_api, visit):
    request_id = str(uuid4())
    create_request(participant_api, visit, id=request_id)

    response = send_request(participant_api, visit, "cancel", id=request_id)

    assert get_error(response) == (409, "conflict")


def test_visit_in_12_hours_is_refused(factory, worker, client, participant_api):
    visit = factory.create_shift(worker, client, starts_in=timedelta(hours=12))

    assert get_error(send_request(participant_api, visit)) == (409, "visit_too_soon")


def test_visit_that_moved_since_the_phone_synced_is_refused(factory, participant_api, visit):
    factory.update_shift(visit, start_at=visit.start_at - timedelta(hours=1))

    assert get_error(send_request(participant_api, visit, "cancel")) == (409, "visit_changed")


def test_cancelled_visit_is_refused(factory, participant_api, visit):
    factory.update_shift(visit, cancelled_at=get_now())

    assert get_error(send_request(participant_api, visit)) == (409, "visit_changed")


@pytest.mark.parametrize(
    "overrides",
    [
        {"reason": "  "},
        {"reason": "x" * 2001},
        {"proposedEnd": None},
        {"proposedEnd": "2020-01-01T09:00:00+11:00"},
        {"proposedEnd": "2900-01-01T09:00:00+11:00"},
    ],
    ids=["blank reason", "long reason", "no end", "end before start", "centuries long"],
)
def test_invalid_request_is_refused(participant_api, visit, overrides):
    response = send_request(participant_api, visit, **overrides)

    assert get_error(response) == (422, "validation_failed")


def test_proposal_longer_than_a_rostered_shift_can_be_is_refused(participant_api, visit):
    end_at = visit.start_at + timedelta(days=7, minutes=1)
    times = {"proposedStart": visit.start_at.isoformat(), "proposedEnd": end_at.isoformat()}

    assert get_error(send_request(participant_api, visit, **times)) == (422, "validation_failed")


def test_proposed_time_in_the_past_is_refused(participant_api, visit):
    times = {"proposedStart": "2020-01-01T09:00:00Z", "proposedEnd": "2020-01-01T10:00:00Z"}

    assert get_error(send_request(participant_api, visit, **times)) == (422, "proposed_time_passed")


def test_proposing_the_current_time_is_refused(participant_api, visit):
    times = {"proposedStart": visit.start_at.isoformat(), "proposedEnd": visit.end_at.isoformat()}

    response = send_request(participant_api, visit, **times)

    assert get_error(response) == (422, "proposed_time_unchanged")


def test_nominee_needs_the_permission_to_request(sign_in_nominee, visit):
    api = sign_in_nominee(Permission.REQUEST_CHANGES)

    assert get_error(send_request(api, visit)) == (403, "permission_denied")


def test_nominee_needs_the_permission_to_withdraw(participant_api, sign_in_nominee, visit):
    path = create_request(participant_api, visit)

    response = sign_in_nominee(Permission.REQUEST_CHANGES).post(f"{path}/withdraw")

    assert get_error(response) == (403, "permission_denied")


def test_unlinked_clients_visit_is_not_found(factory, worker, participant_api):
    visit = factory.create_shift(worker, factory.create_client(), starts_in=timedelta(days=3))

    assert send_request(participant_api, visit).status_code == 404


def test_withdrawal_allows_a_new_request(participant_api, visit):
    path = create_request(participant_api, visit)

    assert participant_api.post(f"{path}/withdraw").json["status"] == "withdrawn"
    assert send_request(participant_api, visit).status_code == 201


def test_decided_request_cannot_be_withdrawn(participant_api, coordinator_api, visit):
    path = create_request(participant_api, visit)
    coordinator_api.post(f"{path}/approve", json={})

    assert get_error(participant_api.post(f"{path}/withdraw")) == (409, "request_closed")
