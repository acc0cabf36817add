import pytest

from verandah.models.teams import Team
from verandah.models.users import Role


@pytest.fixture
def other_team(factory):
    return factory.create(Team, name="Other team")


def open_direct_conversation(api, user):
    return api.post("/conversations", json={"userId": str(user.id)})


def search_recipients(api, search=""):
    return api.get("/conversations/recipients", query_string={"search": search}).json


def test_both_users_open_the_same_conversation(worker, coordinator, worker_api, coordinator_api):
    first_response = open_direct_conversation(worker_api, coordinator)
    second_response = open_direct_conversation(coordinator_api, worker)

    assert first_response.json["id"] == second_response.json["id"]


def test_pull_names_the_other_member_before_any_message(coordinator, worker_api):
    open_direct_conversation(worker_api, coordinator)

    assert str(coordinator.id) in worker_api.pull_ids("people")


def test_coordinator_cannot_read_two_workers_conversation(factory, worker_api, coordinator_api):
    conversation = open_direct_conversation(worker_api, factory.create_user(Role.WORKER)).json

    assert coordinator_api.get(f"/conversations/{conversation['id']}/messages").status_code == 404


@pytest.mark.parametrize(
    ("role", "expected_status"), [(Role.COORDINATOR, 200), (Role.WORKER, 404), (Role.CLIENT, 404)]
)
def test_outside_their_teams_a_worker_reaches_only_coordinators(
    factory, other_team, worker_api, role, expected_status
):
    recipient = factory.create_user(role, other_team)

    assert open_direct_conversation(worker_api, recipient).status_code == expected_status


def test_client_cannot_open_a_direct_conversation(factory, worker):
    client_api = factory.sign_in(factory.create_user(Role.CLIENT))

    assert open_direct_conversation(client_api, worker).status_code == 403


def test_opened_client_conversation_enters_the_coordinators_pull(client, coordinator_api):
    coordinator_api.post("/conversations", json={"clientId": str(client.id)})

    assert str(client.id) in coordinator_api.pull_ids("conversations")


def test_request_without_a_recipient_is_invalid(worker_api):
    assert worker_api.post("/conversations", json={}).status_code == 422


def test_worker_is_offered_coordinators_then_teammates(factory, other_team, shift, worker_api):
    factory.create_user(Role.WORKER, display_name="Aisha")
    factory.create_user(Role.WORKER, other_team, display_name="Ben")
    factory.create_user(Role.COORDINATOR, display_name="Zoe")

    recipients = search_recipients(worker_api)

    assert [user["displayName"] for user in recipients["staff"]] == ["Zoe", "Aisha"]
    assert recipients["clients"] == []


@pytest.mark.parametrize(("search", "expected_count"), [("marg", 1), ("Tom", 0), ("%", 0)])
def test_coordinator_searches_clients_by_name(client, coordinator_api, search, expected_count):
    assert len(search_recipients(coordinator_api, search)["clients"]) == expected_count
