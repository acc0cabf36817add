"""Outbox items about a shift, and a coordinator's requests."""

from datetime import timedelta

from tests.api import build_clock_item, build_item, get_now

HOUR = timedelta(hours=1)


def _build_evidence_item(entity, shift, payload):
    return build_item(
        entity, {"shiftId": str(shift.id), "recordedAt": get_now().isoformat()} | payload
    )


def build_task_item(shift, **overrides):
    return _build_evidence_item(
        "task_outcome", shift, {"task": "Laundry", "isDone": True} | overrides
    )


def build_confirmation_item(shift, **overrides):
    payload = {
        "outcome": "delivered",
        "method": "typed_name",
        "confirmerRole": "client",
        "confirmerName": "Margaret Chen",
    }
    return _build_evidence_item("shift_confirmation", shift, payload | overrides)


def build_unconfirmed_item(shift, **overrides):
    payload = {"outcome": "delivered", "method": "not_confirmed", "reason": "She was asleep."}
    return _build_evidence_item("shift_confirmation", shift, payload | overrides)


def build_times(shift, **overrides):
    return {
        "clockInAt": shift.start_at.isoformat(),
        "clockOutAt": shift.end_at.isoformat(),
        "reason": "The phone was flat.",
    } | overrides


def build_time_request_item(shift, **overrides):
    return _build_evidence_item("time_correction_request", shift, build_times(shift, **overrides))


def build_worked_items(shift):
    """A clock-in and a clock-out, on site at the rostered times."""
    return [
        build_clock_item(shift, "clock_in", shift.start_at),
        build_clock_item(shift, "clock_out", shift.end_at),
    ]


def list_reviews(api):
    return api.get("/team/shift-reviews").json["items"]


def list_pending_reasons(api):
    return [item["review"]["pendingReasons"] for item in list_reviews(api)]


def read_shift(api, shift):
    return api.get(f"/team/shifts/{shift.id}").json


def accept_reviews(api, items):
    reviews = [
        {"shiftId": item["shift"]["id"], "version": item["review"]["version"]} for item in items
    ]
    return api.post("/team/shift-reviews/accept", json={"reviews": reviews})


def correct_times(api, shift, **overrides):
    body = {"workerId": str(shift.worker_id)} | build_times(shift, **overrides)
    return api.post(f"/team/shifts/{shift.id}/corrections", json=body)
