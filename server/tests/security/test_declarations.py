"""The access expectations cover everything that the app serves."""

import json
import re

import pytest

from tests.security.expectations import EXPECTATIONS, PUBLIC
from tests.security.operations import OPENAPI, OPERATIONS, list_id_fields

PUSH_PAYLOADS = OPENAPI["components"]["schemas"]["PushPayloads"]["properties"]


def list_unsent_fields(names, expectations):
    requests_json = json.dumps([[item.query, item.body] for item in expectations])
    return {name for name in names if f'"{name}":' not in requests_json}


def test_every_route_is_in_the_openapi_file(app):
    routes = {
        (method.lower(), re.sub(r"<(?:.*?:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.rule.startswith("/dev/")
    }

    assert routes == {(operation.method, operation.path) for operation in OPERATIONS.values()}


def test_every_operation_has_an_expectation():
    assert {item.operation_id for item in EXPECTATIONS} == set(OPERATIONS)


def test_every_push_entity_has_an_expectation():
    assert {item.entity for item in EXPECTATIONS if item.entity} == set(PUSH_PAYLOADS)


def test_only_the_expected_operations_are_documented_as_public():
    public_ids = {
        operation_id
        for operation_id, operation in OPERATIONS.items()
        if operation.definition.get("security") == []
    }

    assert public_ids == {item.operation_id for item in EXPECTATIONS if item.callers == PUBLIC}


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS.keys() - {"pushItems"}))
def test_every_id_field_of_an_operation_is_sent(operation_id):
    definition = OPERATIONS[operation_id].definition
    names = list_id_fields([definition.get("parameters"), definition.get("requestBody")])
    expectations = [item for item in EXPECTATIONS if item.operation_id == operation_id]

    assert list_unsent_fields(names, expectations) == set()


@pytest.mark.parametrize("entity", PUSH_PAYLOADS)
def test_every_id_field_of_a_push_payload_is_sent(entity):
    expectations = [item for item in EXPECTATIONS if item.entity == entity]

    assert list_unsent_fields(list_id_fields(PUSH_PAYLOADS[entity]), expectations) == set()
