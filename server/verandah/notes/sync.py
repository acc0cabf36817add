from typing import Any

from sqlalchemy import Select, any_, func, select, true, union, union_all

from verandah.access.clients import select_working_set_client_ids
from verandah.access.notes import is_readable_type, is_retracted
from verandah.access.shifts import select_working_set_shift_ids
from verandah.access.viewer import Viewer
from verandah.models.notes import Note
from verandah.models.users import STAFF_ROLES
from verandah.notes.schemas import NoteSchema
from verandah.working_set import SyncedCollection

RECENT_NOTE_COUNT = 20


def select_notes(viewer: Viewer) -> Select[Any]:
    """Select each client's latest notes, the viewer's own on cached shifts, and their addenda."""
    notes = select(Note.id, Note.row_version, Note.author_id).where(Note.org_id == viewer.org_id)
    readable_originals = notes.where(
        Note.parent_note_id.is_(None),
        is_readable_type(viewer),
        ~is_retracted(),
    )
    clients = select_working_set_client_ids(viewer).distinct().subquery()
    latest_notes = (
        readable_originals.where(Note.client_id == clients.c.client_id)
        .order_by(Note.submitted_at.desc(), Note.id.desc())
        .limit(RECENT_NOTE_COUNT)
        .correlate(clients)
        .lateral()
    )
    shift_ids = select_working_set_shift_ids(viewer).scalar_subquery()
    originals = union(
        select(latest_notes).select_from(clients).join(latest_notes, true()),
        readable_originals.where(
            Note.author_id == viewer.user_id,
            # As a join, stale statistics can make PostgreSQL scan the shifts for each note.
            Note.shift_id == any_(func.array(shift_ids)),
        ).correlate(None),
    ).cte()
    addenda = notes.join(originals, Note.parent_note_id == originals.c.id)
    return select(union_all(select(originals), addenda).subquery())


COLLECTIONS = [
    SyncedCollection(
        "notes", STAFF_ROLES, Note, NoteSchema(), select_notes, person_id_column=Note.author_id
    ),
]
