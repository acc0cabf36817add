import pytest

from tests.media.builders import PDF, download
from verandah.models.clients import Permission
from verandah.models.documents import DocumentKind
from verandah.models.teams import Team
from verandah.models.users import Role


@pytest.fixture
def documents(publish):
    return {kind.value: publish(kind) for kind in DocumentKind}


def get_synced_kinds(api):
    return {document["kind"] for document in api.pull()["changed"]["documents"]}


def get_downloadable_kinds(api, documents):
    return {
        kind
        for kind, document in documents.items()
        if api.get(f"/documents/{document.id}/url").status_code == 200
    }


@pytest.mark.usefixtures("shift")
def test_worker_downloads_a_care_plan(worker_api, publish):
    response = download(worker_api, f"/documents/{publish().id}/url")

    assert (response.data, response.mimetype) == (PDF, "application/pdf")


@pytest.mark.usefixtures("shift")
def test_worker_never_gets_statements_or_service_agreements(worker_api, documents):
    assert get_synced_kinds(worker_api) == {"care_plan", "other"}
    assert get_downloadable_kinds(worker_api, documents) == {"care_plan", "other"}


def test_unrostered_worker_gets_no_document(worker_api, documents):
    assert get_downloadable_kinds(worker_api, documents) == set()


def test_coordinator_lists_every_kind_for_their_team(coordinator_api, client, documents):
    page = coordinator_api.get(f"/clients/{client.id}/documents").json

    assert {document["kind"] for document in page["items"]} == set(documents)


@pytest.mark.usefixtures("coordinator")
def test_coordinator_of_another_team_gets_no_document(factory, documents):
    other_coordinator = factory.create_user(Role.COORDINATOR, factory.create(Team, name="North"))

    assert get_downloadable_kinds(factory.sign_in(other_coordinator), documents) == set()


def test_other_organisation_gets_no_document(other_factory, documents):
    other_api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert get_downloadable_kinds(other_api, documents) == set()


@pytest.mark.parametrize(
    ("permission", "expected_kinds"),
    [
        (Permission.VIEW_DOCUMENTS, {"care_plan", "service_agreement", "other"}),
        (Permission.VIEW_FUNDING, {"statement"}),
        (Permission.VIEW_VISITS, set()),
    ],
)
def test_nominee_gets_the_permitted_kinds(factory, client, documents, permission, expected_kinds):
    nominee = factory.create_user(Role.NOMINEE)
    factory.create_link(nominee, client, [permission])
    factory.create_link(nominee, factory.create_client())
    nominee_api = factory.sign_in(nominee)

    assert get_synced_kinds(nominee_api) == expected_kinds
    assert get_downloadable_kinds(nominee_api, documents) == expected_kinds
