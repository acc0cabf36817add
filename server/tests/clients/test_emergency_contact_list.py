from tests.api import get_now
from tests.portal.builders import create_contact


def test_current_contacts_are_listed_by_priority(coordinator_api, factory, client):
    create_contact(factory, client, "Second", priority=2)
    create_contact(factory, client, "First", priority=1)
    create_contact(factory, client, "Deleted", priority=3, deleted_at=get_now())

    contacts = coordinator_api.get(f"/clients/{client.id}/emergency-contacts").json

    assert [contact["name"] for contact in contacts] == ["First", "Second"]


def test_unrostered_worker_gets_not_found(worker_api, client):
    assert worker_api.get(f"/clients/{client.id}/emergency-contacts").status_code == 404
