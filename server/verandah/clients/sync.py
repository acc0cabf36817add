from sqlalchemy import Select, select

from verandah.access.clients import select_linked_client_ids, select_working_set_client_ids
from verandah.access.viewer import Viewer
from verandah.clients.schemas import ClientSchema, EmergencyContactSchema
from verandah.models.clients import Client, EmergencyContact
from verandah.models.users import ALL_ROLES, STAFF_ROLES
from verandah.working_set import SyncedCollection


def select_clients(viewer: Viewer) -> Select[Client]:
    return select(Client).where(
        Client.org_id == viewer.org_id, Client.id.in_(select_working_set_client_ids(viewer))
    )


def select_emergency_contacts(viewer: Viewer) -> Select[EmergencyContact]:
    client_ids = (
        select_working_set_client_ids(viewer)
        if viewer.role in STAFF_ROLES
        else select_linked_client_ids(viewer)
    )
    return select(EmergencyContact).where(
        EmergencyContact.org_id == viewer.org_id,
        EmergencyContact.client_id.in_(client_ids),
        EmergencyContact.deleted_at.is_(None),
    )


COLLECTIONS = [
    SyncedCollection("clients", STAFF_ROLES, Client, ClientSchema(), select_clients),
    SyncedCollection(
        "emergencyContacts",
        ALL_ROLES,
        EmergencyContact,
        EmergencyContactSchema(),
        select_emergency_contacts,
    ),
]
