from verandah.access.clients import select_active_links, select_visible_clients
from verandah.access.visits import select_working_set_visits
from verandah.clients.schemas import ClientProfileSchema
from verandah.models.clients import Client, ClientLink
from verandah.models.shifts import Shift
from verandah.models.users import PORTAL_ROLES
from verandah.portal.schemas import ClientLinkSchema, VisitSchema
from verandah.working_set import SyncedCollection

COLLECTIONS = [
    SyncedCollection(
        "clientLinks",
        PORTAL_ROLES,
        ClientLink,
        ClientLinkSchema(),
        select_active_links,
        resets_cache=True,
    ),
    SyncedCollection(
        "clientProfiles", PORTAL_ROLES, Client, ClientProfileSchema(), select_visible_clients
    ),
    SyncedCollection(
        "visits",
        PORTAL_ROLES,
        Shift,
        VisitSchema(),
        select_working_set_visits,
        person_id_column=Shift.worker_id,
    ),
]
