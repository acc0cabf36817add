"""The change feed: everything that the app produced, in the order of its transactions.

Transaction ids are assigned before commit, so a lower id can commit later. The feed therefore
stops below the oldest transaction that is still running, and a cursor never skips an event.
"""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import and_, or_, select, text, tuple_

from verandah.errors import ConflictError
from verandah.extensions import db
from verandah.models.audit import IS_CHANGE_CONDITION, AuditEvent
from verandah.models.clients import Client
from verandah.models.forms import FormTemplate
from verandah.models.media import MediaItem
from verandah.models.shifts import Shift
from verandah.models.users import User
from verandah.provider.exports.record_types import (
    APP_RECORD_TYPES,
    EDITABLE_RECORD_TYPES,
    RECORD_TYPES,
    SHIFT,
    RecordType,
)
from verandah.provider.exports.scope import ExportScope

# (transaction id, audit event id)
FeedPosition = tuple[int, UUID]

_FIRST_ID = UUID(int=0)
_SELECT_HORIZON = text("SELECT pg_snapshot_xmin(pg_current_snapshot())::text::bigint")
_TYPES_BY_TABLE = {record_type.model.__tablename__: record_type for record_type in RECORD_TYPES}
_USER_FIELDS = [
    "authorId",
    "workerId",
    "uploaderId",
    "requesterId",
    "coordinatorId",
    "resolvedById",
    "acknowledgedById",
    "closedById",
    "decidedById",
]
_REFERENCE_FIELDS: dict[Any, list[str]] = {
    Client: ["clientId"],
    Shift: ["shiftId"],
    FormTemplate: ["templateId"],
    User: _USER_FIELDS,
}


def read_changes(scope: ExportScope, cursor: FeedPosition | None, limit: int) -> dict[str, Any]:
    horizon = db.session.scalar(_SELECT_HORIZON)
    position = cursor or (0, _FIRST_ID)
    if position[0] > horizon:
        raise ConflictError(
            "cursor is ahead of this database, which was restored; read again without a cursor",
            code="cursor_expired",
        )
    events = db.session.scalars(
        select(AuditEvent)
        .where(
            AuditEvent.org_id == scope.organisation.id,
            IS_CHANGE_CONDITION,
            _is_from_app(),
            tuple_(AuditEvent.transaction_id, AuditEvent.id) > position,
            AuditEvent.transaction_id < horizon,
        )
        .order_by(AuditEvent.transaction_id, AuditEvent.id)
        .limit(limit)
    ).all()

    has_more = len(events) == limit
    position = (events[-1].transaction_id, events[-1].id) if has_more else (horizon, _FIRST_ID)
    items = _build_items(scope, events)
    return {
        "items": items,
        "external_ids": _find_external_ids(scope, items),
        "next_cursor": f"{position[0]}_{position[1]}",
        "has_more": has_more,
    }


def _is_from_app() -> Any:
    def has_type(record_types: Sequence[RecordType]) -> Any:
        return AuditEvent.entity.in_([item.model.__tablename__ for item in record_types])

    is_by_user = AuditEvent.user_id.is_not(None)
    return or_(
        has_type(APP_RECORD_TYPES),
        and_(has_type([SHIFT, *EDITABLE_RECORD_TYPES]), is_by_user),
        # A job, not a user, marks a shift as missed.
        and_(has_type([SHIFT]), AuditEvent.new_values["status"].astext == "missed"),
    )


def _build_items(scope: ExportScope, events: Sequence[AuditEvent]) -> list[dict[str, Any]]:
    """Return each changed record once, as it is now."""
    latest_events = {(event.entity, event.record_id): event for event in events}
    ids_by_table = defaultdict(list)
    for table_name, record_id in latest_events:
        ids_by_table[table_name].append(record_id)
    records: dict[tuple[str, UUID], Any] = {}
    for table_name, ids in ids_by_table.items():
        model = _TYPES_BY_TABLE[table_name].model
        for record in db.session.scalars(
            select(model).where(model.org_id == scope.organisation.id, model.id.in_(ids))
        ):
            records[table_name, record.id] = record

    items = []
    for key, event in latest_events.items():
        record_type, stored_record = _TYPES_BY_TABLE[event.entity], records.get(key)
        # An attachment belongs to its conversation, which the feed does not cover.
        if isinstance(stored_record, MediaItem) and stored_record.conversation_id:
            continue
        items.append(
            {
                "type": record_type.name,
                "id": event.record_id,
                "changed_at": event.occurred_at,
                "record": stored_record and record_type.schema.dump(stored_record),
            }
        )
    return items


def _find_external_ids(scope: ExportScope, items: Sequence[dict[str, Any]]) -> dict[str, str]:
    records = [item["record"] for item in items if item["record"]]
    external_ids: dict[str, str] = {}
    for model, names in _REFERENCE_FIELDS.items():
        ids = {UUID(record[name]) for record in records for name in names if record.get(name)}
        rows = scope.list_rows(model, "id", ids) if ids else []
        external_ids |= {str(row.id): row.external_id for row in rows if row.external_id}
    return external_ids
