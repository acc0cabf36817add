from uuid import uuid4

import pytest

from tests.portal.builders import create_contact, get_error
from verandah.models.clients import Permission

CONTACT = {"name": "Bev Morris", "relationship": "Neighbour", "phone": "0491 570 157"}


@pytest.fixture
def contacts(factory, client):
    return [create_contact(factory, client, "Ann", 1), create_contact(factory, client, "Bob", 2)]


def get_path(client, contact_id):
    return f"/clients/{client.id}/emergency-contacts/{contact_id}"


def pull_contacts(api):
    contacts = api.pull()["changed"]["emergencyContacts"]
    return sorted((contact["priority"], contact["name"]) for contact in contacts)


def test_new_contact_reaches_the_worker_last_in_order(
    participant_api, worker_api, client, visit, contacts
):
    participant_api.put(get_path(client, uuid4()), json=CONTACT)

    assert pull_contacts(worker_api) == [(1, "Ann"), (2, "Bob"), (3, "Bev Morris")]


def test_saving_twice_adds_one_contact(participant_api, client):
    path = get_path(client, uuid4())

    participant_api.put(path, json=CONTACT)
    participant_api.put(path, json=CONTACT)

    assert pull_contacts(participant_api) == [(1, "Bev Morris")]


def test_edit_is_marked_as_made_in_the_app(factory, participant_api, client, contacts):
    participant_api.put(get_path(client, contacts[0].id), json=CONTACT)

    contact = factory.reload(contacts[0])
    assert contact.phone == "+61491570157"
    assert contact.contact_edited_at is not None


def test_deletion_promotes_the_next_contact(participant_api, client, contacts):
    participant_api.delete(get_path(client, contacts[0].id))

    assert pull_contacts(participant_api) == [(1, "Bob")]


def test_deletion_keeps_the_order_of_contacts_with_equal_priority(factory, participant_api, client):
    names = ["Ann", "Bob", "Cam", "Dee", "Eve", "Fay"]
    contacts = [create_contact(factory, client, name, 1) for name in names]

    participant_api.delete(get_path(client, contacts[0].id))

    assert [name for _, name in pull_contacts(participant_api)] == names[1:]


def test_contacts_can_be_reordered(participant_api, client, contacts):
    body = {"contactIds": [str(contact.id) for contact in reversed(contacts)]}

    participant_api.put(f"/clients/{client.id}/emergency-contact-order", json=body)

    assert pull_contacts(participant_api) == [(1, "Bob"), (2, "Ann")]


def test_order_that_omits_a_contact_is_refused(participant_api, client, contacts):
    body = {"contactIds": [str(contacts[1].id)]}

    response = participant_api.put(f"/clients/{client.id}/emergency-contact-order", json=body)

    assert get_error(response) == (409, "contacts_changed")


def test_eleventh_contact_is_refused(factory, participant_api, client):
    for priority in range(1, 11):
        create_contact(factory, client, "Ann", priority)

    response = participant_api.put(get_path(client, uuid4()), json=CONTACT)

    assert get_error(response) == (409, "too_many_contacts")


def test_invalid_phone_number_is_refused(participant_api, client):
    response = participant_api.put(get_path(client, uuid4()), json=CONTACT | {"phone": "1234"})

    assert list(response.json["details"]["json"]) == ["phone"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_clients_contact_is_not_found(factory, participant_api, client, method):
    contact = create_contact(factory, factory.create_client(), "Ann", 1)

    response = participant_api.open(get_path(client, contact.id), method=method, json=CONTACT)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("PUT", f"emergency-contacts/{'0' * 8}-0000-0000-0000-{'0' * 12}"),
        ("DELETE", f"emergency-contacts/{'0' * 8}-0000-0000-0000-{'0' * 12}"),
        ("PUT", "emergency-contact-order"),
        ("PATCH", "contact-details"),
    ],
)
def test_nominee_needs_the_permission_to_edit(sign_in_nominee, client, method, suffix):
    api = sign_in_nominee(Permission.EDIT_CONTACTS)

    response = api.open(
        f"/clients/{client.id}/{suffix}", method=method, json=CONTACT | {"contactIds": []}
    )

    assert get_error(response) == (403, "permission_denied")


def test_new_phone_number_reaches_the_worker(participant_api, worker_api, client, visit):
    participant_api.patch(f"/clients/{client.id}/contact-details", json={"phone": "0491570158"})

    assert worker_api.pull()["changed"]["clients"][0]["phone"] == "+61491570158"


def test_omitted_contact_detail_is_kept(factory, participant_api, client):
    factory.update(client, email="maggie@example.org")

    response = participant_api.patch(f"/clients/{client.id}/contact-details", json={"phone": None})

    assert response.json["email"] == "maggie@example.org"
