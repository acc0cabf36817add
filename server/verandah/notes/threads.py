"""Reads a note together with its addenda and the names that it refers to."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.notes import select_visible_notes
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.models.notes import Note
from verandah.names import find_client_names, find_user_names


@dataclass(frozen=True)
class Name:
    id: UUID
    name: str


@dataclass(frozen=True)
class NoteThread:
    note: Note
    addenda: list[Note]
    client_name: str
    authors: list[Name]


def get_thread(caller: Caller, note_id: UUID) -> NoteThread:
    """Return the thread that holds `note_id`, which can name an addendum."""
    note = db.session.scalar(select_visible_notes(caller.viewer).where(Note.id == note_id))
    if note is None:
        raise NotFoundError(f"note_id={note_id} not found")
    if note.parent_note_id is not None:
        note = db.session.get_one(Note, (note.org_id, note.parent_note_id))
    [thread] = load_threads(note.org_id, [note])
    return thread


def load_threads(org_id: UUID, notes: Sequence[Note]) -> list[NoteThread]:
    """`notes` are originals that the caller may read, which entitles them to the addenda."""
    addenda = db.session.scalars(
        select(Note)
        .where(Note.org_id == org_id, Note.parent_note_id.in_([note.id for note in notes]))
        .order_by(Note.submitted_at, Note.id)
    ).all()
    addenda_by_note = defaultdict(list)
    for addendum in addenda:
        addenda_by_note[addendum.parent_note_id].append(addendum)

    client_names = find_client_names(org_id, {note.client_id for note in notes})
    user_names = find_user_names(org_id, {note.author_id for note in [*notes, *addenda]})
    threads = []
    for note in notes:
        author_ids = {entry.author_id for entry in [note, *addenda_by_note[note.id]]}
        authors = [Name(author_id, user_names[author_id]) for author_id in sorted(author_ids)]
        threads.append(
            NoteThread(note, addenda_by_note[note.id], client_names[note.client_id], authors)
        )
    return threads
