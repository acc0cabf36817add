from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.portal.builders import build_feedback, get_error
from verandah.models.clients import Permission
from verandah.models.feedback import Feedback
from verandah.models.notifications import Notification
from verandah.models.teams import Team
from verandah.models.users import Role


@pytest.fixture
def path(coordinator, participant_api, client):
    return f"/feedback/{participant_api.post('/feedback', json=build_feedback(client)).json['id']}"


def test_feedback_reaches_the_coordinator(coordinator_api, path):
    [item] = coordinator_api.get("/feedback?isAcknowledged=false").json["items"]

    assert (item["kind"], item["authorName"]) == ("complaint", "Test Client")


def test_retry_notifies_the_coordinator_once(factory, coordinator, participant_api, client):
    body = build_feedback(client)

    participant_api.post("/feedback", json=body)
    participant_api.post("/feedback", json=body)

    assert len(factory.list_records(Notification, user_id=coordinator.id)) == 1


def test_concurrent_repeats_store_one_item(factory, participant, client):
    body = build_feedback(client)
    apis = [factory.sign_in(participant) for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda api: api.post("/feedback", json=body), apis))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(factory.list_records(Feedback)) == 1


def test_nominee_without_permissions_can_complain(sign_in_nominee, client):
    api = sign_in_nominee(*Permission)

    assert api.post("/feedback", json=build_feedback(client)).status_code == 201


def test_feedback_about_an_unlinked_client_is_not_found(factory, participant_api):
    body = build_feedback(factory.create_client())

    assert participant_api.post("/feedback", json=body).status_code == 404


def test_author_reads_the_reply(participant_api, coordinator_api, path):
    coordinator_api.post(f"{path}/acknowledge", json={"reply": "I will ring you today."})

    assert participant_api.get(path).json["reply"] == "I will ring you today."


def test_acknowledged_feedback_leaves_the_open_list(coordinator_api, path):
    coordinator_api.post(f"{path}/acknowledge", json={})

    assert coordinator_api.get("/feedback?isAcknowledged=false").json["items"] == []


def test_second_reply_does_not_replace_the_first(coordinator_api, path):
    coordinator_api.post(f"{path}/acknowledge", json={"reply": "First"})

    response = coordinator_api.post(f"{path}/acknowledge", json={"reply": "Second"})

    assert get_error(response) == (409, "feedback_acknowledged")


def test_nominee_cannot_read_the_clients_feedback(sign_in_nominee, path):
    assert sign_in_nominee().get(path).status_code == 404


def test_worker_cannot_read_feedback(worker_api, visit, path):
    assert worker_api.get(path).status_code == 403


def test_another_teams_coordinator_cannot_read_feedback(factory, path):
    other_coordinator = factory.create_user(Role.COORDINATOR, factory.create(Team, name="Other"))

    assert factory.sign_in(other_coordinator).get(path).status_code == 404
