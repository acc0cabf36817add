from sqlalchemy import ColumnElement, Select, exists, false, select

from verandah.access.clients import select_coordinated_client_ids, select_working_set_client_ids
from verandah.access.viewer import Viewer
from verandah.models.incidents import IncidentReview
from verandah.models.notes import NoteRetraction
from verandah.models.users import Role


def select_coordinated_reviews(viewer: Viewer) -> Select[IncidentReview]:
    """Select a coordinator's teams' reviews, and escalated ones. The caller checks the role."""
    return select(IncidentReview).where(
        IncidentReview.org_id == viewer.org_id,
        IncidentReview.client_id.in_(select_coordinated_client_ids(viewer))
        | _is_escalated_to(viewer),
    )


def select_escalated_reviews(viewer: Viewer) -> Select[IncidentReview]:
    """Select the incidents whose files an escalation lets the viewer read."""
    return select(IncidentReview).where(
        IncidentReview.org_id == viewer.org_id, _is_escalated_to(viewer), ~_is_retracted()
    )


def select_handover_reviews(viewer: Viewer) -> Select[IncidentReview]:
    """Select the incidents whose `handover_summary`, and nothing else, the viewer may read."""
    return select(IncidentReview).where(
        IncidentReview.org_id == viewer.org_id,
        IncidentReview.client_id.in_(select_working_set_client_ids(viewer)),
        IncidentReview.handover_summary.is_not(None),
        ~_is_retracted(),
    )


def _is_retracted() -> ColumnElement[bool]:
    return exists().where(
        NoteRetraction.org_id == IncidentReview.org_id, NoteRetraction.note_id == IncidentReview.id
    )


def _is_escalated_to(viewer: Viewer) -> ColumnElement[bool]:
    """Return a condition on `IncidentReview`: an escalation lets the viewer work on it.

    Every coordinator can until it is closed. After that, the one who closed it still can.
    """
    if viewer.role is not Role.COORDINATOR:
        return false()
    return IncidentReview.escalated_at.is_not(None) & (
        IncidentReview.closed_at.is_(None) | (IncidentReview.closed_by_id == viewer.user_id)
    )
