"""SQL for batches that are too large for one parameter per value."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from flask import g
from sqlalchemy import ColumnElement, any_, column, func, insert, literal, select, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import InstrumentedAttribute

from verandah.extensions import db
from verandah.models.audit import AuditEvent
from verandah.models.base import TenantModel


def match_any(attribute: InstrumentedAttribute[Any], values: Iterable[Any]) -> ColumnElement[bool]:
    """Return `attribute IN values`, with the values in one array parameter."""
    return attribute == any_(literal(list(set(values)), ARRAY(attribute.type)))


def insert_rows(model: type[TenantModel], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows`, which have the same keys, in one statement. Python defaults do not apply.

    PostgreSQL refuses COPY on a table with row-level security, so the rows travel as JSON.
    """
    names = list(rows[0])
    columns = [column(name, model.__table__.c[name].type) for name in names]
    source = (
        func.jsonb_to_recordset(literal(rows, JSONB))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    db.session.execute(insert(model).from_select(names, select(source), include_defaults=False))


def insert_creation_events(records: Sequence[TenantModel]) -> None:
    """Add the audit events that `audit.add_record` would, in one statement."""
    actor = {"api_key_id": g.get("audit_api_key_id"), "request_id": g.get("request_id")}
    events = [
        {
            "org_id": record.org_id,
            "id": uuid4(),
            "action": "create",
            "entity": record.__tablename__,
            "record_id": record.id,
            "client_id": record.get_client_id(),
            **actor,
        }
        for record in records
    ]
    insert_rows(AuditEvent, events)


def check_deferred_constraints() -> None:
    """Check foreign keys now, so that the commit does not spend that time holding row locks."""
    db.session.flush()
    db.session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
    db.session.execute(text("SET CONSTRAINTS ALL DEFERRED"))


def acquire_lock(org_id: UUID, name: str) -> None:
    """Wait for the organisation's lock `name`, and hold it until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(_build_lock_key(org_id, name))))


def try_acquire_lock(org_id: UUID, name: str) -> bool:
    key = _build_lock_key(org_id, name)
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(key))))


def _build_lock_key(org_id: UUID, name: str) -> ColumnElement[int]:
    return func.hashtextextended(f"{org_id}/provider/{name}", 0)
