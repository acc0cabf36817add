"""The audit log. Events are written in the transaction of the action that they describe."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from flask import g

from verandah.extensions import db
from verandah.models.audit import AuditEvent
from verandah.models.base import TenantModel


def set_audit_actor(*, user_id: UUID | None = None, api_key_id: UUID | None = None) -> None:
    """Attribute this context's events. Jobs and commands have no actor."""
    g.audit_user_id = user_id
    g.audit_api_key_id = api_key_id


def record_audit_event(
    action: str,
    record: TenantModel,
    *,
    client_id: UUID | None = None,
    previous_values: Mapping[str, Any] | None = None,
    new_values: Mapping[str, Any] | None = None,
) -> None:
    """Add an event. `client_id` defaults to the record's own, where it has one."""
    _add_event(
        org_id=record.org_id,
        action=action,
        entity=record.__tablename__,
        record_id=record.id,
        client_id=client_id or record.get_client_id(),
        previous_values=previous_values,
        new_values=new_values,
    )


def record_export_event(org_id: UUID, client_id: UUID | None, options: Mapping[str, Any]) -> None:
    """Add an event for a report, which is about the organisation and not one record."""
    _add_event(
        org_id=org_id,
        action="export",
        entity="organisations",
        record_id=org_id,
        client_id=client_id,
        new_values=options,
    )


def add_record(record: TenantModel, *, client_id: UUID | None = None) -> None:
    """Insert `record` with its audit event."""
    db.session.add(record)
    record_audit_event("create", record, client_id=client_id)


def update_record(record: TenantModel, **values: Any) -> bool:
    """Set `values` on `record`, audit those that differ, and return whether any did."""
    new_values = {name: value for name, value in values.items() if getattr(record, name) != value}
    if not new_values:
        return False
    previous_values = {name: getattr(record, name) for name in new_values}
    for name, value in new_values.items():
        setattr(record, name, value)
    record_audit_event("update", record, previous_values=previous_values, new_values=new_values)
    return True


def _add_event(**values: Any) -> None:
    db.session.add(
        AuditEvent(
            user_id=g.get("audit_user_id"),
            api_key_id=g.get("audit_api_key_id"),
            request_id=g.get("request_id"),
            **values,
        )
    )
