from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.api import (
    build_clock_item,
    build_incident_item,
    build_note_item,
    get_now,
    record_queries,
)
from verandah.models.audit import AuditEvent
from verandah.models.notes import Note
from verandah.models.users import Role


@pytest.fixture
def fail_note_insert():
    """Return a function that makes inserting a note with the body "fail" raise an error."""
    errors = []

    def raise_error(_mapper, _connection, note):
        if note.body == "fail":
            raise errors[0]

    event.listen(Note, "before_insert", raise_error)
    yield errors.append
    event.remove(Note, "before_insert", raise_error)


def test_invalid_item_does_not_fail_the_others(worker_api, shift):
    items = [build_note_item(shift), build_note_item(shift, body=" "), build_note_item(shift)]

    assert worker_api.push_statuses(*items) == ["ok", "rejected", "ok"]


@pytest.mark.parametrize(
    "overrides",
    [{"entity": "unknown"}, {"recordId": "x"}, {"payload": None}, {"op": "update"}, {"op": 1}],
)
def test_malformed_item_is_rejected_alone(worker_api, shift, overrides):
    items = [build_note_item(shift) | overrides, build_note_item(shift)]

    assert worker_api.push_statuses(*items) == ["rejected", "ok"]


def test_item_that_fails_in_the_database_is_rejected_alone(
    factory, worker_api, shift, fail_note_insert
):
    fail_note_insert(ValueError())

    statuses = worker_api.push_statuses(build_note_item(shift, body="fail"), build_note_item(shift))

    assert statuses == ["rejected", "ok"]
    assert len(factory.list_records(Note)) == 1


def test_lost_connection_answers_503(worker_api, shift, fail_note_insert):
    fail_note_insert(OperationalError("INSERT", {}, OSError()))
    body = {"deviceSentAt": get_now().isoformat(), "items": [build_note_item(shift, body="fail")]}

    assert worker_api.post("/sync/push", json=body).status_code == 503


def test_repeated_item_is_stored_once(factory, worker_api, shift):
    item = build_note_item(shift)
    worker_api.push(item)

    assert worker_api.push_statuses(item) == ["ok"]
    assert len(factory.list_records(Note)) == 1


def test_item_twice_in_one_batch_is_stored_once(factory, worker_api, shift):
    item = build_note_item(shift)

    assert worker_api.push_statuses(item, item) == ["ok", "ok"]
    assert len(factory.list_records(Note)) == 1


def test_repeated_clock_in_returns_the_shift_status(worker_api, shift):
    item = build_clock_item(shift)
    worker_api.push(item)

    assert worker_api.push(item)[0]["shiftStatus"] == "in_progress"


def test_incident_on_two_connections_at_once_is_stored_once(factory, worker, shift):
    item = build_incident_item(shift)
    apis = [factory.sign_in(worker), factory.sign_in(worker)]

    with ThreadPoolExecutor() as executor:
        statuses = list(executor.map(lambda api: api.push_statuses(item), apis))

    assert statuses == [["ok"], ["ok"]]
    assert len(factory.list_records(Note)) == 1


def test_other_payload_under_a_stored_id_overwrites_nothing(factory, worker_api, shift):
    item = build_note_item(shift, body="Original")
    worker_api.push(item)
    edited_item = build_note_item(shift, body="Edited") | {"recordId": item["recordId"]}

    assert worker_api.push_statuses(edited_item) == ["conflict"]
    assert [note.body for note in factory.list_records(Note)] == ["Original"]


def test_same_payload_from_another_author_is_a_conflict(worker_api, coordinator_api, shift):
    item = build_note_item(shift)
    worker_api.push(item)

    assert coordinator_api.push_statuses(item) == ["conflict"]


def test_unknown_payload_field_from_a_newer_app_is_accepted(worker_api, shift):
    assert worker_api.push_statuses(build_note_item(shift, mood="calm")) == ["ok"]


def test_client_role_cannot_push_a_note(factory, client, shift):
    user = factory.create_user(Role.CLIENT)
    factory.create_link(user, client)

    assert factory.sign_in(user).push(build_note_item(shift))[0]["code"] == "forbidden"


def test_stored_item_is_audited(factory, worker, worker_api, shift):
    item = build_note_item(shift)

    worker_api.push(item)

    [audit_event] = factory.list_records(AuditEvent, entity="notes")
    assert (str(audit_event.record_id), audit_event.user_id) == (item["recordId"], worker.id)


def test_push_over_200_items_names_the_limit(worker_api):
    items = [{"id": str(uuid4())} for _ in range(201)]

    response = worker_api.post(
        "/sync/push", json={"deviceSentAt": get_now().isoformat(), "items": items}
    )

    assert response.status_code == 413
    assert "200" in response.json["message"]


@pytest.mark.parametrize("build_shift_item", [build_note_item, build_clock_item])
def test_query_count_does_not_grow_with_the_item_count(
    factory, worker, client, worker_api, build_shift_item
):
    def count_queries(item_count):
        items = [build_shift_item(factory.create_shift(worker, client)) for _ in range(item_count)]
        with record_queries() as statements:
            worker_api.push(*items)
        return len(statements)

    assert count_queries(200) == count_queries(5)
