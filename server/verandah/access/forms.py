from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, or_, select

from verandah.access.clients import select_coordinated_client_ids, select_visible_client_ids
from verandah.access.viewer import Viewer
from verandah.extensions import db
from verandah.models.forms import FormResponse
from verandah.models.users import STAFF_ROLES, Role


def is_own_or_coordinated_response(viewer: Viewer) -> ColumnElement[bool]:
    """Return a condition on `FormResponse`: it is for its author and the team's coordinators."""
    conditions = [FormResponse.author_id == viewer.user_id]
    if viewer.role is Role.COORDINATOR:
        conditions.append(FormResponse.client_id.in_(select_coordinated_client_ids(viewer)))
    return or_(*conditions)


def select_visible_form_responses(viewer: Viewer) -> Select[FormResponse]:
    """Select the responses that the viewer may read; clients and nominees read none."""
    if viewer.role not in STAFF_ROLES:
        return select(FormResponse).where(false())
    return select(FormResponse).where(
        FormResponse.org_id == viewer.org_id,
        FormResponse.client_id.in_(select_visible_client_ids(viewer)),
        is_own_or_coordinated_response(viewer),
    )


def find_amendable_response_client_ids(
    viewer: Viewer, response_ids: Collection[UUID]
) -> dict[UUID, UUID]:
    """Return the client id of each response to which the viewer may add an addendum or a photo.

    The client need not be visible any more, because either can arrive days after it was made.
    """
    rows = db.session.execute(
        select(FormResponse.id, FormResponse.client_id).where(
            FormResponse.org_id == viewer.org_id,
            FormResponse.id.in_(response_ids),
            is_own_or_coordinated_response(viewer),
        )
    )
    return {row.id: row.client_id for row in rows}
