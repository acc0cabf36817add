"""The shifts that clients and nominees see as visits, and the requests to change them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, literal, select

from verandah.access.clients import select_coordinated_client_ids, select_linked_client_ids
from verandah.access.viewer import Viewer
from verandah.models.change_requests import ChangeRequest
from verandah.models.clients import Permission
from verandah.models.shifts import Shift
from verandah.models.users import PORTAL_ROLES

# Added to the staff window, it gives the upcoming visits of about 3 months.
VISIT_WINDOW_EXTENSION = timedelta(weeks=12)


def select_visible_visits(viewer: Viewer) -> Select[Shift]:
    return select(Shift).where(
        Shift.org_id == viewer.org_id,
        Shift.client_id.in_(select_linked_client_ids(viewer, Permission.VIEW_VISITS)),
    )


def select_working_set_visits(viewer: Viewer) -> Select[Shift]:
    return select_visible_visits(viewer).where(
        Shift.start_at >= viewer.window_start,
        Shift.start_at < viewer.window_end + literal(VISIT_WINDOW_EXTENSION),
    )


def select_visible_change_requests(viewer: Viewer) -> Select[ChangeRequest]:
    """Select the requests that a client, nominee or coordinator may read."""
    client_ids: Select[UUID] = (
        select_linked_client_ids(viewer, Permission.VIEW_VISITS)
        if viewer.role in PORTAL_ROLES
        else select_coordinated_client_ids(viewer)
    )
    return select(ChangeRequest).where(
        ChangeRequest.org_id == viewer.org_id, ChangeRequest.client_id.in_(client_ids)
    )


def select_working_set_change_requests(viewer: Viewer) -> Select[ChangeRequest]:
    # The client must match too, because a provider can move a shift to another client.
    return (
        select_working_set_visits(viewer)
        .with_only_columns(ChangeRequest)
        .join_from(
            Shift,
            ChangeRequest,
            and_(
                ChangeRequest.org_id == Shift.org_id,
                ChangeRequest.shift_id == Shift.id,
                ChangeRequest.client_id == Shift.client_id,
            ),
        )
    )
