from datetime import timedelta

from sqlalchemy import Select, select

from verandah.access.incidents import select_handover_reviews
from verandah.access.viewer import Viewer
from verandah.incidents.intake import receive_notes
from verandah.incidents.schemas import IncidentHandoverSchema, IncidentReceiptSchema
from verandah.models.incidents import IncidentReview
from verandah.models.notes import Note
from verandah.models.users import STAFF_ROLES
from verandah.notes.schemas import NotePayloadSchema
from verandah.push import PushHandler
from verandah.working_set import SyncedCollection

# How long before the start of the working set's window an incident still appears on phones.
HISTORY_PERIOD = timedelta(days=90)


def select_handovers(viewer: Viewer) -> Select[IncidentReview]:
    return select_handover_reviews(viewer).where(
        IncidentReview.handover_changed_at > viewer.window_start - HISTORY_PERIOD
    )


def select_receipts(viewer: Viewer) -> Select[IncidentReview]:
    return select(IncidentReview).where(
        IncidentReview.org_id == viewer.org_id,
        IncidentReview.author_id == viewer.user_id,
        IncidentReview.submitted_at > viewer.window_start - HISTORY_PERIOD,
    )


COLLECTIONS = [
    SyncedCollection(
        "incidentHandovers",
        STAFF_ROLES,
        IncidentReview,
        IncidentHandoverSchema(),
        select_handovers,
        person_id_column=IncidentReview.author_id,
    ),
    SyncedCollection(
        "incidentReceipts",
        STAFF_ROLES,
        IncidentReview,
        IncidentReceiptSchema(),
        select_receipts,
        person_id_column=IncidentReview.acknowledged_by_id,
    ),
]

PUSH_HANDLERS = [PushHandler("note", STAFF_ROLES, NotePayloadSchema(), Note, receive_notes)]
