from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.models.users import COORDINATOR_ROLES, STAFF_ROLES
from verandah.notes import retractions, search, threads
from verandah.notes.schemas import (
    NoteFilterOptionsSchema,
    NoteQuerySchema,
    NoteThreadPageSchema,
    NoteThreadSchema,
    RetractionRequestSchema,
)
from verandah.openapi import Blueprint

blueprint = Blueprint("notes", __name__)


@blueprint.get("/notes")
@require_roles(STAFF_ROLES)
@blueprint.arguments(NoteQuerySchema, location="query")
@blueprint.response(200, NoteThreadPageSchema)
def list_note_threads(caller: Caller, query: dict[str, Any]) -> search.NoteThreadPage:
    """List notes with their addenda, newest first."""
    return search.list_threads(caller, search.NoteQuery(**query))


@blueprint.get("/notes/filter-options")
@require_roles(COORDINATOR_ROLES)
@blueprint.response(200, NoteFilterOptionsSchema)
def list_note_filter_options(caller: Caller) -> dict[str, list[threads.Name]]:
    """List the clients and staff by which the caller can filter notes."""
    return search.list_filter_options(caller)


@blueprint.get("/notes/<uuid:note_id>")
@require_roles(STAFF_ROLES)
@blueprint.response(200, NoteThreadSchema)
def get_note_thread(caller: Caller, note_id: UUID) -> threads.NoteThread:
    """Read one note with its addenda."""
    return threads.get_thread(caller, note_id)


@blueprint.put("/notes/<uuid:note_id>/retraction")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(RetractionRequestSchema)
@blueprint.response(204)
def retract_note(caller: Caller, body: dict[str, Any], note_id: UUID) -> None:
    """Remove a note that was filed on the wrong client. It stays stored for audit."""
    retractions.retract_note(caller, note_id, body["reason"])
