"""Applies a batch of outbox items, each exactly once and independently of the others."""

import json
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from hashlib import sha256
from typing import Any
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from verandah.errors import ApiError, ForbiddenError, InvalidInputError
from verandah.extensions import db
from verandah.locks import acquire_lock
from verandah.push import PushContext, PushHandler, PushItem
from verandah.sync.registry import PUSH_HANDLERS
from verandah.sync.schemas import PushItemSchema, PushStatus

_HANDLERS_BY_ENTITY = {handler.entity: handler for handler in PUSH_HANDLERS}
_ITEM_SCHEMA = PushItemSchema()
# The item is not at fault, so the request fails with 503 and the phone sends it again.
_TRANSIENT_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)

logger = logging.getLogger(__name__)

# A push result without the item's `id`.
Outcome = dict[str, Any]


@dataclass(frozen=True)
class _Entry:
    index: int
    handler: PushHandler
    item: PushItem


def push_items(context: PushContext, raw_items: Sequence[dict[str, Any]]) -> list[Outcome]:
    outcomes: dict[int, Outcome] = {}
    entries = []
    for index, raw_item in enumerate(raw_items):
        try:
            entries.append(_parse_item(context, index, raw_item))
        except ApiError as error:
            outcomes[index] = _describe_rejection(error)
    outcomes |= _commit_entries(context, entries)
    return [{"id": item["id"], **outcomes[index]} for index, item in enumerate(raw_items)]


def _parse_item(context: PushContext, index: int, raw_item: dict[str, Any]) -> _Entry:
    try:
        envelope = _ITEM_SCHEMA.load(raw_item)
        handler = _HANDLERS_BY_ENTITY.get(envelope["entity"])
        if handler is None:
            raise InvalidInputError(
                f"entity={envelope['entity']!r} is unknown", code="unknown_entity"
            )
        role = context.caller.user.role
        if role not in handler.roles:
            raise ForbiddenError(f"role={role} may not push entity={handler.entity}")
        if handler.model is not None and envelope["op"] != "create":
            raise InvalidInputError(f"entity={handler.entity} is immutable; op must be create")
        payload = handler.payload_schema.load(envelope["payload"])
    except ValidationError as error:
        raise InvalidInputError(json.dumps(error.messages)) from error
    payload_hash = sha256(json.dumps(envelope["payload"], sort_keys=True).encode()).hexdigest()
    return _Entry(index, handler, PushItem(envelope["record_id"], payload, payload_hash))


def _commit_entries(context: PushContext, entries: Sequence[_Entry]) -> dict[int, Outcome]:
    """Apply `entries` in one transaction; if that fails, apply each in a transaction of its own."""
    try:
        outcomes = _apply_entries(context, entries)
        db.session.commit()
    except _TRANSIENT_ERRORS:
        raise
    except Exception as error:
        db.session.rollback()
        if len(entries) > 1:
            return {
                entry.index: _commit_entries(context, [entry])[entry.index] for entry in entries
            }
        if not isinstance(error, ApiError):
            logger.exception("push item failed: entity=%s", entries[0].handler.entity)
            error = ApiError(f"item raised {type(error).__name__}", code="internal_error")
        return {entries[0].index: _describe_rejection(error)}
    return outcomes


def _apply_entries(context: PushContext, entries: Sequence[_Entry]) -> dict[int, Outcome]:
    # One push per user at a time, so a repeat on a second connection sees the first one's rows.
    user = context.caller.user
    acquire_lock(user.org_id, f"push/{user.id}")
    outcomes: dict[int, Outcome] = {}
    for handler in PUSH_HANDLERS:
        if handler_entries := [entry for entry in entries if entry.handler is handler]:
            outcomes |= _apply_handler(context, handler, handler_entries)
    return outcomes


def _apply_handler(
    context: PushContext, handler: PushHandler, entries: Sequence[_Entry]
) -> dict[int, Outcome]:
    user_id = context.caller.user.id
    signatures = _find_stored_signatures(context, handler, entries)
    new_items = []
    for item in (entry.item for entry in entries):
        if item.record_id not in signatures:
            signatures[item.record_id] = (user_id, item.payload_hash)
            new_items.append(item)
    rejections = handler.apply(context, new_items) if new_items else {}

    outcomes: dict[int, Outcome] = {}
    accepted_entries = []
    for entry in entries:
        record_id = entry.item.record_id
        if signatures[record_id] != (user_id, entry.item.payload_hash):
            outcomes[entry.index] = {
                "status": PushStatus.CONFLICT,
                "code": "record_conflict",
                "message": f"record_id={record_id} exists with another author or payload",
            }
        elif record_id in rejections:
            outcomes[entry.index] = _describe_rejection(rejections[record_id])
        else:
            outcomes[entry.index] = {"status": PushStatus.OK}
            accepted_entries.append(entry)

    if handler.get_result_fields is not None and accepted_entries:
        accepted_items = [entry.item for entry in accepted_entries]
        result_fields = handler.get_result_fields(context.caller, accepted_items)
        for entry in accepted_entries:
            outcomes[entry.index] |= result_fields[entry.item.record_id]
    return outcomes


def _find_stored_signatures(
    context: PushContext, handler: PushHandler, entries: Sequence[_Entry]
) -> dict[UUID, tuple[UUID, str]]:
    """Return the (author_id, payload_hash) of each record that is already stored."""
    model = handler.model
    if model is None:
        return {}
    rows = db.session.execute(
        select(model.id, model.author_id, model.payload_hash).where(
            model.org_id == context.caller.user.org_id,
            model.id.in_({entry.item.record_id for entry in entries}),
        )
    )
    return {row.id: (row.author_id, row.payload_hash) for row in rows}


def _describe_rejection(error: ApiError) -> Outcome:
    return {"status": PushStatus.REJECTED, "code": error.code, "message": error.message}
