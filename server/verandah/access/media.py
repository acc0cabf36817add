"""Media is visible only to those who can see its parent."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, or_, select, true

from verandah.access.clients import find_writable_client_ids, select_visible_client_ids
from verandah.access.conversations import (
    find_visible_conversation_ids,
    select_visible_conversation_ids,
)
from verandah.access.forms import find_amendable_response_client_ids, select_visible_form_responses
from verandah.access.incidents import select_escalated_reviews
from verandah.access.notes import is_readable_type, select_visible_notes
from verandah.access.viewer import Viewer
from verandah.extensions import db
from verandah.models.forms import FormResponse
from verandah.models.incidents import IncidentReview
from verandah.models.media import MediaItem
from verandah.models.notes import Note
from verandah.models.users import STAFF_ROLES, Role


def has_readable_parent(viewer: Viewer) -> ColumnElement[bool]:
    """Return a condition on a `MediaItem` of a client whom the staff member can see."""
    visible_note = select_visible_notes(viewer).where(Note.id == MediaItem.note_id)
    visible_response = select_visible_form_responses(viewer).where(
        FormResponse.id == MediaItem.form_response_id
    )
    return and_(
        or_(MediaItem.note_id.is_(None), _has_row(visible_note)),
        or_(MediaItem.form_response_id.is_(None), _has_row(visible_response)),
    )


def select_visible_media(viewer: Viewer) -> Select[MediaItem]:
    is_visible: ColumnElement[bool] = MediaItem.conversation_id.in_(
        select_visible_conversation_ids(viewer)
    )
    if viewer.role in STAFF_ROLES:
        is_visible_client = MediaItem.client_id.in_(select_visible_client_ids(viewer))
        is_visible |= is_visible_client & has_readable_parent(viewer)
    if viewer.role is Role.COORDINATOR:
        escalation = select_escalated_reviews(viewer).where(IncidentReview.id == MediaItem.note_id)
        is_visible |= _has_row(escalation)
    return select(MediaItem).where(MediaItem.org_id == viewer.org_id, is_visible)


def can_attach_media(viewer: Viewer, item: MediaItem) -> bool:
    """Return whether the viewer may add `item` to the records that it names."""
    if item.conversation_id is not None:
        return bool(find_visible_conversation_ids(viewer, [item.conversation_id]))
    if viewer.role not in STAFF_ROLES or item.client_id is None:
        return False
    if not find_writable_client_ids(viewer, [item.client_id]):
        return False
    if item.note_id is not None:
        note_client_id = select(Note.client_id).where(
            Note.org_id == viewer.org_id, Note.id == item.note_id, is_readable_type(viewer)
        )
        return db.session.scalar(note_client_id) == item.client_id
    if item.form_response_id is not None:
        client_ids = find_amendable_response_client_ids(viewer, [item.form_response_id])
        return client_ids.get(item.form_response_id) == item.client_id
    return True


def _has_row(parent: Select[Any]) -> ColumnElement[bool]:
    # PostgreSQL can plan EXISTS under OR as a hash of every visible parent. A scalar subquery
    # stays one key lookup for each media item.
    return (
        parent.with_only_columns(true(), maintain_column_froms=True)
        .correlate(MediaItem)
        .scalar_subquery()
    )
