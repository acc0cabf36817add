import pytest

from tests.messages.builders import build_message_item, build_message_items, build_read_item
from verandah.models.messages import ReadCursor
from verandah.models.users import Role


@pytest.fixture
def team_id(factory, coordinator_api):
    """The team's conversation, with three messages from the coordinator."""
    coordinator_api.push(*build_message_items(factory.team.id, 3))
    return factory.team.id


def get_read_sequence(api, user):
    cursors = api.pull()["changed"]["readCursors"]
    return next((c["sequence"] for c in cursors if c["userId"] == str(user.id)), 0)


def test_sender_sees_how_far_a_member_has_read(team_id, worker, worker_api, coordinator_api):
    worker_api.push(build_read_item(team_id, 2))

    assert get_read_sequence(coordinator_api, worker) == 2


def test_cursor_keeps_its_maximum(team_id, worker, worker_api):
    worker_api.push(build_read_item(team_id, 3))
    worker_api.push(build_read_item(team_id, 1))

    assert get_read_sequence(worker_api, worker) == 3


def test_cursor_stops_at_the_last_message(team_id, worker, worker_api):
    worker_api.push(build_read_item(team_id, 99))

    assert get_read_sequence(worker_api, worker) == 3


def test_own_messages_count_as_read(team_id, coordinator, coordinator_api):
    assert get_read_sequence(coordinator_api, coordinator) == 3


def test_sending_does_not_mark_unseen_messages_as_read(team_id, worker, worker_api):
    worker_api.push(build_message_item(team_id))

    assert get_read_sequence(worker_api, worker) == 0


def test_cursor_of_a_non_member_is_ignored(factory, team_id):
    nominee = factory.create_user(Role.NOMINEE)

    assert factory.sign_in(nominee).push_statuses(build_read_item(team_id, 3)) == ["ok"]
    assert factory.list_records(ReadCursor, user_id=nominee.id) == []


def test_pull_holds_own_cursor_and_three_others(factory, team_id, coordinator_api):
    for _ in range(5):
        factory.sign_in(factory.create_user(Role.WORKER)).push(build_read_item(team_id, 3))

    assert len(coordinator_api.pull()["changed"]["readCursors"]) == 4
