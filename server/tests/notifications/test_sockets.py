import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.api import build_incident_item, build_note_item, get_now
from tests.messages.builders import build_message_item, build_read_item
from verandah.audit import update_record
from verandah.extensions import db
from verandah.models.notifications import SocketConnection
from verandah.models.users import AuthSession, Role, UserStatus
from verandah.notifications.connections import close_stale_sockets


def test_member_receives_a_new_message(factory, worker_api, coordinator_api, connect_socket):
    socket = connect_socket(coordinator_api)

    worker_api.push(build_message_item(factory.team.id, "Running late."))

    assert socket.wait_for_event("message.new")["body"] == "Running late."


def test_client_receives_no_staff_message(factory, client, coordinator_api, connect_socket):
    client_user = factory.create_user(Role.CLIENT)
    factory.create_link(client_user, client)
    socket = connect_socket(factory.sign_in(client_user))

    coordinator_api.push(build_message_item(factory.team.id, "Staff only."))
    coordinator_api.push(build_message_item(client.id, "Hello Maggie."))

    assert socket.wait_for_event("message.new")["body"] == "Hello Maggie."


def test_sender_hears_that_a_message_was_read(
    factory, coordinator, worker_api, coordinator_api, connect_socket
):
    worker_api.push(build_message_item(factory.team.id))
    socket = connect_socket(worker_api)

    coordinator_api.push(build_read_item(factory.team.id, 1))

    assert socket.wait_for_event("message.read") == {
        "conversationId": str(factory.team.id),
        "userId": str(coordinator.id),
        "sequence": 1,
    }


def test_recipient_hears_of_a_new_conversation(
    coordinator, worker_api, coordinator_api, connect_socket
):
    socket = connect_socket(coordinator_api)

    conversation = worker_api.post("/conversations", json={"userId": str(coordinator.id)}).json

    assert socket.wait_for_event("conversation.update")["conversationId"] == conversation["id"]


def test_coordinator_is_told_to_pull_after_a_note(
    shift, worker_api, coordinator_api, connect_socket
):
    socket = connect_socket(coordinator_api)

    worker_api.push(build_note_item(shift))

    assert socket.wait_for_event("sync.hint") == {}


def test_incident_stored_without_a_worker_is_delivered_when_one_starts(
    shift, worker_api, coordinator_api, connect_socket, start_celery_worker
):
    socket = connect_socket(coordinator_api)
    item = build_incident_item(shift)
    worker_api.push(item)

    with start_celery_worker():
        notification = socket.wait_for_event("notification.new")

    assert (notification["kind"], notification["recordId"]) == (
        "incident_reported",
        item["recordId"],
    )


def test_access_token_does_not_open_a_socket(worker_api, open_socket):
    with pytest.raises(SocketConnectionError):
        open_socket(worker_api.token)


def test_signing_out_closes_the_socket(worker_api, connect_socket):
    socket = connect_socket(worker_api)

    worker_api.post("/auth/logout")

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_signing_out_leaves_another_devices_socket_open(
    factory, worker, worker_api, coordinator_api, connect_socket
):
    signed_out_socket = connect_socket(worker_api)
    other_socket = connect_socket(factory.sign_in(worker))
    worker_api.post("/auth/logout")
    signed_out_socket.wait_for_event("disconnect")

    coordinator_api.push(build_message_item(factory.team.id, "Still here?"))

    assert other_socket.wait_for_event("message.new")["body"] == "Still here?"


def test_disabling_a_user_closes_their_socket(factory, worker, worker_api, connect_socket):
    socket = connect_socket(worker_api)

    with factory.transaction():
        update_record(db.session.merge(worker), status=UserStatus.DISABLED)

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_periodic_job_closes_a_socket_that_missed_its_revocation(
    factory, worker, worker_api, connect_socket
):
    socket = connect_socket(worker_api)
    [auth_session] = factory.list_records(AuthSession, user_id=worker.id)
    factory.update(auth_session, revoked_at=get_now())

    factory.run_job(close_stale_sockets)

    assert socket.wait_for_event("disconnect") == "server disconnect"
    assert factory.list_records(SocketConnection) == []
