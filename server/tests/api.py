"""An HTTP client that acts as a phone, and builders for outbox items."""

from contextlib import contextmanager
from datetime import UTC, datetime
from math import degrees
from uuid import uuid4

from flask.testing import FlaskClient
from sqlalchemy import Engine, event

SITE_LAT, SITE_LNG = -33.9, 151.2


def get_now():
    return datetime.now(UTC)


class ApiClient(FlaskClient):
    def __init__(self, app, token=None):
        super().__init__(app, app.response_class)
        self.token = token
        if token:
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def pull(self, since=None):
        response = self.get("/sync/pull", query_string={"since": since} if since else {})
        assert response.status_code == 200, response.json
        return response.json

    def pull_ids(self, collection):
        return {record["id"] for record in self.pull()["changed"][collection]}

    def push(self, *items, device_sent_at=None):
        body = {"deviceSentAt": (device_sent_at or get_now()).isoformat(), "items": items}
        response = self.post("/sync/push", json=body)
        assert response.status_code == 200, response.json
        return response.json["results"]

    def push_statuses(self, *items):
        return [result["status"] for result in self.push(*items)]


def build_item(entity, payload, record_id=None):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "op": "create",
        "recordId": str(record_id or uuid4()),
        "payload": payload,
    }


def build_clock_item(shift, kind="clock_in", occurred_at=None, distance_m=120, **overrides):
    occurred_at = (occurred_at or get_now()).isoformat()
    payload = {
        "shiftId": str(shift.id),
        "kind": kind,
        "occurredAt": occurred_at,
        "deviceTime": occurred_at,
        "lat": SITE_LAT + degrees(distance_m / 6_371_000),
        "lng": SITE_LNG,
        "accuracyM": 10,
    }
    return build_item("clock_event", payload | overrides)


def build_note_item(shift, **overrides):
    payload = {
        "clientId": str(shift.client_id),
        "shiftId": str(shift.id),
        "type": "progress",
        "body": "Walked to the library.",
        "createdAt": get_now().isoformat(),
        "submittedAt": get_now().isoformat(),
    }
    return build_item("note", payload | overrides)


def build_incident_item(shift, **incident_overrides):
    incident = {
        "category": "fall",
        "severity": "high",
        "occurredAt": get_now().isoformat(),
        "peopleInvolved": "The client",
        "immediateAction": "Cleaned and covered the graze.",
        "reportable": False,
    }
    return build_note_item(shift, type="incident", incident=incident | incident_overrides)


@contextmanager
def record_queries():
    """Collect the SQL statements that run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
