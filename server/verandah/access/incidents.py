from sqlalchemy import Select, exists, select

from verandah.access.clients import select_coordinated_client_ids, select_working_set_client_ids
from verandah.access.viewer import Viewer
from verandah.models.incidents import IncidentReview
from verandah.models.notes import NoteRetraction


def select_coordinated_reviews(viewer: Viewer) -> Select[IncidentReview]:
    """Select the reviews of a coordinator's teams. The caller checks the role.

    An escalation goes to every coordinator, so each of them can work on it until it is closed.
    """
    is_escalated = IncidentReview.escalated_at.is_not(None) & IncidentReview.closed_at.is_(None)
    return select(IncidentReview).where(
        IncidentReview.org_id == viewer.org_id,
        IncidentReview.client_id.in_(select_coordinated_client_ids(viewer)) | is_escalated,
    )


def select_handover_reviews(viewer: Viewer) -> Select[IncidentReview]:
    """Select the incidents whose `handover_summary`, and nothing else, the viewer may read."""
    is_retracted = exists().where(
        NoteRetraction.org_id == IncidentReview.org_id, NoteRetraction.note_id == IncidentReview.id
    )
    return select(IncidentReview).where(
        IncidentReview.org_id == viewer.org_id,
        IncidentReview.client_id.in_(select_working_set_client_ids(viewer)),
        IncidentReview.handover_summary.is_not(None),
        ~is_retracted,
    )
