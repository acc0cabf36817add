"""Every operation, as every caller, with their own ids and with ids that they may not see."""

import re
from uuid import uuid4

import pytest

from tests.security.client_records import ANONYMOUS, API_KEY
from tests.security.expectations import EXPECTATIONS, PORTAL, PROVIDER, PUBLIC, USERS
from tests.security.operations import OK
from verandah.models.users import Role

pytestmark = pytest.mark.usefixtures("rolled_back_requests")

PROTECTED = [item for item in EXPECTATIONS if item.callers != PUBLIC]
# All staff of an organisation share its form templates, and may be able to message each other.
ORGANISATION_WIDE_IDS = {"template_id", "colleague_id", "worker_id"}
# The kind of record that each operation creates under an id that the caller chooses.
CHOSEN_ID_NAMES = {
    "createChangeRequest": "change_request_id",
    "createFeedback": "feedback_id",
    "saveEmergencyContact": "contact_id",
    "uploadMedia": "media_id",
}
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def parametrize_callers(expectations, list_callers):
    cases = [
        pytest.param(expectation, caller, id=f"{expectation}-{caller}")
        for expectation in expectations
        for caller in sorted(list_callers(expectation))
    ]
    return pytest.mark.parametrize(("expectation", "caller"), cases)


def list_hidden_relations(caller):
    if caller == API_KEY:
        return ["other organisation"]
    if caller is Role.COORDINATOR:
        return ["other team", "other organisation"]
    return ["same team", "other team", "other organisation"]


def list_hidden_texts(records, other_records, caller):
    texts = []
    for relation in list_hidden_relations(caller):
        other = other_records[relation]
        texts += [other.marker, *other.list_client_record_ids()]
    texts += [str(user.id) for user in other_records["other organisation"].users.values()]
    if caller in PORTAL:
        worker = records.users[Role.WORKER]
        texts += [records.staff_marker, worker.username, worker.email]
    if caller is Role.WORKER:
        texts.append(records.finance_marker)
    return texts


def list_substitutions(expectation, other_records, caller):
    """Return the hidden ids to send in place of the caller's own: each alone, then all at once."""
    substitutions = []
    for relation in list_hidden_relations(caller):
        values = other_records[relation].get_values(caller)
        hidden_ids = {
            name: values[name]
            for name in expectation.list_id_names()
            if relation == "other organisation" or name not in ORGANISATION_WIDE_IDS
        }
        substitutions += [(relation, {name: value}) for name, value in hidden_ids.items()]
        if len(hidden_ids) > 1:
            substitutions.append((relation, hidden_ids))
    return substitutions


def describe_response(response):
    return response.status_code, UUID_PATTERN.sub("<id>", response.text)


@parametrize_callers(EXPECTATIONS, lambda expectation: expectation.callers)
def test_permitted_caller_receives_only_their_own_data(records, other_records, expectation, caller):
    response = expectation.send_request(records.apis[caller], records.get_values(caller))

    assert expectation.get_outcome(response) == expectation.outcome, response.text
    hidden_texts = list_hidden_texts(records, other_records, caller)
    assert [text for text in hidden_texts if text.encode() in response.data] == []


@parametrize_callers(
    PROTECTED, lambda item: {ANONYMOUS} | (USERS if item.callers == PROVIDER else PROVIDER)
)
def test_caller_without_the_right_kind_of_token_gets_401(records, expectation, caller):
    assert (
        expectation.send_request(records.apis[caller], records.get_values(caller)).status_code
        == 401
    )


@parametrize_callers(
    PROTECTED, lambda item: [] if item.callers == PROVIDER else USERS - item.callers
)
def test_other_role_is_refused(records, expectation, caller):
    response = expectation.send_request(records.apis[caller], records.get_values(caller))

    expected_outcome = expectation.outcomes_by_role.get(caller, "forbidden")
    assert expectation.get_outcome(response) == expected_outcome, response.text


@parametrize_callers(PROTECTED, lambda item: item.callers if item.list_id_names() else [])
def test_hidden_id_is_answered_like_an_unknown_one(records, other_records, expectation, caller):
    api, values = records.apis[caller], records.get_values(caller)

    for relation, hidden_ids in list_substitutions(expectation, other_records, caller):
        response = expectation.send_request(api, values | hidden_ids)

        case = f"{list(hidden_ids)} of {relation}: {response.text}"
        expected_outcomes = {
            expectation.outcomes_by_hidden_id.get(name, expectation.hidden_id_outcome)
            for name in hidden_ids
        }
        # One refused id is enough to refuse the request.
        assert expectation.get_outcome(response) in (expected_outcomes - {OK} or {OK}), case
        assert other_records[relation].marker not in response.text, case
        # A successful write answers with its own time, so two of them differ.
        if expected_outcomes != {OK} or response.request.method == "GET":
            unknown_ids = {name: uuid4() for name in hidden_ids}
            unknown_response = expectation.send_request(api, values | unknown_ids)
            assert describe_response(response) == describe_response(unknown_response), case


@parametrize_callers(
    PROTECTED, lambda item: item.callers if "new_uuid" in item.list_placeholders() else []
)
def test_new_record_cannot_take_the_id_of_a_hidden_one(records, other_records, expectation, caller):
    other = other_records["other team"]
    hidden_id = other.get_values(caller)[CHOSEN_ID_NAMES[expectation.operation_id]]
    values = records.get_values(caller) | {"new_uuid": hidden_id}

    response = expectation.send_request(records.apis[caller], values)

    assert response.status_code in {404, 409}, response.text
    assert other.marker not in response.text
