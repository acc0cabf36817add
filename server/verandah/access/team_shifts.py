"""The shifts and shift reviews that a coordinator sees. The caller checks the role."""

from sqlalchemy import Select, select

from verandah.access.clients import select_coordinated_client_ids
from verandah.access.viewer import Viewer
from verandah.database import build_enum_literal
from verandah.models.shifts import ReviewStatus, Shift, ShiftReview


def select_team_shifts(viewer: Viewer) -> Select[Shift]:
    return select(Shift).where(
        Shift.org_id == viewer.org_id, Shift.client_id.in_(select_coordinated_client_ids(viewer))
    )


def select_open_shift_reviews(viewer: Viewer) -> Select[ShiftReview]:
    is_open = ShiftReview.status == build_enum_literal(ReviewStatus.OPEN)
    return (
        select(ShiftReview)
        .join(Shift, (Shift.org_id == ShiftReview.org_id) & (Shift.id == ShiftReview.shift_id))
        .where(
            ShiftReview.org_id == viewer.org_id,
            is_open,
            Shift.client_id.in_(select_coordinated_client_ids(viewer)),
        )
    )
