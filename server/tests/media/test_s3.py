from io import BytesIO
from urllib.parse import parse_qs, urlsplit

import pytest
import requests

from tests.media.builders import PDF, build_image, upload
from tests.s3_server import REGION, create_bucket, run_s3_server
from verandah.config import ConfigError
from verandah.errors import ServiceUnavailableError
from verandah.integrations import Integrations
from verandah.integrations.s3 import S3ObjectStore, load_s3_object_store


@pytest.fixture(scope="module")
def endpoint_url():
    with run_s3_server() as url, pytest.MonkeyPatch.context() as environment:
        environment.setenv("AWS_ACCESS_KEY_ID", "testing")
        environment.setenv("AWS_SECRET_ACCESS_KEY", "testing")
        environment.setenv("AWS_EC2_METADATA_DISABLED", "true")
        yield url


@pytest.fixture(scope="module")
def object_store(endpoint_url):
    return S3ObjectStore(create_bucket(endpoint_url), REGION, endpoint_url)


@pytest.mark.usefixtures("shift")
def test_upload_downloads_from_s3_by_signed_url(app, monkeypatch, object_store, worker_api, client):
    mailer = app.extensions["verandah_integrations"].mailer
    monkeypatch.setitem(app.extensions, "verandah_integrations", Integrations(object_store, mailer))
    content = build_image()
    item = upload(worker_api, content, clientId=client.id).json

    response = requests.get(worker_api.get(f"/media/{item['id']}/url").json["url"], timeout=10)

    assert (response.content, response.headers["Content-Type"]) == (content, "image/jpeg")


def test_stored_object_can_be_opened(object_store):
    object_store.put_object("plan", BytesIO(PDF), "application/pdf")

    assert object_store.open_object("plan").read() == PDF


def test_url_is_signed_with_version_4_for_five_minutes(object_store):
    query = parse_qs(urlsplit(object_store.create_signed_url("plan", "application/pdf")).query)

    assert (query["X-Amz-Algorithm"], query["X-Amz-Expires"]) == (["AWS4-HMAC-SHA256"], ["300"])


def test_s3_error_is_reported_as_retryable(endpoint_url):
    object_store = S3ObjectStore("missing-bucket", REGION, endpoint_url)

    with pytest.raises(ServiceUnavailableError):
        object_store.put_object("plan", BytesIO(PDF), "application/pdf")


def test_region_outside_australia_is_refused():
    with pytest.raises(ConfigError, match="AWS_REGION=us-east-1"):
        load_s3_object_store({"AWS_REGION": "us-east-1", "S3_BUCKET": "verandah"})
