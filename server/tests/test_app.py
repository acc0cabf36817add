import gzip
import json

import pytest

from tests.api import build_note_item
from verandah.config import ConfigError, load_config

SETTINGS = {
    "DATABASE_URL": "postgresql://localhost/verandah",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822c",
}


def test_unknown_path_has_the_error_shape(anonymous_api):
    body = anonymous_api.get("/unknown").json

    assert (set(body), body["code"]) == ({"code", "message"}, "not_found")


def test_validation_error_names_the_field(anonymous_api):
    response = anonymous_api.post("/auth/login", json={"orgCode": "a", "username": "b"})

    assert response.status_code == 422
    assert list(response.json["details"]["json"]) == ["password"]


def test_responses_are_not_cached(worker_api):
    assert worker_api.get("/sync/pull").headers["Cache-Control"] == "no-store"


def test_large_response_is_compressed(worker_api, shift):
    worker_api.push(build_note_item(shift, body="a" * 5000))

    response = worker_api.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["changed"]["notes"]) == 1


@pytest.mark.parametrize("name", SETTINGS)
def test_missing_setting_is_named(name):
    with pytest.raises(ConfigError, match=name):
        load_config(SETTINGS | {name: ""})
