from datetime import timedelta

import pytest

from tests.api import build_incident_item, build_note_item, get_now
from verandah.models.notes import Note
from verandah.models.shifts import ShiftReview


def pull_bodies(api):
    return [note["body"] for note in api.pull()["changed"]["notes"]]


def test_progress_note_reaches_the_clients_other_workers(worker_api, teammate_api, shift):
    worker_api.push(build_note_item(shift, body="A good walk."))

    assert pull_bodies(teammate_api) == ["A good walk."]


def test_incident_reaches_its_author_with_its_detail(worker_api, shift):
    worker_api.push(build_incident_item(shift, severity="critical"))

    assert worker_api.pull()["changed"]["notes"][0]["incident"]["severity"] == "critical"


def test_incident_and_its_addendum_are_hidden_from_other_workers(worker_api, teammate_api, shift):
    incident = build_incident_item(shift)
    addendum = build_note_item(shift, parentNoteId=incident["recordId"])

    assert worker_api.push_statuses(incident, addendum) == ["ok", "ok"]
    assert pull_bodies(teammate_api) == []


def test_addendum_to_another_workers_incident_is_not_found(worker_api, teammate_api, shift):
    incident = build_incident_item(shift)
    worker_api.push(incident)

    [result] = teammate_api.push(
        build_note_item(shift, shiftId=None, parentNoteId=incident["recordId"])
    )

    assert result["code"] == "not_found"


def test_incident_requires_its_detail(worker_api, shift):
    assert worker_api.push_statuses(build_note_item(shift, type="incident")) == ["rejected"]


def test_note_for_a_never_assigned_client_is_not_found(factory, worker_api, shift):
    item = build_note_item(shift, shiftId=None, clientId=str(factory.create_client().id))

    assert worker_api.push(item)[0]["code"] == "not_found"


def test_note_on_a_shift_of_another_client_is_not_found(factory, worker, worker_api, shift):
    other_shift = factory.create_shift(worker, factory.create_client())

    [result] = worker_api.push(build_note_item(shift, shiftId=str(other_shift.id)))

    assert result["code"] == "not_found"


def test_note_for_a_cancelled_shift_opens_a_review(factory, worker_api, shift):
    factory.update_shift(shift, cancelled_at=get_now())

    worker_api.push(build_note_item(shift))

    assert [review.reasons for review in factory.list_records(ShiftReview)] == [["shift_changed"]]


def test_nul_and_lone_surrogate_become_replacement_characters(factory, worker_api, shift):
    worker_api.push(build_note_item(shift, body="a\x00b\ud83dc"))

    assert factory.list_records(Note)[0].body == "a\ufffdb\ufffdc"


def test_vietnamese_arabic_and_emoji_are_unchanged(worker_api, shift):
    body = "Bà Nguyễn ăn hết · أكل جيداً · 👩🏽‍🦽"

    worker_api.push(build_note_item(shift, body=body))

    assert pull_bodies(worker_api) == [body]


@pytest.mark.parametrize(("length", "status"), [(20_000, "ok"), (20_001, "rejected")])
def test_body_is_limited_to_20000_characters(worker_api, shift, length, status):
    assert worker_api.push_statuses(build_note_item(shift, body="a" * length)) == [status]


def test_working_set_holds_a_clients_last_20_notes(factory, coordinator, worker_api, shift, client):
    notes = [
        factory.create_note(coordinator, client, submitted_at=get_now() - timedelta(days=age))
        for age in range(21)
    ]

    assert worker_api.pull_ids("notes") == {str(note.id) for note in notes[:20]}
