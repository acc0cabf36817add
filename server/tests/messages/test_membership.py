from datetime import timedelta

import pytest
from sqlalchemy import delete

from tests.api import get_now
from tests.messages.builders import build_message_item
from verandah.extensions import db
from verandah.models.clients import Permission
from verandah.models.messages import Conversation
from verandah.models.teams import Team, TeamMembership
from verandah.models.users import Role


def get_history_status(api, conversation_id):
    return api.get(f"/conversations/{conversation_id}/messages").status_code


def list_member_ids(api, conversation_id):
    members = api.get(f"/conversations/{conversation_id}/members").json["items"]
    return {member["id"] for member in members}


def remove_from_teams(factory, user):
    with factory.transaction():
        db.session.execute(delete(TeamMembership).filter_by(user_id=user.id))


@pytest.fixture
def users(factory, client, worker, coordinator, shift):
    """One user for each relation to the client and their team."""
    other_team = factory.create(Team, name="Other team")
    users = {
        "rostered_worker": worker,
        "coordinator": coordinator,
        "other_worker": factory.create_user(Role.WORKER, other_team),
        "other_coordinator": factory.create_user(Role.COORDINATOR, other_team),
        "client": factory.create_user(Role.CLIENT),
        "nominee": factory.create_user(Role.NOMINEE),
        "limited_nominee": factory.create_user(Role.NOMINEE),
        "former_nominee": factory.create_user(Role.NOMINEE),
    }
    factory.create_link(users["client"], client)
    factory.create_link(users["nominee"], client, [Permission.SEND_MESSAGES])
    factory.create_link(users["limited_nominee"], client, [Permission.VIEW_VISITS])
    last_week = get_now().date() - timedelta(days=7)
    factory.create_link(users["former_nominee"], client, end_date=last_week)
    return users


def list_readers(factory, users, conversation_id):
    return {
        name
        for name, user in users.items()
        if get_history_status(factory.sign_in(user), conversation_id) == 200
    }


def test_client_conversation_is_for_the_client_permitted_nominees_and_coordinators(
    factory, users, client
):
    assert list_readers(factory, users, client.id) == {"client", "nominee", "coordinator"}


def test_team_conversation_is_for_its_staff(factory, users):
    assert list_readers(factory, users, factory.team.id) == {"rostered_worker", "coordinator"}


def test_client_conversation_lists_exactly_its_readers(users, client, coordinator_api):
    expected_ids = {str(users[name].id) for name in ("client", "nominee", "coordinator")}

    assert list_member_ids(coordinator_api, client.id) == expected_ids


def test_team_conversation_lists_exactly_its_readers(factory, users, coordinator_api):
    expected_ids = {str(users[name].id) for name in ("rostered_worker", "coordinator")}

    assert list_member_ids(coordinator_api, factory.team.id) == expected_ids


def test_team_without_a_coordinator_falls_to_all_coordinators(factory, users, client):
    remove_from_teams(factory, users["coordinator"])

    member_ids = list_member_ids(factory.sign_in(users["other_coordinator"]), client.id)

    assert {str(users["coordinator"].id), str(users["other_coordinator"].id)} < member_ids


def test_other_organisation_cannot_find_a_conversation(factory, other_factory):
    other_api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert get_history_status(other_api, factory.team.id) == 404


def test_leaving_a_team_removes_its_conversation_and_messages(factory, worker, worker_api):
    item = build_message_item(factory.team.id)
    worker_api.push(item)
    cursor = worker_api.pull()["cursor"]
    remove_from_teams(factory, worker)

    removed = worker_api.pull(cursor)["removed"]

    assert removed["conversations"] == [str(factory.team.id)]
    assert removed["messages"] == [item["recordId"]]


def test_former_member_cannot_send(factory, worker, worker_api):
    remove_from_teams(factory, worker)

    [result] = worker_api.push(build_message_item(factory.team.id))

    assert result["code"] == "not_found"


def test_client_pulls_only_their_support_conversation(factory, users, client):
    assert factory.sign_in(users["client"]).pull_ids("conversations") == {str(client.id)}


def test_coordinator_pulls_a_client_conversation_from_its_first_message(
    factory, users, client, coordinator_api
):
    assert str(client.id) not in coordinator_api.pull_ids("conversations")

    factory.sign_in(users["client"]).push(build_message_item(client.id))

    assert str(client.id) in coordinator_api.pull_ids("conversations")


def test_coordinator_pulls_only_the_last_message_of_a_quiet_client_conversation(
    factory, client, coordinator_api
):
    coordinator_api.push(build_message_item(client.id, "old"), build_message_item(client.id, "new"))
    [conversation] = factory.list_records(Conversation, id=client.id)
    factory.update(conversation, last_activity_at=get_now() - timedelta(days=20))

    assert [m["body"] for m in coordinator_api.pull()["changed"]["messages"]] == ["new"]


def test_title_follows_the_teams_name(factory, worker_api):
    factory.update(factory.team, name="Inner West")

    [conversation] = worker_api.pull()["changed"]["conversations"]

    assert conversation["title"] == "Inner West"
