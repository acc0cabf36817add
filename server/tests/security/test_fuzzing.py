"""Schemathesis finds no 5xx and no response outside openapi.json.

FUZZ_SEED and FUZZ_EXAMPLE_COUNT give a different or longer run.
"""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.security.expectations import EXPECTATIONS
from tests.security.operations import OPENAPI, OPERATIONS, build_push_body

pytestmark = pytest.mark.usefixtures("rolled_back_requests")

SEED = int(os.environ.get("FUZZ_SEED", "1"))
SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12")),
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Keeps the failed sign-ins out of the other tests' throttle counters.
CLIENT_ENVIRONMENT = {"REMOTE_ADDR": "127.0.0.2"}


def load_operation(expectation):
    """Return the Schemathesis operation. For a push, its body is the entity's payload."""
    operation = OPERATIONS[expectation.operation_id]
    definition = operation.definition
    if expectation.entity:
        payloads = OPENAPI["components"]["schemas"]["PushPayloads"]["properties"]
        content = {"application/json": {"schema": payloads[expectation.entity]}}
        definition = definition | {"requestBody": {"required": True, "content": content}}
    path_item = OPENAPI["paths"][operation.path] | {operation.method: definition}
    schema = schemathesis.openapi.from_dict(OPENAPI | {"paths": {operation.path: path_item}})
    return schema[operation.path][operation.method]


def replace_ids(generated, example):
    """Put the real ids of `example` in `generated`, so that the request passes the lookups."""
    if isinstance(generated, list) and isinstance(example, list) and example:
        return [replace_ids(item, example[0]) for item in generated]
    if not (isinstance(generated, dict) and isinstance(example, dict)):
        return generated
    return {
        name: example[name]
        if name in example and re.search(r"(Id|Ids|_id)$", name)
        else replace_ids(value, example.get(name))
        for name, value in generated.items()
    }


def send_case(app, case, api):
    # Schemathesis does not decompress a response from an app in the same process.
    headers = {"Accept-Encoding": "identity"}
    if api.token:
        headers["Authorization"] = f"Bearer {api.token}"
    response = case.call(app=app, headers=headers, environ_base=CLIENT_ENVIRONMENT)
    case.validate_response(response, checks=CHECKS)
    return response


@pytest.mark.parametrize(
    "expectation", {str(item): item for item in reversed(EXPECTATIONS)}.values(), ids=str
)
def test_generated_requests_get_documented_answers(app, records, expectation):
    operation = load_operation(expectation)
    cases = operation.as_strategy(schemathesis.GenerationMode.POSITIVE)
    if expectation.query or expectation.body:
        cases |= operation.as_strategy(schemathesis.GenerationMode.NEGATIVE)

    @seed(SEED)
    @SETTINGS
    @given(cases, st.sampled_from(sorted(expectation.callers)))
    def check_case(case, caller):
        path_parameters, query, body = expectation.fill_placeholders(records.get_values(caller))
        case.path_parameters = replace_ids(case.path_parameters, path_parameters)
        case.query = replace_ids(case.query, query)
        case.body = replace_ids(case.body, body)
        # Bytes stand for a body that is not JSON, and are sent as they are.
        if expectation.entity and not isinstance(case.body, bytes):
            case.body = build_push_body(expectation.entity, case.body)

        response = send_case(app, case, records.apis[caller])

        # A push reports an item's unhandled exception inside a 200.
        assert b'"internal_error"' not in response.content
        # A run that outlasts its access tokens would test nothing.
        assert b'"token_expired"' not in response.content

    check_case()
