"""Small input that expands in memory is handled under a cap on the whole process."""

import sys
import zlib
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests.media.builders import build_image
from tests.security.capped_process import MEGABYTE, CappedProcess

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="RLIMIT_DATA needs Linux")

MAX_REFUSAL_BYTES = 50 * MEGABYTE
MAX_THUMBNAIL_BYTES = 300 * MEGABYTE


@pytest.fixture(scope="module")
def process(app, config):
    process = CappedProcess(config)
    yield process
    process.close()


@pytest.fixture
def upload_image(process, worker_api, client, shift):
    def post_image(content, max_bytes):
        data = {"id": str(uuid4()), "clientId": str(client.id), "file": (BytesIO(content), "photo")}
        return process.post_request(worker_api, "/media", data=data, max_bytes=max_bytes)

    return post_image


def build_png_chunk(name, content):
    return len(content).to_bytes(4) + name + content + zlib.crc32(name + content).to_bytes(4)


def build_transparent_png(width, height):
    """Return an RGBA image without allocating its pixels. Data past 128 MB is left out."""
    byte_count = min((1 + 4 * width) * height, 128 * MEGABYTE)
    header = width.to_bytes(4) + height.to_bytes(4) + bytes([8, 6, 0, 0, 0])
    chunks = {b"IHDR": header, b"IDAT": zlib.compress(bytes(byte_count), 1), b"IEND": b""}
    return b"\x89PNG\r\n\x1a\n" + b"".join(build_png_chunk(*chunk) for chunk in chunks.items())


def test_cap_covers_native_allocations(process):
    with pytest.raises(MemoryError):
        process.call_function(Image.new, "RGBA", (5000, 5000), "white", max_bytes=MAX_REFUSAL_BYTES)


@pytest.mark.parametrize("opening", ["[", '{"a":'])
def test_deep_json_is_refused(process, anonymous_api, opening):
    status_code, body = process.post_request(
        anonymous_api,
        "/auth/login",
        data=opening * 1_000_000,
        content_type="application/json",
        max_bytes=MAX_REFUSAL_BYTES,
    )

    assert (status_code, body["message"]) == (422, "JSON body exceeds the nesting limit")


@pytest.mark.parametrize(
    "size",
    [(5001, 5000), (100_000, 100_000), (2**31 - 1, 1), (25_000_000, 1), (25, 1_000_000)],
    ids=str,
)
def test_huge_png_is_refused_from_its_header(upload_image, size):
    _, body = upload_image(build_transparent_png(*size), MAX_REFUSAL_BYTES)

    assert body["code"] == "image_too_large"


def test_huge_jpeg_is_refused_from_its_header(upload_image):
    content = build_image((8000, 8000), mode="L", progressive=True)

    _, body = upload_image(content, MAX_REFUSAL_BYTES)

    assert body["code"] == "image_too_large"


@pytest.mark.parametrize("size", [(5000, 5000), (381, 65_535), (65_535, 381)], ids=str)
def test_largest_accepted_png_is_stored(upload_image, size):
    status_code, _ = upload_image(build_transparent_png(*size), MAX_THUMBNAIL_BYTES)

    assert status_code == 201
