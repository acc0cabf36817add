"""Everything that a pull sends and a push accepts."""

from verandah.change_requests import sync as change_requests
from verandah.clients import sync as clients
from verandah.documents import sync as documents
from verandah.forms import sync as forms
from verandah.funding import sync as funding
from verandah.incidents import sync as incidents
from verandah.media import sync as media
from verandah.messages import sync as messages
from verandah.notes import sync as notes
from verandah.notifications import sync as notifications
from verandah.portal import sync as portal
from verandah.profile import sync as profile
from verandah.shifts import sync as shifts
from verandah.sync.directory import ORGANISATIONS, PEOPLE

COLLECTIONS = [
    ORGANISATIONS,
    PEOPLE,
    *clients.COLLECTIONS,
    *shifts.COLLECTIONS,
    *notes.COLLECTIONS,
    *incidents.COLLECTIONS,
    *forms.COLLECTIONS,
    *media.COLLECTIONS,
    *documents.COLLECTIONS,
    *funding.COLLECTIONS,
    *messages.COLLECTIONS,
    *notifications.COLLECTIONS,
    *change_requests.COLLECTIONS,
    *portal.COLLECTIONS,
    *profile.COLLECTIONS,
]

# Handlers run in this order, so an entity comes after those that it refers to.
PUSH_HANDLERS = [
    *shifts.PUSH_HANDLERS,
    # A note can open an incident review, so `incidents` has the handler for every note.
    *incidents.PUSH_HANDLERS,
    *forms.PUSH_HANDLERS,
    *messages.PUSH_HANDLERS,
    *notifications.PUSH_HANDLERS,
    *documents.PUSH_HANDLERS,
]
