"""The shifts and shift reviews that a coordinator sees. The caller checks the role."""

from sqlalchemy import Select, Text, literal_column, select

from verandah.access.clients import select_coordinated_client_ids
from verandah.access.viewer import Viewer
from verandah.models.shifts import ReviewStatus, Shift, ShiftReview


def select_team_shifts(viewer: Viewer) -> Select[Shift]:
    return select(Shift).where(
        Shift.org_id == viewer.org_id, Shift.client_id.in_(select_coordinated_client_ids(viewer))
    )


def select_open_shift_reviews(viewer: Viewer) -> Select[ShiftReview]:
    # A literal lets a prepared statement use the partial index on status.
    is_open = ShiftReview.status == literal_column(f"'{ReviewStatus.OPEN}'", Text)
    return (
        select(ShiftReview)
        .join(Shift, (Shift.org_id == ShiftReview.org_id) & (Shift.id == ShiftReview.shift_id))
        .where(
            ShiftReview.org_id == viewer.org_id,
            is_open,
            Shift.client_id.in_(select_coordinated_client_ids(viewer)),
        )
    )
