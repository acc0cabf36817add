from queue import Queue

import socketio

TIMEOUT_SECONDS = 60


class RecordingSocket:
    """A Socket.IO client that queues the events that it receives."""

    def __init__(self, server_url, token):
        self._events = Queue()
        self._client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)
        self._client.on("*", lambda name, payload: self._events.put((name, payload)))
        self._client.on("disconnect", lambda reason: self._events.put(("disconnect", reason)))
        self._client.connect(
            f"{server_url}?token={token}",
            socketio_path="ws",
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    def wait_for_event(self, expected_name):
        """Return the payload of the next event named `expected_name`."""
        while True:
            name, payload = self._events.get(timeout=TIMEOUT_SECONDS)
            if name == expected_name:
                return payload

    def close(self):
        self._client.disconnect()
