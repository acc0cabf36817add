import json
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from verandah.models.audit import AuditEvent
from verandah.models.clients import Client
from verandah.models.provider import ApiKey
from verandah.models.users import User
from verandah.provider.exports.scope import ExportScope, iterate_batches
from verandah.provider.exports.table import Export


@dataclass(frozen=True)
class AuditRecord:
    event: Any
    user: Any
    api_key: Any
    client: Any

    @property
    def previous_values(self) -> str | None:
        return _format_values(self.event.previous_values)

    @property
    def new_values(self) -> str | None:
        return _format_values(self.event.new_values)


def iterate_audit_records(scope: ExportScope) -> Iterator[AuditRecord]:
    query = select(AuditEvent.__table__).where(
        *scope.build_conditions(AuditEvent, AuditEvent.occurred_at)
    )
    for events in iterate_batches(query.order_by(AuditEvent.occurred_at)):
        users = scope.find_rows(User, [event.user_id for event in events])
        api_keys = scope.find_rows(ApiKey, [event.api_key_id for event in events])
        clients = scope.find_rows(Client, [event.client_id for event in events])
        for event in events:
            yield AuditRecord(
                event,
                users.get(event.user_id),
                api_keys.get(event.api_key_id),
                clients.get(event.client_id),
            )


def _format_values(values: dict[str, Any] | None) -> str | None:
    return json.dumps(values, ensure_ascii=False) if values else None


_ACCESS_COLUMNS = {
    "occurred_at": "event.occurred_at",
    "action": "event.action",
    "entity": "event.entity",
    "user_name": "user.display_name",
    "user_role": "user.role",
    "api_key_name": "api_key.name",
    "record_id": "event.record_id",
}

# Without the changed values, which can hold other people's details.
ACCESS_LOG = Export(iterate_audit_records, _ACCESS_COLUMNS)

AUDIT_EVENTS = Export(
    iterate_audit_records,
    {
        **_ACCESS_COLUMNS,
        "user_external_id": "user.external_id",
        "client_name": "client.full_name",
        "client_external_id": "client.external_id",
        "previous_values": "previous_values",
        "new_values": "new_values",
        "request_id": "event.request_id",
    },
)
