from datetime import date, timedelta
from uuid import uuid4

from tests.api import get_now
from verandah.models.clients import EmergencyContact
from verandah.models.funding import FundingCategory

DELAY = timedelta(hours=4)


def build_request(visit, kind="reschedule", **overrides):
    """A reschedule proposes the same length, `DELAY` later."""
    body = {
        "id": str(uuid4()),
        "shiftId": str(visit.id),
        "originalStart": visit.start_at.isoformat(),
        "kind": kind,
        "reason": "I have a doctor's appointment.",
    }
    if kind == "reschedule":
        body["proposedStart"] = (visit.start_at + DELAY).isoformat()
        body["proposedEnd"] = (visit.end_at + DELAY).isoformat()
    return body | overrides


def send_request(api, visit, kind="reschedule", **overrides):
    return api.post("/change-requests", json=build_request(visit, kind, **overrides))


def create_request(api, visit, kind="reschedule", **overrides):
    """Return the new request's path."""
    response = send_request(api, visit, kind, **overrides)
    assert response.status_code == 201, response.json
    return f"/change-requests/{response.json['id']}"


def build_feedback(client, **overrides):
    body = {
        "id": str(uuid4()),
        "clientId": str(client.id),
        "kind": "complaint",
        "body": "Nobody told me that the time had changed.",
    }
    return body | overrides


def create_contact(factory, client, name, priority, **values):
    return factory.create(
        EmergencyContact,
        client_id=client.id,
        name=name,
        relationship="Friend",
        phone="+61491570156",
        priority=priority,
        **values,
    )


def create_funding(factory, client):
    return factory.create(
        FundingCategory,
        client_id=client.id,
        name="Community",
        period_start=date(2026, 7, 1),
        period_end=date(2027, 6, 30),
        allocated_cents=1_000_000,
        spent_cents=1_025_000,
        updated_at=get_now(),
    )


def get_error(response):
    return response.status_code, response.json["code"]
