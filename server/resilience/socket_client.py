from contextlib import contextmanager

import socketio

from tests.release_entry import TIMEOUT_SECONDS


def connect_socket(client, deployment, token):
    client.connect(
        f"{deployment.url}?token={token}",
        socketio_path="ws",
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )


@contextmanager
def record_socket_events(deployment, phone):
    """Yield a list that receives the name of each event sent to the phone's user."""
    token = phone.send_request("POST", "/socket-tokens").json()["token"]
    client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)
    event_names = []
    client.on("*", lambda name, _payload: event_names.append(name))
    connect_socket(client, deployment, token)
    try:
        yield event_names
    finally:
        client.disconnect()
