import io
import json
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.api import ApiClient, get_now
from tests.media.builders import upload
from verandah.extensions import db
from verandah.models.notes import NoteRetraction
from verandah.provider.api_keys import issue_api_key
from verandah_dev.demo import add_banksia


def download_archive(provider_api, external_id):
    response = provider_api.get(f"/provider/client-archive?clientExternalId={external_id}")
    return ZipFile(io.BytesIO(response.data))


def read_all_text(archive):
    names = [name for name in archive.namelist() if "/" not in name]
    return "".join(archive.read(name).decode() for name in names)


@pytest.fixture(scope="module")
def demo_archive(app):
    org_id = uuid4()
    with app.app_context():
        add_banksia(org_id, org_id.hex, "Australia/Sydney", get_now())
        api_key = issue_api_key(org_id, "Test", get_now())
        db.session.commit()
    return download_archive(ApiClient(app, api_key), "maggie")


def test_archive_holds_every_part_of_the_record(demo_archive):
    record = json.loads(demo_archive.read("record.json"))

    parts = ["shift", "clock_event", "note", "emergency_contact", "funding_category", "message"]
    assert [part for part in parts if not record[part]] == []


def test_archive_holds_the_file_of_each_document(demo_archive):
    documents = json.loads(demo_archive.read("record.json"))["document"]
    names = [name for name in demo_archive.namelist() if name.startswith("documents/")]

    assert [demo_archive.read(name)[:5] for name in names] == [b"%PDF-"] * max(1, len(documents))


def test_file_with_a_non_latin_name_keeps_its_extension(
    factory, client, coordinator_api, provider_api
):
    factory.update(client, external_id="C1")
    upload(coordinator_api, clientId=client.id, fileName="照片.jpg")

    names = download_archive(provider_api, "C1").namelist()

    assert [name[-4:] for name in names if name.startswith("media/")] == [".jpg"]


def test_archive_names_no_other_client(demo_archive):
    text = read_all_text(demo_archive)

    assert [name for name in ("Okafor", "Bianchi", "Henry Chen") if name in text] == []


def test_archive_omits_a_retracted_note(factory, worker, coordinator, client, provider_api):
    factory.update(client, external_id="C1")
    note = factory.create_note(worker, client, body="About someone else")
    factory.create(
        NoteRetraction,
        note_id=note.id,
        coordinator_id=coordinator.id,
        reason="Wrong client",
        created_at=get_now(),
    )

    assert "someone else" not in read_all_text(download_archive(provider_api, "C1"))
