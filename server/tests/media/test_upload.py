from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
import time_machine
from PIL import Image

from tests.api import get_now
from tests.media.builders import PDF, build_image, download, upload
from verandah.errors import ServiceUnavailableError
from verandah.models.audit import AuditEvent
from verandah.models.media import MediaItem

pytestmark = pytest.mark.usefixtures("shift")

LIMIT_BYTES = 25 * 1024 * 1024
EXIF_ORIENTATION = 0x0112
DAMAGED_EXIF_BLOCKS = {
    "truncated header": b"Exif\0\0MM\0*\0",
    # Two entries: orientation 6, and a resolution whose type is text.
    "wrong type": b"Exif\0\0MM\0*"
    + bytes.fromhex("00000008 0002 011200030000000100060000 011a00020000000241000000 00000000"),
}


def test_uploaded_photo_downloads_unchanged(worker_api, client):
    content = build_image()
    item = upload(worker_api, content, clientId=client.id).json

    response = download(worker_api, f"/media/{item['id']}/url")

    assert (response.data, response.mimetype) == (content, "image/jpeg")


def test_upload_answers_with_the_stored_item(worker_api, factory, client):
    response = upload(worker_api, clientId=client.id, caption="Bữa trưa 🍜", fileName="lunch.jpg")

    [item] = factory.list_records(MediaItem)
    assert response.status_code == 201
    assert response.json["storageKey"] == item.storage_key
    assert (item.kind, item.caption, item.file_name) == ("photo", "Bữa trưa 🍜", "lunch.jpg")


def test_type_comes_from_the_content_and_not_the_declaration(worker_api, client):
    item = upload(worker_api, PDF, clientId=client.id).json

    assert (item["kind"], item["mime"]) == ("document", "application/pdf")


@pytest.mark.parametrize(
    "content",
    [b"", b"<html><script></script>", b"<svg></svg>", build_image(image_format="GIF")],
    ids=["empty", "html", "svg", "gif"],
)
def test_other_file_types_are_refused(worker_api, client, content):
    response = upload(worker_api, content, clientId=client.id)

    assert (response.status_code, response.json["code"]) == (422, "unsupported_file_type")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_image_is_refused(worker_api, client, image_format):
    content = build_image(image_format=image_format)

    response = upload(worker_api, content[: len(content) // 2], clientId=client.id)

    assert (response.status_code, response.json["code"]) == (422, "damaged_file")


@pytest.mark.parametrize("size", [(5001, 5000), (14_000, 14_000)])
def test_small_file_of_a_huge_image_is_refused(worker_api, client, size):
    response = upload(worker_api, build_image(size, "PNG", mode="1"), clientId=client.id)

    assert (response.status_code, response.json["code"]) == (422, "image_too_large")


def test_file_of_exactly_25_mb_is_accepted(worker_api, client):
    response = upload(worker_api, PDF.ljust(LIMIT_BYTES), clientId=client.id)

    assert response.json["sizeBytes"] == LIMIT_BYTES


@pytest.mark.parametrize("size_bytes", [LIMIT_BYTES + 1, LIMIT_BYTES + 1024 * 1024])
def test_file_over_25_mb_is_refused(worker_api, client, size_bytes):
    response = upload(worker_api, PDF.ljust(size_bytes), clientId=client.id)

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_text_in_place_of_a_file_is_refused(worker_api, client):
    response = upload(worker_api, clientId=client.id, file="photo.jpg")

    assert "file" in response.json["details"]["files"]


def test_upload_without_a_client_or_conversation_is_refused(worker_api):
    assert upload(worker_api).status_code == 422


def test_storage_key_in_a_request_is_ignored(worker_api, factory, client):
    item = upload(worker_api, clientId=client.id, storageKey="chosen/key").json

    assert item["storageKey"] == f"{factory.org_id}/media/{item['id']}"


def test_concurrent_repeats_store_one_item(factory, worker, client):
    media_id = uuid4()
    apis = [factory.sign_in(worker) for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        responses = list(
            executor.map(lambda api: upload(api, id=media_id, clientId=client.id), apis)
        )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(factory.list_records(MediaItem)) == 1


def test_other_content_under_a_stored_id_overwrites_nothing(worker_api, client):
    media_id = upload(worker_api, PDF, clientId=client.id).json["id"]

    response = upload(worker_api, build_image(), id=media_id, clientId=client.id)

    assert response.status_code == 409
    assert download(worker_api, f"/media/{media_id}/url").data == PDF


def test_object_store_outage_stores_no_row(app, monkeypatch, worker_api, factory, client):
    def raise_outage(*_arguments):
        raise ServiceUnavailableError("object store request failed")

    object_store = app.extensions["verandah_integrations"].object_store
    monkeypatch.setattr(object_store, "put_object", raise_outage)

    assert upload(worker_api, clientId=client.id).status_code == 503
    assert factory.list_records(MediaItem) == []


def test_thumbnail_is_small_and_upright(worker_api, client):
    exif = Image.Exif()
    exif[EXIF_ORIENTATION] = 6
    item = upload(worker_api, build_image((2048, 1536), exif=exif), clientId=client.id).json

    response = download(worker_api, f"/media/{item['id']}/url", variant="thumbnail")

    assert Image.open(BytesIO(response.data)).size == (360, 480)


def test_thumbnail_of_a_transparent_image_has_a_white_background(worker_api, client):
    content = build_image(image_format="PNG", mode="RGBA")
    item = upload(worker_api, content, clientId=client.id).json

    response = download(worker_api, f"/media/{item['id']}/url", variant="thumbnail")

    assert Image.open(BytesIO(response.data)).getpixel((0, 0)) == (255, 255, 255)


def test_signed_url_stops_working_after_five_minutes(worker_api, client):
    item = upload(worker_api, clientId=client.id).json
    url = worker_api.get(f"/media/{item['id']}/url").json["url"]

    with time_machine.travel(get_now() + timedelta(minutes=5, seconds=2)):
        assert worker_api.get(url).status_code == 403


def test_download_is_audited(worker_api, factory, worker, client):
    item = upload(worker_api, clientId=client.id).json

    worker_api.get(f"/media/{item['id']}/url")

    [event] = factory.list_records(AuditEvent, action="download")
    assert (str(event.record_id), event.user_id) == (item["id"], worker.id)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("exif", DAMAGED_EXIF_BLOCKS.values(), ids=DAMAGED_EXIF_BLOCKS)
def test_photo_with_damaged_metadata_is_stored(worker_api, client, image_format, exif):
    content = build_image(image_format=image_format, exif=exif, dpi=(72, 72))

    assert upload(worker_api, content, clientId=client.id).status_code == 201
