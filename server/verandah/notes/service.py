from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.notes import is_readable_type
from verandah.audit import add_record
from verandah.errors import InvalidInputError, NotFoundError
from verandah.extensions import db
from verandah.models.notes import IncidentDetail, Note, NoteType
from verandah.push import PushItem, Rejections
from verandah.shifts.evidence import RecordTargets, review_changed_shifts


@dataclass(frozen=True)
class StoredNote:
    note: Note
    incident: IncidentDetail | None


def store_notes(caller: Caller, items: Sequence[PushItem]) -> tuple[list[StoredNote], Rejections]:
    targets = RecordTargets(
        caller, [(item.payload["client_id"], item.payload["shift_id"]) for item in items]
    )
    parents = _find_parents(caller, {item.payload["parent_note_id"] for item in items} - {None})

    rejections: Rejections = {}
    stored_notes: list[StoredNote] = []
    for item in items:
        try:
            targets.check(item.payload["client_id"], item.payload["shift_id"])
            note = _build_note(caller, item, parents)
        except (NotFoundError, InvalidInputError) as error:
            rejections[item.record_id] = error
            continue
        add_record(note)
        incident = None
        if values := item.payload["incident"]:
            incident = IncidentDetail(org_id=note.org_id, note_id=note.id, **values)
            db.session.add(incident)
        stored_notes.append(StoredNote(note, incident))
        # An addendum can arrive in the same batch as its note.
        parents[note.id] = note

    notes = [stored_note.note for stored_note in stored_notes]
    review_changed_shifts(
        caller, [(note.shift_id, note.submitted_at) for note in notes if note.shift_id]
    )
    return stored_notes, rejections


def _find_parents(caller: Caller, note_ids: Collection[UUID]) -> dict[UUID, Note]:
    if not note_ids:
        return {}
    notes = db.session.scalars(
        select(Note).where(
            Note.org_id == caller.user.org_id,
            Note.id.in_(note_ids),
            is_readable_type(caller.viewer),
        )
    )
    return {note.id: note for note in notes}


def _build_note(caller: Caller, item: PushItem, parents: Mapping[UUID, Note]) -> Note:
    values = {name: value for name, value in item.payload.items() if name != "incident"}
    note = Note(**item.build_record_values(caller), **values, thread_author_id=caller.user.id)
    if note.parent_note_id is None:
        return note

    parent = parents.get(note.parent_note_id)
    if parent is None or parent.client_id != note.client_id:
        raise NotFoundError(f"parent_note_id={note.parent_note_id} not found")
    if note.type is NoteType.INCIDENT and parent.type is not NoteType.INCIDENT:
        raise InvalidInputError(f"parent_note_id={parent.id} is not an incident")
    # An addendum takes its thread's type and author, which decide who can read it.
    note.parent_note_id = parent.parent_note_id or parent.id
    note.type = parent.type
    note.thread_author_id = parent.thread_author_id
    return note
