from verandah.access.visits import select_working_set_change_requests
from verandah.change_requests.schemas import ChangeRequestSchema
from verandah.models.change_requests import ChangeRequest
from verandah.models.users import PORTAL_ROLES
from verandah.working_set import SyncedCollection

COLLECTIONS = [
    SyncedCollection(
        "changeRequests",
        PORTAL_ROLES,
        ChangeRequest,
        ChangeRequestSchema(),
        select_working_set_change_requests,
        person_id_column=ChangeRequest.requester_id,
    ),
]
