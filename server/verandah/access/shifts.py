from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, and_, func, or_, select
from sqlalchemy.orm import aliased

from verandah.access.viewer import Viewer, share_in_manifest
from verandah.database import build_enum_literal
from verandah.extensions import db
from verandah.models.shifts import Shift, ShiftAssignment, ShiftStatus


def select_working_set_shifts(viewer: Viewer) -> Select[Shift]:
    """Select the viewer's own shifts in the window, and any that they are still clocked in to."""
    in_progress = build_enum_literal(ShiftStatus.IN_PROGRESS)
    open_shift = aliased(Shift)
    earliest_open_end_at = (
        select(func.min(open_shift.end_at))
        .where(
            open_shift.org_id == viewer.org_id,
            open_shift.worker_id == viewer.user_id,
            open_shift.status == in_progress,
        )
        .scalar_subquery()
    )
    return select(Shift).where(
        Shift.org_id == viewer.org_id,
        Shift.worker_id == viewer.user_id,
        # Implied by the next condition, which alone lets the scan read the worker's whole history.
        Shift.end_at >= func.least(viewer.window_start, earliest_open_end_at),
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
