from sqlalchemy import ColumnElement, Select, exists, false, func, or_, select

from verandah.access.clients import select_coordinated_client_ids, select_visible_client_ids
from verandah.access.viewer import Viewer
from verandah.models.notes import Note, NoteRetraction, NoteType
from verandah.models.users import STAFF_ROLES, Role


def is_retracted() -> ColumnElement[bool]:
    """Return a condition on the enclosing query's `Note`, true for its addenda too."""
    return exists().where(
        NoteRetraction.org_id == Note.org_id,
        NoteRetraction.note_id == func.coalesce(Note.parent_note_id, Note.id),
    )


def is_readable_type(viewer: Viewer) -> ColumnElement[bool]:
    """Return a condition on `Note`: an incident is for its author and the team's coordinators."""
    conditions = [Note.type != NoteType.INCIDENT, Note.thread_author_id == viewer.user_id]
    if viewer.role is Role.COORDINATOR:
        conditions.append(Note.client_id.in_(select_coordinated_client_ids(viewer)))
    return or_(*conditions)


def select_visible_notes(viewer: Viewer) -> Select[Note]:
    """Select the notes that the viewer may read; clients and nominees read none."""
    if viewer.role not in STAFF_ROLES:
        return select(Note).where(false())
    return select(Note).where(
        Note.org_id == viewer.org_id,
        Note.client_id.in_(select_visible_client_ids(viewer)),
        is_readable_type(viewer),
        ~is_retracted(),
    )
