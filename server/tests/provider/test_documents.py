from io import BytesIO

import pytest

from tests.provider.builders import Office
from verandah.models.documents import Document
from verandah.models.users import Role

PDF = b"%PDF-1.4\n%%EOF\n"

pytestmark = pytest.mark.usefixtures("people")


def upload_document(office, content=PDF, **overrides):
    form = {
        "externalId": "plans/D1",
        "clientExternalId": "C1",
        "kind": "care_plan",
        "title": "Care plan",
        "file": (BytesIO(content), "plan.pdf"),
    }
    return office.api.post("/provider/documents", data=form | overrides)


def withdraw_document(office):
    return office.api.post("/provider/documents/withdraw", json={"externalId": "plans/D1"})


@pytest.fixture
def client_api(factory, people):
    user = factory.create_user(Role.CLIENT)
    factory.create_link(user, people["C1"])
    return factory.sign_in(user)


def test_document_reaches_the_clients_phone(office, client_api):
    document_id = upload_document(office).json["id"]

    assert client_api.pull_ids("documents") == {document_id}


def test_same_upload_again_changes_nothing(office):
    assert upload_document(office).json == upload_document(office).json


def test_new_content_replaces_the_document_on_phones(office, client_api):
    upload_document(office)

    document_id = upload_document(office, PDF + b"% revised\n").json["id"]

    assert client_api.pull_ids("documents") == {document_id}


def test_withdrawn_document_leaves_phones_and_is_retained(factory, office, client_api):
    upload_document(office)

    withdraw_document(office)

    assert client_api.pull_ids("documents") == set()
    assert len(factory.list_records(Document)) == 1


def test_withdrawing_again_changes_nothing(office):
    upload_document(office)

    assert withdraw_document(office).json == withdraw_document(office).json


def test_another_organisation_cannot_withdraw_a_document(office, other_factory):
    upload_document(office)

    assert withdraw_document(Office(other_factory)).status_code == 404


def test_unknown_client_is_named(office):
    response = upload_document(office, clientExternalId="C404")

    assert "'C404'" in response.json["details"]["files"]["clientExternalId"][0]


def test_unknown_field_publishes_nothing(factory, office):
    response = upload_document(office, dryRun="true")

    assert (response.status_code, factory.list_records(Document)) == (422, [])


def test_file_that_is_not_a_pdf_is_refused(office):
    assert upload_document(office, b"<html>").json["code"] == "unsupported_file_type"
