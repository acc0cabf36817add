"""Who receives which event. tests/notifications covers the connection, over real sockets."""

import json
from dataclasses import dataclass

import pytest

from tests.api import get_now
from tests.security.client_records import ClientRecords
from verandah.models.users import Role
from verandah.notifications import events
from verandah.notifications.delivery import emit_pending_notifications


@dataclass(frozen=True)
class EmittedEvent:
    name: str
    payload_json: str
    rooms: list


class ConnectedClientRecords(ClientRecords):
    def _create_user(self, role):
        user = super()._create_user(role)
        self.factory.create_socket_connection(user)
        return user


def list_rooms(records, roles):
    return {events.get_user_room(records.factory.org_id, records.users[role].id) for role in roles}


@pytest.fixture(scope="module")
def activity(app, records, other_records):
    """Return a new client's records, and the events from making them while others listen."""
    emitted_events = []

    def record_event(name, payload, to):
        emitted_events.append(EmittedEvent(name, json.dumps(payload), to))

    factory = records.factory
    for listeners in (records, *other_records.values()):
        for user in listeners.users.values():
            listeners.factory.create_socket_connection(user)
    with factory.transaction():
        emit_pending_notifications(factory.org_id, get_now())
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(events, "publish_after_commit", lambda publish: publish())
        monkeypatch.setattr(app.extensions["socketio"].server, "emit", record_event)
        new_records = ConnectedClientRecords(factory, teammate=records)
        with factory.transaction():
            emit_pending_notifications(factory.org_id, get_now())
    return new_records, emitted_events


def test_every_kind_of_event_is_exercised(activity):
    _, emitted_events = activity

    assert {event.name for event in emitted_events} == set(events.SocketEvent)


def test_events_reach_the_clients_people_and_nobody_else(activity):
    new_records, emitted_events = activity

    rooms = {room for event in emitted_events for room in event.rooms}

    assert rooms == list_rooms(new_records, Role)


def test_no_event_is_a_broadcast(activity):
    _, emitted_events = activity

    assert all(event.rooms for event in emitted_events)


def test_staff_text_reaches_only_staff(activity):
    new_records, emitted_events = activity

    rooms = {
        room
        for event in emitted_events
        if new_records.staff_marker in event.payload_json
        for room in event.rooms
    }

    assert rooms == list_rooms(new_records, [Role.WORKER, Role.COORDINATOR])
