"""Audited writes of many rows in one statement, where `audit` takes a statement for each.

PostgreSQL refuses COPY on a table with row-level security, so the rows travel as JSON.
These writes send no sync hint.
"""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import uuid4

from flask import g
from sqlalchemy import TableValuedAlias, column, func, insert, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm.attributes import set_committed_value

from verandah.extensions import db
from verandah.models.audit import AuditEvent
from verandah.models.base import TenantModel
from verandah.provider.records.queries import match_any

Row = Mapping[str, Any]


def add_records(records: Sequence[TenantModel], column_names: Sequence[str]) -> None:
    """Insert `column_names` of `records`, which have one model. Python defaults do not apply."""
    _insert_rows(type(records[0]), _build_rows(records, column_names))
    _insert_rows(AuditEvent, [_build_audit_row("create", record) for record in records])


def update_records(updates: Sequence[tuple[TenantModel, Row]]) -> None:
    """Set new values on locked records of one model, in the database and in the session."""
    audit_rows = []
    for record, new_values in updates:
        previous_values = {name: getattr(record, name) for name in new_values}
        audit_row = _build_audit_row("update", record)
        audit_rows.append(
            audit_row | {"previous_values": previous_values, "new_values": new_values}
        )
        for name, value in new_values.items():
            set_committed_value(record, name, value)
    records = [record for record, _ in updates]
    model = type(records[0])
    column_names = sorted({name for _, new_values in updates for name in new_values})
    source = _select_rows(model, _build_rows(records, column_names))
    db.session.execute(
        update(model)
        .where(model.org_id == source.c.org_id, model.id == source.c.id)
        # Bounds the join even if the planner's statistics predate the organisation's rows.
        .where(match_any(model.id, (record.id for record in records)))
        .values({name: source.c[name] for name in column_names}),
        execution_options={"synchronize_session": False},
    )
    _insert_rows(AuditEvent, audit_rows)


def _build_rows(records: Sequence[TenantModel], column_names: Sequence[str]) -> list[Row]:
    names = ["org_id", "id", *column_names]
    return [{name: getattr(record, name) for name in names} for record in records]


def _build_audit_row(action: str, record: TenantModel) -> dict[str, Any]:
    return {
        "org_id": record.org_id,
        "id": uuid4(),
        "action": action,
        "entity": record.__tablename__,
        "record_id": record.id,
        "client_id": record.get_client_id(),
        "api_key_id": g.get("audit_api_key_id"),
        "request_id": g.get("request_id"),
    }


def _select_rows(model: type[TenantModel], rows: Sequence[Row]) -> TableValuedAlias:
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    recordset = func.jsonb_to_recordset(literal(rows, JSONB))
    return recordset.table_valued(*columns).render_derived(with_types=True)


def _insert_rows(model: type[TenantModel], rows: Sequence[Row]) -> None:
    source = select(_select_rows(model, rows))
    db.session.execute(insert(model).from_select(list(rows[0]), source, include_defaults=False))
