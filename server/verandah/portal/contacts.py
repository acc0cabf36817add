"""Changes that a client or nominee makes to contact details and emergency contacts."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from verandah.access.caller import Caller
from verandah.access.clients import check_permission
from verandah.audit import add_record, update_record
from verandah.clients.service import list_emergency_contacts
from verandah.errors import ConflictError, NotFoundError
from verandah.extensions import db
from verandah.models.clients import Client, EmergencyContact, Permission

MAX_EMERGENCY_CONTACT_COUNT = 10


def update_contact_details(caller: Caller, client_id: UUID, values: dict[str, Any]) -> Client:
    client = _lock_editable_client(caller, client_id)
    _apply_edit(caller, client, **values)
    return client


def save_emergency_contact(
    caller: Caller, client_id: UUID, contact_id: UUID, values: dict[str, str]
) -> EmergencyContact:
    """Update the contact, or add it last in the order if `contact_id` is new."""
    client = _lock_editable_client(caller, client_id)
    values = {name: value.strip() for name, value in values.items()}
    contact = db.session.get(EmergencyContact, (client.org_id, contact_id))
    if contact is None:
        return _add_contact(caller, client, contact_id, values)
    if contact.client_id != client.id or contact.deleted_at is not None:
        raise NotFoundError(f"contact_id={contact_id} not found")
    _apply_edit(caller, contact, **values)
    return contact


def delete_emergency_contact(caller: Caller, client_id: UUID, contact_id: UUID) -> None:
    client = _lock_editable_client(caller, client_id)
    contact = db.session.get(EmergencyContact, (client.org_id, contact_id))
    if contact is None or contact.client_id != client.id:
        raise NotFoundError(f"contact_id={contact_id} not found")
    if contact.deleted_at is None:
        _apply_edit(caller, contact, deleted_at=caller.now)
        _set_priorities(caller, list_emergency_contacts(client))


def order_emergency_contacts(
    caller: Caller, client_id: UUID, contact_ids: list[UUID]
) -> list[EmergencyContact]:
    client = _lock_editable_client(caller, client_id)
    contacts = {contact.id: contact for contact in list_emergency_contacts(client)}
    if sorted(contact_ids) != sorted(contacts):
        raise ConflictError(
            f"contactIds must list each of the {len(contacts)} contacts once",
            code="contacts_changed",
        )
    ordered_contacts = [contacts[contact_id] for contact_id in contact_ids]
    _set_priorities(caller, ordered_contacts)
    return ordered_contacts


def _lock_editable_client(caller: Caller, client_id: UUID) -> Client:
    """The client's lock serialises changes to the order of their contacts."""
    check_permission(caller.viewer, client_id, Permission.EDIT_CONTACTS)
    return db.session.get_one(
        Client, (caller.user.org_id, client_id), with_for_update={"key_share": True}
    )


def _add_contact(
    caller: Caller, client: Client, contact_id: UUID, values: dict[str, str]
) -> EmergencyContact:
    contacts = list_emergency_contacts(client)
    if len(contacts) >= MAX_EMERGENCY_CONTACT_COUNT:
        raise ConflictError(
            f"client_id={client.id} has the limit of {MAX_EMERGENCY_CONTACT_COUNT} contacts",
            code="too_many_contacts",
        )
    contact = EmergencyContact(
        **values,
        org_id=client.org_id,
        id=contact_id,
        client_id=client.id,
        priority=contacts[-1].priority + 1 if contacts else 1,
        contact_edited_at=caller.now,
    )
    add_record(contact)
    return contact


def _set_priorities(caller: Caller, contacts: Sequence[EmergencyContact]) -> None:
    for priority, contact in enumerate(contacts, start=1):
        _apply_edit(caller, contact, priority=priority)


def _apply_edit(caller: Caller, record: Client | EmergencyContact, **values: Any) -> None:
    if update_record(record, **values):
        record.contact_edited_at = caller.now
