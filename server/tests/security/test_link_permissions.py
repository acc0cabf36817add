"""What a nominee can still do without one permission, and after their link has ended."""

from contextlib import contextmanager
from datetime import date

import pytest

from tests.security.expectations import EXPECTATIONS
from tests.security.operations import OK
from tests.security.transactions import roll_back_requests
from verandah.models.clients import ClientLink, Permission
from verandah.models.users import Role

NOMINEE_EXPECTATIONS = [
    item
    for item in EXPECTATIONS
    if Role.NOMINEE in item.callers
    # Hashing passwords is slow, and has nothing to do with links.
    and item.operation_id != "changeOwnPassword"
]
REQUESTS_BY_PERMISSION = {
    # A change request is about a visit, so it needs both permissions.
    Permission.VIEW_VISITS: {"listPastVisits", "createChangeRequest", "withdrawChangeRequest"},
    Permission.REQUEST_CHANGES: {"createChangeRequest", "withdrawChangeRequest"},
    Permission.SEND_MESSAGES: {
        "getMediaUrl",
        "listConversationMembers",
        "listMessages",
        "pushItems-message",
        "uploadMedia",
    },
    Permission.VIEW_DOCUMENTS: {"getDocument", "getDocumentUrl"},
    Permission.VIEW_FUNDING: {"getDocumentUrl"},
    Permission.EDIT_CONTACTS: {
        "deleteEmergencyContact",
        "orderEmergencyContacts",
        "saveEmergencyContact",
        "updateClientContactDetails",
    },
}


@contextmanager
def change_link(records, **values):
    [link] = records.factory.list_records(ClientLink, user_id=records.users[Role.NOMINEE].id)
    records.factory.update(link, **values)
    try:
        yield
    finally:
        records.factory.update(link, end_date=None, permissions=link.permissions)


def send_every_request(records):
    api, values = records.apis[Role.NOMINEE], records.get_values(Role.NOMINEE)
    with roll_back_requests():
        return [(item, item.send_request(api, values)) for item in NOMINEE_EXPECTATIONS]


def list_other_permissions(permission):
    return [other.value for other in Permission if other is not permission]


@pytest.mark.parametrize("permission", Permission)
def test_missing_permission_refuses_exactly_its_requests(records, permission):
    with change_link(records, permissions=list_other_permissions(permission)):
        results = send_every_request(records)

    refused_names = {str(item) for item, response in results if item.get_outcome(response) != OK}
    assert refused_names == REQUESTS_BY_PERMISSION[permission]


def test_no_response_holds_funding_without_its_permission(records):
    with change_link(records, permissions=list_other_permissions(Permission.VIEW_FUNDING)):
        results = send_every_request(records)

    assert [
        str(item) for item, response in results if records.finance_marker in response.text
    ] == []


def test_no_response_holds_the_client_after_the_link_has_ended(records):
    with change_link(records, end_date=date(2020, 1, 1)):
        results = send_every_request(records)

    assert [str(item) for item, response in results if records.marker in response.text] == []
