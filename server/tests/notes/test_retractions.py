import pytest

from tests.api import build_incident_item
from verandah.models.notes import NoteRetraction
from verandah.models.users import Role


@pytest.fixture
def note(factory, worker, client, shift):
    return factory.create_note(worker, client)


def retract_note(api, note_id, reason="This is about Tom."):
    return api.put(f"/notes/{note_id}/retraction", json={"reason": reason})


def test_note_and_addenda_leave_the_workers_phone(
    factory, worker, client, worker_api, coordinator_api, note
):
    addendum = factory.create_note(worker, client, parent_note_id=note.id)
    cursor = worker_api.pull()["cursor"]

    retract_note(coordinator_api, note.id)

    assert set(worker_api.pull(cursor)["removed"]["notes"]) == {str(note.id), str(addendum.id)}


def test_note_leaves_the_teams_list(coordinator_api, note):
    retract_note(coordinator_api, note.id)

    assert coordinator_api.get("/notes").json["items"] == []


def test_note_and_reason_stay_stored(factory, coordinator_api, note):
    retract_note(coordinator_api, note.id)

    [retraction] = factory.list_records(NoteRetraction)
    assert (factory.reload(note).body, retraction.reason) == (note.body, "This is about Tom.")


def test_repeated_retraction_succeeds(coordinator_api, note):
    retract_note(coordinator_api, note.id)

    assert retract_note(coordinator_api, note.id).status_code == 204


def test_reason_is_required(coordinator_api, note):
    assert retract_note(coordinator_api, note.id, reason=" ").status_code == 422


def test_worker_cannot_retract(worker_api, note):
    assert retract_note(worker_api, note.id).status_code == 403


def test_another_organisations_note_is_not_found(other_factory, note):
    api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert retract_note(api, note.id).status_code == 404


def test_incident_with_an_open_review_cannot_be_retracted(worker_api, coordinator_api, shift):
    incident = build_incident_item(shift)
    worker_api.push(incident)

    assert retract_note(coordinator_api, incident["recordId"]).json["code"] == "incident_open"
