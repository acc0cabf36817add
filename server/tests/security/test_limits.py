"""Input past a limit gets an error that names it, for little processor time and memory."""

import json
import time
import tracemalloc
from contextlib import contextmanager

import pytest

from tests.api import build_item, build_note_item, get_now
from tests.forms.builders import build_definition, build_field, build_response_item, publish
from tests.media.builders import PDF, upload
from tests.messages.builders import build_message_item
from tests.provider.builders import Office
from tests.security.operations import OPENAPI, OPERATIONS

MEGABYTE = 1024 * 1024
# Processor time, unlike elapsed time, hardly depends on the machine's load. The limit allows for
# tracemalloc, which slows Python several times.
MAX_PROCESSOR_SECONDS = 10
MAX_ALLOCATED_BYTES = 100 * MEGABYTE
# About 1 MB of JSON, and each element is invalid.
LONG_LIST = [{}] * 300_000


@contextmanager
def limit_resources():
    tracemalloc.start()
    start_seconds = time.thread_time()
    try:
        yield
        processor_seconds = time.thread_time() - start_seconds
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()
    assert processor_seconds < MAX_PROCESSOR_SECONDS
    assert peak_bytes < MAX_ALLOCATED_BYTES


@pytest.fixture
def office(factory):
    return Office(factory)


def post_json(api, path, body):
    content = body if isinstance(body, str) else json.dumps(body, separators=(",", ":"))
    with limit_resources():
        return api.post(path, data=content, content_type="application/json")


def push_items(api, *items):
    return post_json(api, "/sync/push", {"deviceSentAt": get_now().isoformat(), "items": items})


def get_rejection_message(api, item):
    [result] = push_items(api, item).json["results"]
    assert (result["status"], result["code"]) == ("rejected", "validation_failed")
    return result["message"]


def list_unbounded_arrays(schema, name):
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return list_unbounded_arrays(OPENAPI["components"]["schemas"][name], name)
    names = {name} if "items" in schema and "maxItems" not in schema else set()
    for key, child in schema.get("properties", {}).items():
        names |= list_unbounded_arrays(child, f"{name}.{key}")
    for child in [*schema.get("anyOf", []), *schema.get("allOf", []), schema.get("items")]:
        names |= list_unbounded_arrays(child, name) if child else set()
    return names


@pytest.mark.parametrize("length", [20_001, 4 * MEGABYTE])
def test_note_past_20000_characters(worker_api, shift, length):
    assert "20000" in get_rejection_message(worker_api, build_note_item(shift, body="a" * length))


@pytest.mark.parametrize("length", [4001, 4 * MEGABYTE])
def test_message_past_4000_characters(worker_api, factory, length):
    item = build_message_item(factory.team.id, "a" * length)

    assert "4000" in get_rejection_message(worker_api, item)


def test_push_past_200_items(worker_api):
    response = push_items(worker_api, *LONG_LIST)

    assert response.status_code == 413
    assert "200" in response.json["message"]


@pytest.mark.parametrize("path", ["/sync/push", "/auth/login"])
def test_json_past_5_mb(worker_api, path):
    response = post_json(worker_api, path, {"padding": "a" * 5 * MEGABYTE})

    assert response.status_code == 413
    assert str(5 * MEGABYTE) in response.json["message"]


def test_deep_answer_is_rejected_alone(worker_api, factory, shift):
    answer = json.loads("[" * 500 + "]" * 500)
    item = build_response_item(shift, publish(factory).template, answers={"comment": answer})

    results = push_items(worker_api, item, build_note_item(shift)).json["results"]

    assert [result["status"] for result in results] == ["rejected", "ok"]


def test_number_of_a_million_digits(anonymous_api):
    response = post_json(anonymous_api, "/auth/login", '{"orgCode":' + "9" * 1_000_000 + "}")

    assert response.status_code == 400


def test_every_list_in_a_request_has_a_limit():
    schemas = [OPENAPI["components"]["schemas"]["PushPayloads"]] + [
        content["schema"]
        for operation in OPERATIONS.values()
        for content in operation.definition.get("requestBody", {}).get("content", {}).values()
    ]

    assert set().union(*(list_unbounded_arrays(schema, "") for schema in schemas)) == set()


def test_note_with_a_long_list_of_goals(worker_api, shift):
    message = get_rejection_message(worker_api, build_note_item(shift, goals=LONG_LIST))

    assert "maximum length 50" in message


def test_long_list_of_notification_ids(worker_api):
    item = build_item("notification_read", {"notificationIds": LONG_LIST})

    assert "maximum length 200" in get_rejection_message(worker_api, item)


def test_form_response_past_500_answers(worker_api, factory, shift):
    answers = {f"{'a' * 64}{index}": 1 for index in range(60_000)}
    item = build_response_item(shift, publish(factory).template, answers=answers)

    assert "maximum length 500" in get_rejection_message(worker_api, item)


@pytest.mark.parametrize(
    "sections",
    [
        build_definition(*(build_field(f"field{index}") for index in range(501)))["sections"],
        build_definition(*LONG_LIST[:90_000])["sections"],
        build_definition(*LONG_LIST[:500])["sections"] * 180,
        LONG_LIST[:90_000],
    ],
    ids=["501 fields", "one long section", "full sections", "many sections"],
)
def test_form_template_past_500_fields(office, sections):
    record = {
        "externalId": "F1",
        "name": "A",
        "kind": "checklist",
        "schema": {"sections": sections},
    }

    response = post_json(office.api, "/provider/form-templates", {"records": [record]})

    assert response.status_code == 422
    assert "500" in response.text


def test_batch_past_1000_records(office):
    response = post_json(office.api, "/provider/shifts", {"records": LONG_LIST})

    assert response.status_code == 422
    assert "1000" in response.text


def test_batch_past_100000_nested_list_entries(office):
    definition = build_definition(*[build_field(options=[{}] * 100)] * 500)

    response = post_json(
        office.api, "/provider/form-templates", {"records": [{"schema": definition}] * 10}
    )

    assert response.status_code == 422
    assert "100000 list entries" in response.text


def test_media_past_25_mb(worker_api, client, shift):
    content = PDF.ljust(25 * MEGABYTE + 1)

    with limit_resources():
        response = upload(worker_api, content, clientId=client.id)

    assert response.status_code == 413
    assert str(25 * MEGABYTE) in response.json["message"]


def test_import_file_past_20_mb(office):
    content = b"a" * (20 * MEGABYTE + 1)

    with limit_resources():
        response = office.upload_file("teams", content)

    assert response.status_code == 413
    assert str(20 * MEGABYTE) in response.json["message"]
