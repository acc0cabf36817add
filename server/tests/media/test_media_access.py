from datetime import timedelta
from uuid import uuid4

import pytest

from tests.api import get_now
from tests.media.builders import PDF, upload
from verandah.models.forms import FormKind, FormResponse, FormTemplate, FormTemplateVersion
from verandah.models.notes import NoteRetraction, NoteType
from verandah.models.users import Role

pytestmark = pytest.mark.usefixtures("shift")


@pytest.fixture
def incident(factory, worker, client):
    return factory.create_note(worker, client, type=NoteType.INCIDENT)


@pytest.fixture
def form_response(factory, worker, client):
    identity = {"name": "Home safety", "kind": FormKind.CHECKLIST, "version": 1}
    template = factory.create(FormTemplate, external_id="safety", **identity)
    factory.create(
        FormTemplateVersion,
        template_id=template.id,
        schema={"sections": []},
        published_at=get_now(),
        **identity,
    )
    return factory.create(
        FormResponse,
        template_id=template.id,
        template_version=1,
        client_id=client.id,
        author_id=worker.id,
        answers={},
        payload_hash="test",
        created_at=get_now(),
        submitted_at=get_now(),
        received_at=get_now(),
    )


def get_url_status(api, item):
    return api.get(f"/media/{item['id']}/url").status_code


def test_rostered_colleague_receives_a_progress_notes_photo(
    worker_api, teammate_api, factory, worker, client
):
    note = factory.create_note(worker, client)
    item = upload(worker_api, clientId=client.id, noteId=note.id).json

    assert teammate_api.pull_ids("mediaItems") == {item["id"]}


def test_incident_photo_is_hidden_from_other_workers(worker_api, teammate_api, client, incident):
    item = upload(worker_api, clientId=client.id, noteId=incident.id).json

    assert get_url_status(teammate_api, item) == 404
    assert teammate_api.pull_ids("mediaItems") == set()
    assert teammate_api.get(f"/clients/{client.id}/media").json["items"] == []


def test_coordinator_lists_an_incidents_photos(worker_api, coordinator_api, client, incident):
    item = upload(worker_api, clientId=client.id, noteId=incident.id).json
    upload(worker_api, clientId=client.id)

    page = coordinator_api.get(f"/clients/{client.id}/media?noteId={incident.id}").json

    assert [listed["id"] for listed in page["items"]] == [item["id"]]


def test_photo_of_a_retracted_note_is_hidden(worker_api, factory, worker, coordinator, client):
    note = factory.create_note(worker, client)
    item = upload(worker_api, clientId=client.id, noteId=note.id).json

    factory.create(
        NoteRetraction,
        note_id=note.id,
        coordinator_id=coordinator.id,
        reason="Wrong client",
        created_at=get_now(),
    )

    assert get_url_status(worker_api, item) == 404


def test_client_cannot_read_the_media_of_their_record(worker_api, participant_api, client):
    item = upload(worker_api, clientId=client.id).json

    assert get_url_status(participant_api, item) == 404


def test_client_cannot_add_media_to_their_record(participant_api, client):
    assert upload(participant_api, clientId=client.id).status_code == 404


def test_other_organisation_cannot_read_media(worker_api, other_factory, client):
    item = upload(worker_api, clientId=client.id).json
    other_api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert get_url_status(other_api, item) == 404


def test_other_organisation_cannot_add_media(other_factory, client):
    other_api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert upload(other_api, clientId=client.id).status_code == 404


def test_worker_cannot_upload_for_a_client_never_assigned(worker_api, factory):
    assert upload(worker_api, clientId=factory.create_client().id).status_code == 404


def test_upload_is_stored_after_the_shift_is_reassigned(worker_api, factory, client, shift):
    factory.update_shift(shift, worker_id=factory.create_user(Role.WORKER).id)

    assert upload(worker_api, clientId=client.id).status_code == 201


def test_note_of_another_client_is_refused(worker_api, factory, worker, client):
    note = factory.create_note(worker, factory.create_client())

    assert upload(worker_api, clientId=client.id, noteId=note.id).status_code == 404


def test_another_workers_incident_is_refused(teammate_api, client, incident):
    assert upload(teammate_api, clientId=client.id, noteId=incident.id).status_code == 404


def test_unknown_form_response_is_refused(worker_api, client):
    assert upload(worker_api, clientId=client.id, formResponseId=uuid4()).status_code == 404


def test_form_photo_is_for_its_author_and_coordinators(
    worker_api, coordinator_api, teammate_api, client, form_response
):
    item = upload(worker_api, clientId=client.id, formResponseId=form_response.id).json

    statuses = [get_url_status(api, item) for api in (worker_api, coordinator_api, teammate_api)]

    assert statuses == [200, 200, 404]


def test_attachment_is_for_the_conversations_members(worker_api, coordinator_api, factory, client):
    user = factory.create_user(Role.CLIENT)
    factory.create_link(user, client)
    item = upload(factory.sign_in(user), conversationId=client.id).json

    assert [get_url_status(api, item) for api in (coordinator_api, worker_api)] == [200, 404]


def test_upload_to_another_conversation_is_refused(worker_api, client):
    assert upload(worker_api, conversationId=client.id).status_code == 404


def test_working_set_holds_the_latest_30_items_of_a_client(worker_api, client):
    item_ids = [
        upload(worker_api, PDF, clientId=client.id, createdAt=get_now() - timedelta(days=age)).json[
            "id"
        ]
        for age in range(31)
    ]

    assert worker_api.pull_ids("mediaItems") == set(item_ids[:30])
