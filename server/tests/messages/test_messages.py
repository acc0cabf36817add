from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest

from tests.api import get_now, record_queries
from tests.messages.builders import (
    build_message_item,
    build_message_items,
    create_attachment,
    list_messages,
)
from verandah.models.audit import AuditEvent
from verandah.models.users import Role


@pytest.fixture
def team_id(factory):
    return factory.team.id


def test_message_reaches_a_teammate_with_the_senders_name(
    team_id, worker, worker_api, coordinator_api
):
    worker_api.push(build_message_item(team_id, "Xin chào مرحبا 👋"))

    changed = coordinator_api.pull()["changed"]

    [message] = changed["messages"]
    assert (message["body"], message["senderId"]) == ("Xin chào مرحبا 👋", str(worker.id))
    assert "Test Worker" in [person["displayName"] for person in changed["people"]]


def test_offline_messages_are_numbered_in_push_order_whatever_their_times(team_id, worker_api):
    items = [
        build_message_item(team_id, body, sentAt=(get_now() - timedelta(hours=hours)).isoformat())
        for body, hours in [("one", 1), ("two", 3), ("three", 2)]
    ]

    worker_api.push(*items)

    messages = list_messages(worker_api, team_id)
    assert [(m["sequence"], m["body"]) for m in messages] == [(3, "three"), (2, "two"), (1, "one")]


def test_repeated_message_is_stored_once(team_id, worker_api):
    item = build_message_item(team_id)
    worker_api.push(item)

    assert worker_api.push_statuses(item) == ["ok"]
    assert len(list_messages(worker_api, team_id)) == 1


def test_concurrent_senders_get_consecutive_sequences(factory, team_id):
    apis = [factory.sign_in(factory.create_user(Role.WORKER)) for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda api: api.push(*build_message_items(team_id, 3)), apis))

    assert [m["sequence"] for m in list_messages(apis[0], team_id)] == list(range(12, 0, -1))


@pytest.mark.parametrize("body", ["", " \n", "x" * 4001])
def test_blank_or_oversized_message_is_rejected(team_id, worker_api, body):
    assert worker_api.push_statuses(build_message_item(team_id, body)) == ["rejected"]


def test_future_sent_time_is_replaced_by_the_time_of_receipt(team_id, worker_api):
    tomorrow = get_now() + timedelta(days=1)
    worker_api.push(build_message_item(team_id, sentAt=tomorrow.isoformat()))

    [message] = list_messages(worker_api, team_id)

    assert datetime.fromisoformat(message["sentAt"]) <= get_now()


def test_attachment_needs_no_text(factory, team_id, worker, worker_api):
    attachment = create_attachment(factory, worker, team_id)

    worker_api.push(build_message_item(team_id, "", mediaId=str(attachment.id)))

    [message] = worker_api.pull()["changed"]["messages"]
    assert message["attachment"]["fileName"] == "Mealtime plan.pdf"


def test_attachment_of_a_staff_conversation_cannot_be_sent_to_a_client(
    factory, team_id, client, coordinator, coordinator_api
):
    attachment = create_attachment(factory, coordinator, team_id)

    [result] = coordinator_api.push(build_message_item(client.id, mediaId=str(attachment.id)))

    assert result["code"] == "not_found"


def test_another_users_upload_cannot_be_attached(factory, team_id, coordinator, worker_api):
    attachment = create_attachment(factory, coordinator, team_id)

    [result] = worker_api.push(build_message_item(team_id, mediaId=str(attachment.id)))

    assert result["code"] == "not_found"


def test_message_to_a_client_is_audited_on_their_record(factory, client, coordinator_api):
    coordinator_api.push(build_message_item(client.id))

    [event] = factory.list_records(AuditEvent, entity="messages")

    assert event.client_id == client.id


def test_pull_holds_the_latest_30_messages(team_id, worker_api):
    worker_api.push(*build_message_items(team_id, 35))

    messages = worker_api.pull()["changed"]["messages"]

    assert sorted(message["sequence"] for message in messages) == list(range(6, 36))


def test_history_continues_before_a_sequence(team_id, worker_api):
    worker_api.push(*build_message_items(team_id, 6))

    messages = list_messages(worker_api, team_id, beforeSequence=5, limit=3)

    assert [message["sequence"] for message in messages] == [4, 3, 2]


def test_push_query_count_does_not_grow_with_the_message_count(team_id, worker_api):
    with record_queries() as small_push:
        worker_api.push(*build_message_items(team_id, 5))
    with record_queries() as large_push:
        worker_api.push(*build_message_items(team_id, 200))

    assert len(large_push) == len(small_push)
