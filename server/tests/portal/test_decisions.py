from datetime import datetime, timedelta

import pytest

from tests.api import get_now, record_queries
from tests.portal.builders import DELAY, create_request, get_error
from verandah.change_requests.rules import find_approval_blocker
from verandah.models.change_requests import ChangeRequest
from verandah.models.notifications import Notification
from verandah.models.teams import Team
from verandah.models.users import Role


@pytest.fixture
def path(coordinator, participant_api, visit):
    """A pending request to reschedule `visit`."""
    return create_request(participant_api, visit)


@pytest.fixture
def clash(factory, worker, visit):
    return factory.create_shift(worker, factory.create_client(), start_at=visit.start_at + DELAY)


def list_notification_kinds(factory, user):
    return [record.kind for record in factory.list_records(Notification, user_id=user.id)]


def test_new_request_notifies_the_coordinator(factory, coordinator, path):
    assert list_notification_kinds(factory, coordinator) == ["change_requested"]


def test_coordinator_lists_only_pending_requests(participant_api, coordinator_api, visit, path):
    participant_api.post(f"{path}/withdraw")
    create_request(participant_api, visit, "cancel")

    [item] = coordinator_api.get("/change-requests?status=pending").json["items"]

    assert (item["kind"], item["clientName"]) == ("cancel", "Margaret Chen")


def test_query_count_does_not_grow_with_the_list(
    factory, worker, client, sign_in_nominee, coordinator_api, path
):
    with record_queries() as short_list_queries:
        coordinator_api.get("/change-requests")
    for _ in range(3):
        create_request(sign_in_nominee(), factory.create_shift(worker, client, timedelta(days=5)))

    with record_queries() as long_list_queries:
        coordinator_api.get("/change-requests")

    assert len(long_list_queries) == len(short_list_queries)


def test_approval_moves_the_workers_shift(coordinator_api, worker_api, visit, path):
    coordinator_api.post(f"{path}/approve", json={})

    [shift] = worker_api.pull()["changed"]["shifts"]
    assert datetime.fromisoformat(shift["startAt"]) == visit.start_at + DELAY
    assert datetime.fromisoformat(shift["endAt"]) == visit.end_at + DELAY


def test_approval_notifies_the_worker_and_the_requester(
    factory, coordinator_api, worker, participant, path
):
    coordinator_api.post(f"{path}/approve", json={})

    assert list_notification_kinds(factory, worker) == ["shift_moved"]
    assert list_notification_kinds(factory, participant) == ["change_request_approved"]


def test_approved_cancellation_cancels_the_shift(factory, participant_api, coordinator_api, visit):
    path = create_request(participant_api, visit, "cancel")

    coordinator_api.post(f"{path}/approve", json={})

    assert factory.reload(visit).status == "cancelled"


def test_approving_another_kind_leaves_the_shift(factory, participant_api, coordinator_api, visit):
    path = create_request(participant_api, visit, "other")

    assert coordinator_api.post(f"{path}/approve", json={}).json["status"] == "approved"
    stored_visit = factory.reload(visit)
    assert (stored_visit.status, stored_visit.start_at) == ("scheduled", visit.start_at)


def test_requester_reads_the_note_of_a_declined_request(participant_api, coordinator_api, path):
    coordinator_api.post(f"{path}/decline", json={"note": "Nobody is free then."})

    [record] = participant_api.pull()["changed"]["changeRequests"]
    assert (record["status"], record["responseNote"]) == ("declined", "Nobody is free then.")


def test_declining_needs_a_note(coordinator_api, path):
    assert coordinator_api.post(f"{path}/decline", json={"note": " "}).status_code == 422


def test_review_warns_of_a_clash(coordinator_api, path, clash):
    assert [shift["id"] for shift in coordinator_api.get(path).json["clashes"]] == [str(clash.id)]


def test_adjacent_shift_is_no_clash(factory, coordinator_api, worker, client, visit, path):
    factory.create_shift(worker, client, start_at=visit.end_at + DELAY)

    assert coordinator_api.get(path).json["clashes"] == []


def test_unseen_clash_prevents_approval(factory, coordinator_api, visit, path, clash):
    assert get_error(coordinator_api.post(f"{path}/approve", json={})) == (409, "roster_clash")
    assert factory.reload(visit).start_at == visit.start_at


def test_accepted_clash_allows_approval(coordinator_api, path, clash):
    response = coordinator_api.post(f"{path}/approve", json={"acceptedClashIds": [str(clash.id)]})

    assert response.json["status"] == "approved"


@pytest.mark.parametrize("column", ["start_at", "end_at", "cancelled_at"])
def test_changed_visit_prevents_approval(factory, coordinator_api, visit, path, column):
    factory.update_shift(visit, **{column: visit.start_at + timedelta(minutes=30)})

    assert get_error(coordinator_api.post(f"{path}/approve", json={})) == (409, "visit_changed")


def test_started_visit_prevents_approval(factory, visit, path):
    [change_request] = factory.list_records(ChangeRequest)

    assert find_approval_blocker(change_request, visit, now=visit.start_at) == "visit_started"


def test_passed_proposed_time_prevents_approval(factory, coordinator_api, path):
    [change_request] = factory.list_records(ChangeRequest)
    factory.update(change_request, proposed_start=get_now() - timedelta(minutes=1))

    assert coordinator_api.get(path).json["approvalBlocker"] == "proposed_time_passed"


def test_withdrawn_request_cannot_be_approved(participant_api, coordinator_api, path):
    participant_api.post(f"{path}/withdraw")

    assert get_error(coordinator_api.post(f"{path}/approve", json={})) == (409, "request_closed")


def test_another_teams_coordinator_cannot_decide(factory, path):
    other_coordinator = factory.create_user(Role.COORDINATOR, factory.create(Team, name="Other"))

    assert factory.sign_in(other_coordinator).post(f"{path}/approve", json={}).status_code == 404


def test_requester_cannot_approve(participant_api, path):
    assert participant_api.post(f"{path}/approve", json={}).status_code == 403
