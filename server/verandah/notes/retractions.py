from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.clients import select_coordinated_client_ids
from verandah.audit import add_record
from verandah.errors import ConflictError, NotFoundError
from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.incidents import IncidentReview
from verandah.models.notes import Note, NoteRetraction


def retract_note(caller: Caller, note_id: UUID, reason: str) -> None:
    """Remove an original note and its addenda from the client's record. A repeat does nothing."""
    org_id = caller.user.org_id
    # Notes cannot be locked, since the role may not update them; their client's row can.
    client_id = db.session.scalar(
        select(Client.id)
        .join(Note, (Note.org_id == Client.org_id) & (Note.client_id == Client.id))
        .where(
            Note.org_id == org_id,
            Note.id == note_id,
            Note.parent_note_id.is_(None),
            Note.client_id.in_(select_coordinated_client_ids(caller.viewer)),
        )
        .with_for_update(of=Client, key_share=True)
    )
    if client_id is None:
        raise NotFoundError(f"note_id={note_id} not found")
    if db.session.scalar(select(NoteRetraction).filter_by(org_id=org_id, note_id=note_id)):
        return

    # The event happened to someone, so its review must reach an outcome first.
    review = db.session.get(IncidentReview, (org_id, note_id))
    if review is not None and review.closed_at is None:
        raise ConflictError(f"note_id={note_id} has an open incident review", code="incident_open")
    retraction = NoteRetraction(
        org_id=org_id,
        note_id=note_id,
        coordinator_id=caller.user.id,
        reason=reason,
        created_at=caller.now,
    )
    add_record(retraction, client_id=client_id)
