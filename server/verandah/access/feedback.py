from sqlalchemy import Select, select

from verandah.access.clients import select_coordinated_client_ids, select_linked_client_ids
from verandah.access.viewer import Viewer
from verandah.models.feedback import Feedback
from verandah.models.users import PORTAL_ROLES


def select_visible_feedback(viewer: Viewer) -> Select[Feedback]:
    """Select a coordinator's teams' feedback, or what a client or nominee wrote themselves."""
    feedback = select(Feedback).where(Feedback.org_id == viewer.org_id)
    if viewer.role in PORTAL_ROLES:
        return feedback.where(
            Feedback.author_id == viewer.user_id,
            Feedback.client_id.in_(select_linked_client_ids(viewer)),
        )
    return feedback.where(Feedback.client_id.in_(select_coordinated_client_ids(viewer)))
