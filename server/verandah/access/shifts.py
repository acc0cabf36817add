from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, Text, and_, literal_column, or_, select

from verandah.access.viewer import Viewer, share_in_manifest
from verandah.extensions import db
from verandah.models.shifts import Shift, ShiftAssignment, ShiftStatus


def select_working_set_shifts(viewer: Viewer) -> Select[Shift]:
    """Select the viewer's own shifts in the window, and any that they are still clocked in to."""
    # A literal lets a prepared statement use the partial index on status.
    in_progress = literal_column(f"'{ShiftStatus.IN_PROGRESS}'", Text)
    return select(Shift).where(
        Shift.org_id == viewer.org_id,
        Shift.worker_id == viewer.user_id,
        or_(
            and_(Shift.end_at > viewer.window_start, Shift.start_at < viewer.window_end),
            Shift.status == in_progress,
        ),
    )


@share_in_manifest
def select_working_set_shift_ids(viewer: Viewer) -> Select[UUID]:
    return select_working_set_shifts(viewer).with_only_columns(Shift.id).correlate(None)


def find_shift_assignments(viewer: Viewer, shift_ids: Collection[UUID]) -> set[tuple[UUID, UUID]]:
    """Return each (shift_id, client_id) among `shift_ids` that the viewer is or was assigned."""
    rows = db.session.execute(
        select(ShiftAssignment.shift_id, ShiftAssignment.client_id).where(
            ShiftAssignment.org_id == viewer.org_id,
            ShiftAssignment.worker_id == viewer.user_id,
            ShiftAssignment.shift_id.in_(shift_ids),
        )
    )
    return {(shift_id, client_id) for shift_id, client_id in rows}
