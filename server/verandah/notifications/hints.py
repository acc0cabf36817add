"""Tells connected phones to pull. Audited writes do so by themselves, once per transaction."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import UUID

from flask import g
from sqlalchemy import event, or_, select
from sqlalchemy.orm import Session

from verandah.access.audiences import select_client_staff_ids, select_linked_user_ids
from verandah.extensions import db
from verandah.models.audit import AuditEvent
from verandah.models.notifications import SocketConnection
from verandah.notifications.connections import close_revoked_sockets
from verandah.notifications.events import SocketEvent, emit_after_commit

# Above this count, one hint to everyone is cheaper than selecting recipients.
MAX_TARGET_COUNT = 500

_READ_ACTIONS = {"read", "download", "export", "sign_in", "sign_in_failure"}
# These entities have socket events of their own.
_MESSAGE_ENTITIES = {"messages", "conversations"}
_ACCOUNT_ENTITIES = {"users", "auth_sessions"}
_ORGANISATION_WIDE_ENTITIES = {"teams", "team_memberships", "client_links", "form_templates"}
# Clients and nominees get no hint for any other entity, so its timing reveals no staff record.
_PORTAL_ENTITIES = {
    "change_requests",
    "clients",
    "clock_events",
    "documents",
    "emergency_contacts",
    "feedback",
    "funding_categories",
    "shift_corrections",
    "shifts",
}


@dataclass
class _PendingHint:
    org_id: UUID
    user_ids: set[UUID] = field(default_factory=set)
    staff_client_ids: set[UUID] = field(default_factory=set)
    portal_client_ids: set[UUID] = field(default_factory=set)
    is_organisation_wide: bool = False
    has_account_change: bool = False


def send_sync_hint(
    org_id: UUID, *, user_ids: Iterable[UUID] = (), client_ids: Iterable[UUID] = ()
) -> None:
    """After commit, hint `user_ids` and everyone who sees one of `client_ids`.

    Only a write that adds no `AuditEvent` to the session needs this call.
    """
    hint = _get_pending_hint(db.session(), org_id)
    hint.user_ids.update(user_ids)
    hint.portal_client_ids.update(client_ids)
    hint.staff_client_ids.update(hint.portal_client_ids)


def send_organisation_sync_hint(org_id: UUID) -> None:
    """After commit, hint every connected user and close the sockets of ended sign-ins."""
    hint = _get_pending_hint(db.session(), org_id)
    hint.is_organisation_wide = hint.has_account_change = True


def _get_pending_hint(session: Session, org_id: UUID) -> _PendingHint:
    hint: _PendingHint = session.info.setdefault("sync_hint", _PendingHint(org_id))
    return hint


@event.listens_for(db.session, "transient_to_pending")
def _collect_audited_write(session: Session, record: object) -> None:
    if not isinstance(record, AuditEvent):
        return
    if record.action in _READ_ACTIONS or record.entity in _MESSAGE_ENTITIES:
        return
    hint = _get_pending_hint(session, record.org_id)
    previous_values = record.previous_values or {}
    hint.has_account_change |= record.entity in _ACCOUNT_ENTITIES
    hint.is_organisation_wide |= (
        record.entity in _ORGANISATION_WIDE_ENTITIES or "team_id" in previous_values
    )
    if record.entity == "users":
        hint.user_ids.add(record.record_id)
    if previous_worker_id := previous_values.get("worker_id"):
        hint.user_ids.add(previous_worker_id)
    if record.client_id is not None:
        hint.staff_client_ids.add(record.client_id)
        if record.entity in _PORTAL_ENTITIES:
            hint.portal_client_ids.add(record.client_id)


@event.listens_for(db.session, "before_commit")
def _send_pending_hint(session: Session) -> None:
    hint: _PendingHint | None = session.info.pop("sync_hint", None)
    if hint is None:
        return
    if hint.has_account_change:
        close_revoked_sockets(hint.org_id)
    # The writer's phone pulls after its own request.
    user_ids = _find_connected_recipient_ids(hint) - {g.get("audit_user_id")}
    emit_after_commit(hint.org_id, user_ids, SocketEvent.SYNC_HINT, {})


@event.listens_for(db.session, "after_rollback")
def _discard_pending_hint(session: Session) -> None:
    session.info.pop("sync_hint", None)


def _find_connected_recipient_ids(hint: _PendingHint) -> set[UUID]:
    user_id = SocketConnection.user_id
    connected_ids = select(user_id).where(SocketConnection.org_id == hint.org_id)
    target_count = len(hint.user_ids) + len(hint.staff_client_ids)
    if hint.is_organisation_wide or target_count > MAX_TARGET_COUNT:
        return set(db.session.scalars(connected_ids))
    if target_count == 0:
        return set()
    now = datetime.now(UTC)
    is_recipient = or_(
        user_id.in_(hint.user_ids),
        user_id.in_(select_client_staff_ids(hint.org_id, hint.staff_client_ids, now)),
        user_id.in_(select_linked_user_ids(hint.org_id, hint.portal_client_ids)),
    )
    return set(db.session.scalars(connected_ids.where(is_recipient)))
